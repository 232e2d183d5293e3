import { EventEmitter } from 'node:events';

import type { EffectCapabilities, SpindleAudioModule } from '@/modules/spindle-audio/spindle-audio';

import { FakeNativePlayer, type NativeTrack } from './fake-native-player';

/** Android's playback service, and the device conditions that a test can change. */
export class FakeNativeAudio {
	readonly emitter = new EventEmitter();
	player = new FakeNativePlayer(this.emitter);
	isForeground = true;
	isServiceRunning = false;
	isAttached = false;
	isDynamicsProcessingFaulty = false;
	setupOptions: unknown = null;
	notificationOptions: unknown = null;
	capabilities: EffectCapabilities = {
		hasDynamicsProcessing: true,
		hasBassBoost: true,
		hasVirtualizer: true,
		hasReverb: true,
		equalizer: {
			centerFrequenciesHz: [60, 230, 910, 3600, 14000],
			minLevelMillibel: -1200,
			maxLevelMillibel: 1200,
		},
	};
	renderMidi: SpindleAudioModule['renderMidi'] = async () => 'file:///cache/midi/rendered.wav';

	destroyService(): void {
		this.player = new FakeNativePlayer(this.emitter);
		this.isServiceRunning = false;
		this.isAttached = false;
		this.notificationOptions = null;
		this.emitter.emit('onPlayerDestroy');
	}
}

function createCodedError(code: string): Error {
	return Object.assign(new Error(code), { code });
}

/** Follows MusicModule.kt of react-native-track-player 4.1.2, including its rejection codes. */
export function createFakeTrackPlayer(native: FakeNativeAudio) {
	function getPlayer(): FakeNativePlayer {
		if (!native.isServiceRunning) throw createCodedError('player_not_initialized');
		return native.player;
	}

	function prepareIfIdle(): void {
		if (getPlayer().state === 'idle') getPlayer().bufferAt(getPlayer().positionMs);
	}

	return {
		addEventListener: (eventName: string, listener: () => void) =>
			native.emitter.on(eventName, listener),
		async setupPlayer(options: unknown) {
			if (native.isServiceRunning) throw createCodedError('player_already_initialized');
			if (!native.isForeground)
				throw createCodedError('android_cannot_setup_player_in_background');
			native.isServiceRunning = true;
			native.setupOptions = options;
		},
		async updateOptions(options: unknown) {
			getPlayer();
			native.notificationOptions = options;
		},
		async setQueue(tracks: NativeTrack[]) {
			Object.assign(getPlayer(), { tracks: [...tracks], activeIndex: 0 }).bufferAt(0);
		},
		async add(track: NativeTrack) {
			getPlayer().tracks.push(track);
			prepareIfIdle();
		},
		async remove(index: number) {
			const player = getPlayer();
			if (index >= player.tracks.length) throw createCodedError('index_out_of_bounds');
			player.tracks.splice(index, 1);
			if (index < player.activeIndex) player.activeIndex -= 1;
		},
		async removeUpcomingTracks() {
			getPlayer().tracks.splice(getPlayer().activeIndex + 1);
		},
		async updateNowPlayingMetadata(metadata: unknown) {
			if (!getPlayer().getActiveTrack()) throw createCodedError('no_current_item');
			getPlayer().metadata = metadata;
		},
		async play() {
			getPlayer().playWhenReady = true;
			prepareIfIdle();
			getPlayer().emitSnapshot();
		},
		pause: async () => getPlayer().updateState({ playWhenReady: false }),
		reset: async () =>
			getPlayer().updateState({
				tracks: [],
				activeIndex: 0,
				state: 'idle',
				playWhenReady: false,
			}),
		seekTo: async (seconds: number) => getPlayer().bufferAt(seconds * 1000),
		async setRate(speed: number) {
			getPlayer().speed = speed;
		},
		getQueue: async () => [...getPlayer().tracks],
		getActiveTrackIndex: async () => getPlayer().activeIndex,
	};
}

export function createFakeSpindleAudio(native: FakeNativeAudio): SpindleAudioModule {
	function getPlayer(): FakeNativePlayer {
		if (!native.isAttached) throw new Error('attachPlayer has not completed');
		return native.player;
	}

	async function assignProperties(properties: Partial<FakeNativePlayer>): Promise<void> {
		Object.assign(getPlayer(), properties);
	}

	return {
		addListener: native.emitter.on.bind(native.emitter),
		getEffectCapabilities: async () => native.capabilities,
		renderMidi: (uri, limits) => native.renderMidi(uri, limits),
		async attachPlayer() {
			if (!native.notificationOptions) throw new Error('internalNotificationManager is null');
			native.isAttached = true;
		},
		emitSnapshot: async () => getPlayer().emitSnapshot(),
		setSnapshotInterval: (snapshotIntervalMs) => assignProperties({ snapshotIntervalMs }),
		setLockScreenControlsEnabled: (isEnabled) =>
			assignProperties({ hasLockScreenControls: isEnabled }),
		setVolume: (volume) => assignProperties({ volume }),
		async prepareCrossfade() {
			const track = getPlayer().getActiveTrack();
			getPlayer().outgoingPlayer = track ? { url: track.url, remainingFadeMs: null } : null;
		},
		async startCrossfade(durationMs) {
			const player = getPlayer();
			if (!player.hasNextTrack()) player.outgoingPlayer = null;
			if (player.outgoingPlayer?.remainingFadeMs !== null) return;
			player.outgoingPlayer.remainingFadeMs = durationMs;
			player.skipToNextTrack();
		},
		cancelCrossfade: () => assignProperties({ outgoingPlayer: null }),
		async applyEffects(effects) {
			if (native.isDynamicsProcessingFaulty && effects.dynamicsGainsDb.length > 0) {
				throw new Error('AudioEffect: bad parameter value');
			}
			getPlayer().effects = effects;
		},
		releaseEffects: () => assignProperties({ effects: null }),
	};
}
