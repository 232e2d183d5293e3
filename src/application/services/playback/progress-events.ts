import { isAbRangeComplete } from '@/src/domain/playback/ab-range';
import { getPlayedStepMs, hasReachedPlayThreshold } from '@/src/domain/playback/play-count';
import type { PlaybackProgress } from '@/src/domain/playback/player-state';
import { advanceSleepTimer } from '@/src/domain/playback/sleep-timer';
import { getCrossfadePhase } from '@/src/domain/playback/transition';

import { repeatAbRange } from './playback-modes';
import { getCrossfadeMs, isSessionPlaying, type PlaybackSession } from './playback-session';
import { pausePlayback } from './transport';

/** Drives every timed rule, because JavaScript timers are unreliable with the screen off. */
export async function handleProgress(
	session: PlaybackSession,
	event: PlaybackProgress & { readonly sourceId: string }
): Promise<void> {
	if (event.sourceId !== session.current?.source.sourceId) return;
	const previous = session.progressStore.getState();
	const { positionMs } = event;
	session.progressStore.setState({
		positionMs,
		durationMs: event.durationMs || previous.durationMs,
	});

	const stepMs = getPlayedStepMs(previous.positionMs, positionMs);
	if (stepMs > 0) session.consecutiveFailureCount = 0;
	addPlayedTime(session, stepMs);
	await updateSleepTimer(session, stepMs);

	const { abRange } = session.store.getState();
	if (isAbRangeComplete(abRange) && positionMs >= abRange.endMs) {
		await repeatAbRange(session, abRange);
	} else if (isSessionPlaying(session)) {
		await updateCrossfade(session);
	}
}

/** A play is counted when the threshold is crossed, which happens once however long a loop runs. */
function addPlayedTime(session: PlaybackSession, stepMs: number): void {
	const track = session.current?.track;
	if (!track?.id) return;
	const durationMs = track.durationMs || session.progressStore.getState().durationMs;
	const isAlreadyCounted = hasReachedPlayThreshold(session.playedMs, durationMs);
	session.playedMs += stepMs;
	if (!isAlreadyCounted && hasReachedPlayThreshold(session.playedMs, durationMs)) {
		session.unsavedPlays.push({ trackId: track.id, playedAt: Date.now() });
	}
}

async function updateSleepTimer(session: PlaybackSession, stepMs: number): Promise<void> {
	const runningTimer = session.sleepTimerStore.getState().sleepTimer;
	if (!runningTimer) return;
	const elapsedMs = stepMs / session.settingsStore.getState().playbackSpeed;
	const sleepTimer = advanceSleepTimer(runningTimer, elapsedMs);
	session.sleepTimerStore.setState({ sleepTimer });
	if (!sleepTimer) await pausePlayback(session);
}

async function updateCrossfade(session: PlaybackSession): Promise<void> {
	const { current, next, audioEngine, crossfadePhase } = session;
	if (!current || !next?.isCrossfade) return;
	const { positionMs, durationMs } = session.progressStore.getState();
	const speed = session.settingsStore.getState().playbackSpeed;
	const phase = getCrossfadePhase(crossfadePhase, {
		positionMs,
		durationMs,
		crossfadeMs: getCrossfadeMs(session),
		fadeInEndMs: current.fadeInEndMs,
		speed,
	});
	if (phase === crossfadePhase) return;
	session.crossfadePhase = phase;
	if (phase === 'prepared') await audioEngine.prepareCrossfade();
	else await audioEngine.startCrossfade((durationMs - positionMs) / speed);
}
