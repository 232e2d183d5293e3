import { Mutex } from 'async-mutex';
import { millisecondsInSecond } from 'date-fns/constants';
import TrackPlayer from 'react-native-track-player';

import { SpindleAudio } from '@/modules/spindle-audio/spindle-audio';
import type { AudioEngine, AudioEngineEvent } from '@/src/application/ports/audio-engine';

import { createEngineState, replaceSources } from './engine-state';
import { createNativeQueue } from './native-queue';
import { applySourceProperties } from './native-track';
import type { PlayerConnection } from './player-connection';
import { createPlayerSettings } from './player-settings';
import { subscribeToRemoteControls } from './remote-controls';

export function createTrackPlayerEngine(connection: PlayerConnection): AudioEngine {
	const listeners = new Set<(event: AudioEngineEvent) => void>();
	const mutex = new Mutex();
	const state = createEngineState();
	const queue = createNativeQueue({ state, connection, mutex, emitEvents });

	function emitEvents(events: readonly AudioEngineEvent[]): void {
		for (const event of events) listeners.forEach((listener) => listener(event));
	}

	/** Skips `command` if the source that it was issued for is no longer the active track. */
	function runOnCurrentSource(command: () => Promise<void>): Promise<void> {
		const sourceId = state.current?.sourceId;
		return mutex.runExclusive(async () => {
			if (state.isLoaded && state.current?.sourceId === sourceId) await command();
		});
	}

	async function play(): Promise<void> {
		if (!state.current) return;
		if (!state.isLoaded) return queue.loadCurrent(state.current, true);
		await TrackPlayer.play();
		// A repeated failure and a refusal of audio focus are both new results of this call.
		if (state.reportedStatus === 'failed' || state.reportedStatus === 'paused') {
			state.reportedStatus = null;
		}
		await SpindleAudio.emitSnapshot();
	}

	async function pause(): Promise<void> {
		if (state.isLoaded) await TrackPlayer.pause();
	}

	async function seekTo(positionMs: number): Promise<void> {
		state.positionMs = positionMs;
		state.pendingSeekCount += 1;
		try {
			await runOnCurrentSource(async () => {
				await SpindleAudio.cancelCrossfade();
				await TrackPlayer.seekTo(positionMs / millisecondsInSecond);
			});
		} finally {
			state.pendingSeekCount -= 1;
		}
		if (state.isLoaded) await SpindleAudio.emitSnapshot();
	}

	async function resetPlayer(): Promise<void> {
		if (!connection.isConnected()) return;
		await SpindleAudio.cancelCrossfade();
		await TrackPlayer.reset();
	}

	subscribeToRemoteControls((event) => emitEvents([event]));

	return {
		...createPlayerSettings(connection),
		loadSource(source, { positionMs, shouldPlay }) {
			replaceSources(state, source, positionMs);
			return mutex.runExclusive(() => queue.loadCurrent(source, shouldPlay));
		},
		setNextSource(source) {
			state.next = source;
			return runOnCurrentSource(queue.replaceNext);
		},
		async updateCurrentSource({ metadata, volume }) {
			if (!state.current) return;
			const source = { ...state.current, metadata, volume };
			state.current = source;
			await runOnCurrentSource(() => applySourceProperties(source));
		},
		play: () => mutex.runExclusive(play),
		pause: () => mutex.runExclusive(pause),
		stop() {
			replaceSources(state, null, 0);
			return mutex.runExclusive(resetPlayer);
		},
		seekTo,
		prepareCrossfade: () => runOnCurrentSource(() => SpindleAudio.prepareCrossfade()),
		startCrossfade: (durationMs) =>
			runOnCurrentSource(() => SpindleAudio.startCrossfade(durationMs)),
		cancelCrossfade: () =>
			mutex.runExclusive(async () => {
				if (connection.isConnected()) await SpindleAudio.cancelCrossfade();
			}),
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
