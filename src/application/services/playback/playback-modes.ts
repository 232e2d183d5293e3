import {
	getAbRangeAfterPress,
	isWithinAbRange,
	validateAbRange,
	type AbRange,
	type AbRangeError,
} from '@/src/domain/playback/ab-range';
import { getNextRepeatMode } from '@/src/domain/playback/repeat-mode';
import type { SleepTimer } from '@/src/domain/playback/sleep-timer';
import { isQueueShuffled } from '@/src/domain/queue/queue';
import { shuffleQueue, unshuffleQueue } from '@/src/domain/queue/queue-shuffle';

import { setQueue, type PlaybackSession } from './playback-session';
import { pausePlayback, seekToPosition } from './transport';

export function toggleShuffle(session: PlaybackSession): void {
	const { queue } = session;
	setQueue(
		session,
		isQueueShuffled(queue) ? unshuffleQueue(queue) : shuffleQueue(queue, Math.random)
	);
}

export function cycleRepeatMode({ store }: PlaybackSession): void {
	store.setState(({ repeatMode }) => ({ repeatMode: getNextRepeatMode(repeatMode) }));
}

export function setSleepTimer(session: PlaybackSession, sleepTimer: SleepTimer | null): void {
	session.sleepTimerStore.setState({ sleepTimer });
}

export function markAbPoint(session: PlaybackSession): Promise<AbRangeError | null> {
	const { abRange } = session.store.getState();
	const { positionMs } = session.progressStore.getState();
	return setAbRange(session, getAbRangeAfterPress(abRange, positionMs));
}

export async function setAbRange(
	session: PlaybackSession,
	abRange: AbRange | null
): Promise<AbRangeError | null> {
	if (!session.store.getState().currentTrack) return null;
	const { positionMs, durationMs } = session.progressStore.getState();
	const error = abRange && validateAbRange(abRange, durationMs);
	if (error) return error;
	session.store.setState({ abRange });
	if (abRange && !isWithinAbRange(abRange, positionMs))
		await seekToPosition(session, abRange.startMs);
	return null;
}

/** Returns to A. For an end-of-track sleep timer, reaching B is the end of the track. */
export async function repeatAbRange(session: PlaybackSession, abRange: AbRange): Promise<void> {
	if (consumeEndOfTrackTimer(session)) await pausePlayback(session);
	await seekToPosition(session, abRange.startMs);
}

/** Clears an end-of-track sleep timer and returns true when one was set. */
export function consumeEndOfTrackTimer(session: PlaybackSession): boolean {
	const isSet = session.sleepTimerStore.getState().sleepTimer?.kind === 'endOfTrack';
	if (isSet) setSleepTimer(session, null);
	return isSet;
}
