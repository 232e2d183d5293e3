import type { AudioEngineEvent, RemoteCommand } from '@/src/application/ports/audio-engine';
import { logError } from '@/src/domain/log-error';
import { isAbRangeComplete } from '@/src/domain/playback/ab-range';
import { selectItem } from '@/src/domain/queue/queue';
import { getTrackEndSearch } from '@/src/domain/queue/queue-search';

import { isCurrentSourceStale } from './audio-sources';
import { refreshCurrentTrack, setCurrentTrack } from './current-track';
import type { OperationRunner } from './operation-runner';
import { consumeEndOfTrackTimer, repeatAbRange } from './playback-modes';
import { saveResumeState } from './playback-persistence';
import { getCrossfadeMs, isSessionPlaying, type PlaybackSession } from './playback-session';
import { handleProgress } from './progress-events';
import {
	advanceQueue,
	loadCurrentTrack,
	replaceSources,
	returnToQueue,
	skipFailedTrack,
} from './track-loading';
import {
	pausePlayback,
	resumePlayback,
	seekToPosition,
	skipToNext,
	skipToPrevious,
	stopPlayback,
} from './transport';

const REMOTE_COMMANDS: Record<RemoteCommand, (session: PlaybackSession) => Promise<void>> = {
	play: resumePlayback,
	pause: pausePlayback,
	next: skipToNext,
	previous: skipToPrevious,
	stop: stopPlayback,
};

export async function handleEngineEvent(
	session: PlaybackSession,
	{ runOperation, runProgressUpdate }: OperationRunner,
	event: AudioEngineEvent
): Promise<void> {
	switch (event.type) {
		case 'progress':
			return runProgressUpdate(() => handleProgress(session, event));
		case 'statusChanged':
			// Applied at once: queued, it could overwrite the status that a later command has set.
			if (session.current) session.store.setState({ status: event.status });
			return event.status === 'paused' ? saveResumeState(session) : undefined;
		case 'advanced':
			return runOperation(() => handleAdvance(session, event.sourceId));
		case 'ended':
			return runOperation(() => handleEnd(session, event.sourceId));
		case 'failed':
			return runOperation(() => handleFailure(session, event.sourceId, event.message));
		case 'remoteCommand':
			return runOperation(() => REMOTE_COMMANDS[event.command](session));
		case 'remoteSeek':
			return runOperation(() => seekToPosition(session, event.positionMs));
	}
}

async function handleAdvance(session: PlaybackSession, sourceId: string): Promise<void> {
	if (session.discardedSourceIds.has(sourceId)) return continueAfterTrack(session);
	if (sourceId !== session.next?.source.sourceId) return;
	const { source, track, itemId } = session.next;
	const fadeInEndMs = session.crossfadePhase === 'started' ? getCrossfadeMs(session) : 0;
	replaceSources(session, { source, track, fadeInEndMs });
	setCurrentTrack(session, { queue: selectItem(session.queue, itemId), track });
}

async function handleEnd(session: PlaybackSession, sourceId: string): Promise<void> {
	if (sourceId !== session.current?.source.sourceId) return;
	const { abRange } = session.store.getState();
	if (!isAbRangeComplete(abRange)) return continueAfterTrack(session);
	await repeatAbRange(session, abRange);
	if (isSessionPlaying(session)) await resumePlayback(session);
}

/** Loads what follows the current track, when the engine did not have it preloaded. */
async function continueAfterTrack(session: PlaybackSession): Promise<void> {
	const { currentTrack, repeatMode } = session.store.getState();
	const shouldPlay = !consumeEndOfTrackTimer(session) && isSessionPlaying(session);
	if (currentTrack?.id !== null) {
		return advanceQueue(session, getTrackEndSearch(session.queue, repeatMode), { shouldPlay });
	}
	if (repeatMode !== 'one') return returnToQueue(session, false);
	setCurrentTrack(session, { queue: session.queue, track: currentTrack });
	await loadCurrentTrack(session, shouldPlay);
}

async function handleFailure(
	session: PlaybackSession,
	sourceId: string,
	message: string
): Promise<void> {
	const { current, next } = session;
	// A failed preload is reported if it fails again as the current source.
	if (sourceId === next?.source.sourceId) session.failedPreloadItemId = next.itemId;
	if (sourceId !== current?.source.sourceId) return;

	const shouldPlay = isSessionPlaying(session);
	await refreshCurrentTrack(session);
	if (isCurrentSourceStale(session)) return loadCurrentTrack(session, shouldPlay);
	logError(`Playback failed for trackId ${current.track.id}`, message);
	await skipFailedTrack(session, shouldPlay);
}
