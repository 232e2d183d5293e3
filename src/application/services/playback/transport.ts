import type { ResumePoint } from '@/src/application/state/resume-store';
import { clampNumber } from '@/src/domain/clamp-number';
import { isWithinAbRange } from '@/src/domain/playback/ab-range';
import type { ExternalSource } from '@/src/domain/playback/player-state';
import { getCurrentItem, type Queue } from '@/src/domain/queue/queue';
import {
	getCurrentItemSearch,
	getSkipSearch,
	shouldRestartTrack,
} from '@/src/domain/queue/queue-search';

import { isCurrentSourceStale } from './audio-sources';
import { getResumePoint, setCurrentTrack } from './current-track';
import { reportIfUnplayable } from './playable-items';
import { saveResumeState } from './playback-persistence';
import {
	isExternalSourceCurrent,
	isSessionPlaying,
	type PlaybackSession,
} from './playback-session';
import {
	advanceQueue,
	loadCurrentTrack,
	loadPlayableItem,
	returnToQueue,
	unloadEngine,
} from './track-loading';

/**
 * Plays `queue` at the user's request, with a notice when its current item has to be skipped. When
 * no item is playable, keeps the session's queue and resolves with false.
 */
export async function playQueue(
	session: PlaybackSession,
	queue: Queue,
	resumePoint: ResumePoint | null = null
): Promise<boolean> {
	const item = getCurrentItem(queue);
	if (!item) return false;
	await reportIfUnplayable(session, item);
	session.consecutiveFailureCount = 0;
	return loadPlayableItem(session, getCurrentItemSearch(queue), {
		queue,
		shouldPlay: true,
		resumePoint,
	});
}

export async function playExternalSource(
	session: PlaybackSession,
	source: ExternalSource
): Promise<void> {
	await saveResumeState(session);
	session.consecutiveFailureCount = 0;
	setCurrentTrack(session, { queue: session.queue, track: { ...source, id: null } });
	await loadCurrentTrack(session, true);
}

export async function resumePlayback(session: PlaybackSession): Promise<void> {
	if (session.current) {
		await resumeEngine(session);
	} else if (isExternalSourceCurrent(session)) {
		await loadCurrentTrack(session, true);
	} else {
		await playQueue(session, session.queue, getResumePoint(session));
	}
}

async function resumeEngine(session: PlaybackSession): Promise<void> {
	if (!isSessionPlaying(session)) session.store.setState({ status: 'playing' });
	try {
		await session.audioEngine.play();
	} catch (error) {
		session.store.setState({ status: 'paused' });
		throw error;
	}
}

export async function pausePlayback(session: PlaybackSession): Promise<void> {
	if (!session.current) return;
	session.store.setState({ status: 'paused' });
	await session.audioEngine.pause();
}

export function togglePlayback(session: PlaybackSession): Promise<void> {
	return isSessionPlaying(session) ? pausePlayback(session) : resumePlayback(session);
}

/** Removes the notification and keeps the queue and the position. */
export async function stopPlayback(session: PlaybackSession): Promise<void> {
	if (session.current) await unloadEngine(session, 'paused');
}

export function skipToNext(session: PlaybackSession): Promise<void> {
	session.consecutiveFailureCount = 0;
	const shouldPlay = isSessionPlaying(session);
	if (isExternalSourceCurrent(session)) return returnToQueue(session, shouldPlay);
	const { repeatMode } = session.store.getState();
	return advanceQueue(session, getSkipSearch(session.queue, 1, repeatMode), { shouldPlay });
}

export async function skipToPrevious(session: PlaybackSession): Promise<void> {
	session.consecutiveFailureCount = 0;
	const { positionMs } = session.progressStore.getState();
	if (!shouldRestartTrack(positionMs) && !isExternalSourceCurrent(session)) {
		const search = getSkipSearch(session.queue, -1, session.store.getState().repeatMode);
		const shouldPlay = isSessionPlaying(session);
		if (await loadPlayableItem(session, search, { shouldPlay })) return;
	}
	// A restart begins a new play, unlike a seek.
	session.playedMs = 0;
	await seekToPosition(session, 0);
}

export async function seekToPosition(session: PlaybackSession, requestedMs: number): Promise<void> {
	if (!Number.isFinite(requestedMs))
		throw new RangeError(`requestedMs ${requestedMs} is not finite`);
	const { store, progressStore } = session;
	const { currentTrack, abRange } = store.getState();
	if (!currentTrack) return;
	const maxPositionMs = progressStore.getState().durationMs || Infinity;
	const positionMs = clampNumber(requestedMs, 0, maxPositionMs);
	if (abRange && !isWithinAbRange(abRange, positionMs)) store.setState({ abRange: null });
	progressStore.setState({ positionMs });

	if (isCurrentSourceStale(session)) {
		await loadCurrentTrack(session, isSessionPlaying(session));
	} else if (session.current) {
		session.crossfadePhase = 'idle';
		await session.audioEngine.seekTo(positionMs);
	}
}
