import type { PlayerSnapshot } from '@/modules/spindle-audio/spindle-audio';
import type { AudioEngineEvent, AudioSource } from '@/src/application/ports/audio-engine';

import { isStreamUri } from './native-track';

type EngineStatus = Extract<AudioEngineEvent, { type: 'statusChanged' }>['status'];

/** What the caller last requested. It changes at each call; the native player follows later. */
export interface EngineState {
	current: AudioSource | null;
	next: AudioSource | null;
	positionMs: number;
	/** True while `current` is the native player's active track. Other snapshots are stale. */
	isLoaded: boolean;
	/** Positions are stale until every requested seek has reached the native player. */
	pendingSeekCount: number;
	/** The last status or final event that listeners received for `current`. */
	reportedStatus: EngineStatus | 'ended' | 'failed' | null;
}

export function createEngineState(): EngineState {
	return {
		current: null,
		next: null,
		positionMs: 0,
		isLoaded: false,
		pendingSeekCount: 0,
		reportedStatus: null,
	};
}

export function replaceSources(
	state: EngineState,
	source: AudioSource | null,
	positionMs: number
): void {
	state.current = source;
	state.next = null;
	state.positionMs = positionMs;
	state.isLoaded = false;
	state.reportedStatus = null;
}

/** Records `status` and returns its event, unless listeners already have it. */
export function reportStatus(state: EngineState, status: EngineStatus): AudioEngineEvent[] {
	return recordStatusChange(state, status, { type: 'statusChanged', status });
}

/** Updates `state` from a snapshot of `source`, the current source, and returns the new events. */
export function translateSnapshot(
	state: EngineState,
	source: AudioSource,
	snapshot: PlayerSnapshot
): AudioEngineEvent[] {
	const { sourceId } = source;
	const { positionMs, durationMs, errorCode } = snapshot;
	// Adding a track makes the library retry a failed one, which would report the failure twice.
	if (state.reportedStatus === 'failed') return [];
	if (errorCode !== null) {
		return recordStatusChange(state, 'failed', {
			type: 'failed',
			sourceId,
			message: errorCode,
		});
	}
	if (state.pendingSeekCount > 0) return [];

	state.positionMs = positionMs;
	if (snapshot.state === 'ended' && snapshot.shouldPlay) {
		return recordStatusChange(state, 'ended', { type: 'ended', sourceId });
	}
	const events = reportStatus(state, getStatus(state, source, snapshot));
	const isPlaying = snapshot.shouldPlay && snapshot.state === 'ready';
	return isPlaying ? [...events, { type: 'progress', sourceId, positionMs, durationMs }] : events;
}

function getStatus(
	state: EngineState,
	source: AudioSource,
	snapshot: PlayerSnapshot
): EngineStatus {
	if (!snapshot.shouldPlay) return 'paused';
	if (snapshot.state === 'ready') return 'playing';
	// A local file buffers briefly at each seek; reporting that would make the play button flicker.
	return state.reportedStatus === 'playing' && !isStreamUri(source.uri) ? 'playing' : 'loading';
}

function recordStatusChange(
	state: EngineState,
	status: EngineState['reportedStatus'],
	event: AudioEngineEvent
): AudioEngineEvent[] {
	if (state.reportedStatus === status) return [];
	state.reportedStatus = status;
	return [event];
}
