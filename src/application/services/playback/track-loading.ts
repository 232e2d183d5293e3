import type { ResumePoint } from '@/src/application/state/resume-store';
import { getCurrentItem, selectItem, type Queue } from '@/src/domain/queue/queue';
import {
	getCurrentItemSearch,
	getSkipSearch,
	type QueueSearch,
} from '@/src/domain/queue/queue-search';

import { createAudioSource } from './audio-sources';
import { setCurrentTrack } from './current-track';
import { applyEngineOptions } from './engine-options';
import { findPlayableItem } from './playable-items';
import type { PlaybackSession } from './playback-session';

const MAX_CONSECUTIVE_FAILURES = 3;

interface LoadOptions {
	readonly shouldPlay: boolean;
	/** Replaces the session's queue. */
	readonly queue?: Queue;
	readonly resumePoint?: ResumePoint | null;
}

/** Loads the first playable item of `search`. With none, changes nothing and resolves with false. */
export async function loadPlayableItem(
	session: PlaybackSession,
	search: QueueSearch,
	{ shouldPlay, queue = session.queue, resumePoint }: LoadOptions
): Promise<boolean> {
	const item = await findPlayableItem(session, queue, search);
	if (!item) return false;
	setCurrentTrack(session, {
		queue: selectItem(queue, item.itemId),
		track: item.track,
		resumePoint,
	});
	await loadCurrentTrack(session, shouldPlay);
	return true;
}

/** Loads the current item or the first playable one after it. With none, unloads the engine. */
export async function loadQueue(session: PlaybackSession, options: LoadOptions): Promise<void> {
	const { queue = session.queue, resumePoint } = options;
	if (await loadPlayableItem(session, getCurrentItemSearch(queue), options)) return;
	await selectWithoutLoading(session, queue, resumePoint);
}

/** Loads the first playable item of `search`, or else returns to the start of the queue, paused. */
export async function advanceQueue(
	session: PlaybackSession,
	search: QueueSearch,
	{ shouldPlay, queue = session.queue }: LoadOptions
): Promise<void> {
	if (await loadPlayableItem(session, search, { shouldPlay, queue })) return;
	await loadQueue(session, { queue: { ...queue, currentIndex: 0 }, shouldPlay: false });
}

/** Shows the current item of `queue`, playable or not, as paused. */
export async function selectWithoutLoading(
	session: PlaybackSession,
	queue: Queue,
	resumePoint?: ResumePoint | null
): Promise<void> {
	const item = getCurrentItem(queue);
	const track = item && (await session.catalog.getTrack(item.trackId));
	setCurrentTrack(session, { queue, track, resumePoint });
	await unloadEngine(session, track ? 'paused' : 'idle');
}

/** Opens the current track at the current position. An unloaded engine stays so until play. */
export async function loadCurrentTrack(
	session: PlaybackSession,
	shouldPlay: boolean
): Promise<void> {
	const track = session.store.getState().currentTrack;
	if (!track) return;
	session.store.setState({ status: shouldPlay ? 'loading' : 'paused' });
	if (!shouldPlay && !session.current) return;

	const source = await createAudioSource(session, track);
	if (!source) return skipFailedTrack(session, shouldPlay);
	replaceSources(session, { source, track, fadeInEndMs: 0 });
	try {
		await applyEngineOptions(session);
		const { positionMs } = session.progressStore.getState();
		await session.audioEngine.loadSource(source, { positionMs, shouldPlay });
	} catch (error) {
		replaceSources(session, null);
		session.store.setState({ status: 'paused' });
		throw error;
	}
}

/** Reports the current track as unplayable, then skips it or stops at the failure limit. */
export async function skipFailedTrack(
	session: PlaybackSession,
	shouldPlay: boolean
): Promise<void> {
	const { currentTrack, repeatMode } = session.store.getState();
	if (!currentTrack) return;
	session.consecutiveFailureCount += 1;
	const isAtLimit = session.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES;
	const kind = isAtLimit ? 'failureLimitReached' : 'trackFailed';
	session.store.setState({ status: 'error', notice: { kind, trackTitle: currentTrack.title } });

	if (currentTrack.id === null) return returnToQueue(session, false);
	const search = getSkipSearch(session.queue, 1, repeatMode);
	const hasSkipped = !isAtLimit && (await loadPlayableItem(session, search, { shouldPlay }));
	if (!hasSkipped) await unloadEngine(session, 'error');
}

/** Leaves an external source for the queue item and position that it interrupted. */
export function returnToQueue(session: PlaybackSession, shouldPlay: boolean): Promise<void> {
	const { resumePoint } = session.resumeStore.getState();
	return loadQueue(session, { shouldPlay, resumePoint });
}

export async function unloadEngine(
	session: PlaybackSession,
	status: 'idle' | 'paused' | 'error'
): Promise<void> {
	const isLoaded = session.current !== null;
	replaceSources(session, null);
	session.consecutiveFailureCount = 0;
	session.store.setState({ status });
	if (isLoaded) await session.audioEngine.stop();
}

/** Records that the engine holds `current` and no next source. */
export function replaceSources(
	session: PlaybackSession,
	current: PlaybackSession['current']
): void {
	session.current = current;
	session.next = null;
	session.crossfadePhase = 'idle';
	session.discardedSourceIds.clear();
}
