import type { AudioSource } from '@/src/application/ports/audio-engine';
import { isAbRangeComplete } from '@/src/domain/playback/ab-range';
import { planTransition, type Transition } from '@/src/domain/playback/transition';
import { getTrackEndSearch } from '@/src/domain/queue/queue-search';

import {
	createAudioSource,
	getSourceVolume,
	hasFileChanged,
	isCurrentSourceStale,
} from './audio-sources';
import { findPlayableItem, type PlayableItem } from './playable-items';
import {
	getCrossfadeMs,
	isExternalSourceCurrent,
	type NextSource,
	type PlaybackSession,
} from './playback-session';

/** Makes the engine's next source match the queue, the repeat mode and the settings. */
export async function updateNextSource(session: PlaybackSession): Promise<void> {
	const previousSource = session.next?.source ?? null;
	const next = await planNextSource(session);
	const source = next?.source ?? null;
	if (session.crossfadePhase === 'prepared' && !next?.isCrossfade) {
		session.crossfadePhase = 'idle';
		await session.audioEngine.cancelCrossfade();
	}
	session.next = next;
	if (source === previousSource) return;
	if (previousSource) session.discardedSourceIds.add(previousSource.sourceId);
	await session.audioEngine.setNextSource(source);
}

async function planNextSource(session: PlaybackSession): Promise<NextSource | null> {
	if (!shouldContinueAfterTrack(session)) return null;
	const search = getTrackEndSearch(session.queue, session.store.getState().repeatMode);
	const item = await findPlayableItem(session, session.queue, search);
	if (!item || item.itemId === session.failedPreloadItemId) return null;
	const transition = getTransition(session, item);
	if (transition === 'gap') return null;

	const source =
		getReusableSource(session, item) ?? (await createAudioSource(session, item.track));
	return source && { ...item, source, isCrossfade: transition === 'crossfade' };
}

function shouldContinueAfterTrack(session: PlaybackSession): boolean {
	return (
		!isExternalSourceCurrent(session) &&
		!isAbRangeComplete(session.store.getState().abRange) &&
		session.sleepTimerStore.getState().sleepTimer?.kind !== 'endOfTrack'
	);
}

function getTransition(session: PlaybackSession, { itemId, track }: PlayableItem): Transition {
	// An item does not fade into itself, and the second player cannot reopen a changed file.
	const canCrossfade =
		itemId !== session.store.getState().currentItemId && !isCurrentSourceStale(session);
	return planTransition({
		crossfadeMs: canCrossfade ? getCrossfadeMs(session) : 0,
		isGaplessEnabled: session.settingsStore.getState().gapless,
		currentDurationMs: session.progressStore.getState().durationMs,
		nextDurationMs: track.durationMs,
	});
}

function getReusableSource(
	session: PlaybackSession,
	{ itemId, track }: PlayableItem
): AudioSource | null {
	const { next } = session;
	const isReusable =
		next?.itemId === itemId &&
		!hasFileChanged(next.track, track) &&
		next.source.volume === getSourceVolume(session, track);
	return isReusable ? next.source : null;
}
