import type { Mutex } from 'async-mutex';
import { millisecondsInSecond } from 'date-fns/constants';
import TrackPlayer from 'react-native-track-player';

import { SpindleAudio, type PlayerSnapshot } from '@/modules/spindle-audio/spindle-audio';
import type { AudioEngineEvent, AudioSource } from '@/src/application/ports/audio-engine';
import { logError } from '@/src/domain/log-error';

import { reportStatus, translateSnapshot, type EngineState } from './engine-state';
import { applySourceProperties, createNativeTrack } from './native-track';
import type { PlayerConnection } from './player-connection';

interface NativeQueueDependencies {
	readonly state: EngineState;
	readonly connection: PlayerConnection;
	readonly mutex: Mutex;
	readonly emitEvents: (events: readonly AudioEngineEvent[]) => void;
}

/** Keeps the native queue equal to the current and next sources. Callers hold the mutex. */
export interface NativeQueue {
	/** Does nothing if `source` was replaced meanwhile. Starts the player only if `shouldPlay`. */
	loadCurrent(source: AudioSource, shouldPlay: boolean): Promise<void>;
	replaceNext(): Promise<void>;
}

export function createNativeQueue({
	state,
	connection,
	mutex,
	emitEvents,
}: NativeQueueDependencies): NativeQueue {
	function isCurrent(source: AudioSource): boolean {
		return state.current?.sourceId === source.sourceId;
	}

	function enqueueCommand(command: () => Promise<unknown>): void {
		mutex
			.runExclusive(async () => {
				if (state.isLoaded) await command();
			})
			.catch((error) => logError('Cannot update the native queue', error));
	}

	async function loadCurrent(source: AudioSource, shouldPlay: boolean): Promise<void> {
		if (!isCurrent(source)) return;
		emitEvents(reportStatus(state, shouldPlay ? 'loading' : 'paused'));
		if (!shouldPlay && !connection.isConnected()) return;
		try {
			await connection.connect();
			await loadTrack(source, shouldPlay);
		} catch (error) {
			emitEvents(reportStatus(state, 'paused'));
			throw error;
		}
	}

	async function loadTrack(source: AudioSource, shouldPlay: boolean): Promise<void> {
		state.isLoaded = false;
		await TrackPlayer.pause();
		await SpindleAudio.cancelCrossfade();
		const track = await createNativeTrack(source);
		if (!isCurrent(source)) return;
		if (!track) {
			state.reportedStatus = 'failed';
			emitEvents([
				{ type: 'failed', sourceId: source.sourceId, message: 'MIDI rendering failed' },
			]);
			return;
		}
		await TrackPlayer.setQueue([track]);
		await applySourceProperties(source);
		if (state.positionMs > 0) await TrackPlayer.seekTo(state.positionMs / millisecondsInSecond);
		if (shouldPlay) await TrackPlayer.play();
		state.isLoaded = isCurrent(source);
		await SpindleAudio.emitSnapshot();
		void preloadNext();
	}

	/** Creates the track outside the mutex, so that MIDI rendering delays no other command. */
	async function preloadNext(): Promise<void> {
		const source = state.next;
		const track = source && (await createNativeTrack(source));
		if (!track) return;
		enqueueCommand(async () => {
			const tracks = await TrackPlayer.getQueue();
			const isPreloaded = tracks.some(({ sourceId }) => sourceId === track.sourceId);
			if (state.next === source && !isPreloaded) await TrackPlayer.add(track);
		});
	}

	async function replaceNext(): Promise<void> {
		await TrackPlayer.removeUpcomingTracks();
		void preloadNext();
	}

	function handleAdvance(source: AudioSource): void {
		state.current = source;
		state.next = null;
		enqueueCommand(async () => {
			await applySourceProperties(source);
			if (await TrackPlayer.getActiveTrackIndex()) await TrackPlayer.remove(0);
		});
		emitEvents([{ type: 'advanced', sourceId: source.sourceId }]);
	}

	/** The player entered a preloaded track before the command that removes it arrived. */
	function handleStaleAdvance(endedSource: AudioSource): void {
		state.isLoaded = false;
		mutex
			.runExclusive(() => TrackPlayer.pause())
			.catch((error) => logError('Cannot pause a removed track', error));
		emitEvents([{ type: 'ended', sourceId: endedSource.sourceId }]);
	}

	function handleSnapshot(snapshot: PlayerSnapshot): void {
		if (state.isLoaded && state.next?.sourceId === snapshot.sourceId) handleAdvance(state.next);
		if (!state.isLoaded || !state.current) return;
		if (state.current.sourceId === snapshot.sourceId) {
			emitEvents(translateSnapshot(state, state.current, snapshot));
		} else {
			handleStaleAdvance(state.current);
		}
	}

	SpindleAudio.addListener('onSnapshot', handleSnapshot);
	SpindleAudio.addListener('onPlayerDestroy', () => {
		state.isLoaded = false;
		if (state.current) emitEvents(reportStatus(state, 'paused'));
	});

	return { loadCurrent, replaceNext };
}
