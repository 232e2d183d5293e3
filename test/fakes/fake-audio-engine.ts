import type {
	AudioEngine,
	AudioEngineEvent,
	AudioSource,
} from '@/src/application/ports/audio-engine';

export interface FakeEngineState {
	currentSource: AudioSource | null;
	nextSource: AudioSource | null;
	positionMs: number;
	isPlaying: boolean;
	speed: number;
	progressIntervalMs: number;
	isLockScreenControlsEnabled: boolean;
	isCrossfadePrepared: boolean;
	/** The outgoing source of a running crossfade. */
	fadingSource: AudioSource | null;
	fadeRemainingMs: number;
	clockMs: number;
}

export interface SourceStart {
	readonly source: AudioSource;
	readonly cause: 'load' | 'gapless' | 'crossfade';
	readonly positionMs: number;
	readonly clockMs: number;
}

export interface FakeAudioEngine extends AudioEngine {
	readonly state: Readonly<FakeEngineState>;
	/** One element for each source that became current. */
	readonly sourceStarts: readonly SourceStart[];
	/** Advances the simulated clock, waiting for the listeners after each progress event. */
	advanceTime(durationMs: number): Promise<void>;
	/** Resolves when the listeners have handled every event emitted so far. */
	waitUntilIdle(): Promise<void>;
	/** Emits `event`, such as a remote command, and waits for the listeners. */
	emitEvent(event: AudioEngineEvent): Promise<void>;
	/** Makes every source whose URI contains `uriPart` fail when it becomes current. */
	failUri(uriPart: string): void;
}

const NO_CROSSFADE = { isCrossfadePrepared: false, fadingSource: null, fadeRemainingMs: 0 };
const NO_SOURCES = { currentSource: null, nextSource: null, positionMs: 0, isPlaying: false };

export function createFakeAudioEngine(): FakeAudioEngine {
	const listeners = new Set<(event: AudioEngineEvent) => unknown>();
	const pendingResults: unknown[] = [];
	const failingUriParts: string[] = [];
	const sourceStarts: SourceStart[] = [];
	const state: FakeEngineState = {
		...NO_SOURCES,
		...NO_CROSSFADE,
		speed: 1,
		progressIntervalMs: 1000,
		isLockScreenControlsEnabled: true,
		clockMs: 0,
	};

	async function updateState(update: Partial<FakeEngineState>): Promise<void> {
		Object.assign(state, update);
	}

	function notifyListeners(event: AudioEngineEvent): void {
		for (const listener of listeners) pendingResults.push(listener(event));
	}

	async function waitUntilIdle(): Promise<void> {
		while (pendingResults.length > 0) await pendingResults.shift();
	}

	function setPlaying(isPlaying: boolean): void {
		if (!state.currentSource) return;
		state.isPlaying = isPlaying;
		notifyListeners({ type: 'statusChanged', status: isPlaying ? 'playing' : 'paused' });
	}

	function startSource(source: AudioSource, cause: SourceStart['cause'], positionMs = 0): void {
		const { sourceId, uri } = source;
		Object.assign(state, NO_CROSSFADE, { currentSource: source, nextSource: null, positionMs });
		sourceStarts.push({ source, cause, positionMs, clockMs: state.clockMs });
		if (cause !== 'load') notifyListeners({ type: 'advanced', sourceId });
		if (failingUriParts.some((uriPart) => uri.includes(uriPart))) {
			Object.assign(state, NO_SOURCES);
			notifyListeners({ type: 'failed', sourceId, message: `Cannot decode uri ${uri}` });
		}
	}

	/** Plays until the next progress event, at most `limitMs`, and returns the elapsed time. */
	function playStep({ sourceId, durationMs }: AudioSource, limitMs: number): number {
		const untilEndMs = Math.max(durationMs - state.positionMs, 0) / state.speed;
		const stepMs = Math.min(limitMs, state.progressIntervalMs, untilEndMs);
		state.clockMs += stepMs;
		state.positionMs =
			stepMs === untilEndMs ? durationMs : state.positionMs + stepMs * state.speed;
		state.fadeRemainingMs = Math.max(state.fadeRemainingMs - stepMs, 0);
		if (state.fadeRemainingMs === 0) state.fadingSource = null;

		if (state.positionMs < durationMs) {
			notifyListeners({
				type: 'progress',
				sourceId,
				positionMs: state.positionMs,
				durationMs,
			});
		} else if (state.nextSource) {
			startSource(state.nextSource, 'gapless');
		} else {
			state.isPlaying = false;
			notifyListeners({ type: 'ended', sourceId });
		}
		return stepMs;
	}

	return {
		state,
		sourceStarts,
		waitUntilIdle,
		async advanceTime(durationMs) {
			let remainingMs = durationMs;
			await waitUntilIdle();
			while (remainingMs > 0 && state.isPlaying && state.currentSource) {
				remainingMs -= playStep(state.currentSource, remainingMs);
				await waitUntilIdle();
			}
			state.clockMs += remainingMs;
		},
		async emitEvent(event) {
			notifyListeners(event);
			await waitUntilIdle();
		},
		failUri(uriPart) {
			failingUriParts.push(uriPart);
		},
		async loadSource(source, { positionMs, shouldPlay }) {
			startSource(source, 'load', positionMs);
			setPlaying(shouldPlay);
		},
		setNextSource: (nextSource) => updateState({ nextSource }),
		updateCurrentSource: (update) =>
			updateState({
				currentSource: state.currentSource && { ...state.currentSource, ...update },
			}),
		play: async () => setPlaying(true),
		pause: async () => setPlaying(false),
		stop: () => updateState({ ...NO_SOURCES, ...NO_CROSSFADE }),
		seekTo: (positionMs) => updateState({ ...NO_CROSSFADE, positionMs }),
		setSpeed: (speed) => updateState({ speed }),
		setProgressInterval: (progressIntervalMs) => updateState({ progressIntervalMs }),
		setLockScreenControlsEnabled: (isLockScreenControlsEnabled) =>
			updateState({ isLockScreenControlsEnabled }),
		prepareCrossfade: () => updateState({ isCrossfadePrepared: true }),
		async startCrossfade(durationMs) {
			const { currentSource, nextSource, isCrossfadePrepared } = state;
			if (!nextSource || !isCrossfadePrepared) return;
			startSource(nextSource, 'crossfade');
			await updateState({ fadingSource: currentSource, fadeRemainingMs: durationMs });
		},
		cancelCrossfade: () => updateState(NO_CROSSFADE),
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
