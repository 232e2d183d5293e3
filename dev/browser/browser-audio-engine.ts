import type {
	AudioEngine,
	AudioEngineEvent,
	AudioSource,
} from '@/src/application/ports/audio-engine';

import { getAudioUrl } from './file-uri';

const FADE_STEP_MS = 25;

interface Player {
	readonly element: HTMLAudioElement;
	source: AudioSource;
}

interface Crossfade {
	readonly outgoing: Player;
	/** The position of the incoming source at which the fade is complete. */
	readonly endPositionMs: number;
	readonly timerId: number;
}

function releasePlayer(player: Player | null): void {
	player?.element.removeAttribute('src');
	player?.element.load();
}

/** Plays each source on its own audio element; two are audible during a crossfade. */
export function createBrowserAudioEngine(): AudioEngine {
	const listeners = new Set<(event: AudioEngineEvent) => void>();
	let current: Player | null = null;
	let next: Player | null = null;
	let crossfade: Crossfade | null = null;
	let playbackRate = 1;
	let progressTimerId: number | undefined;

	function emitEvent(event: AudioEngineEvent): void {
		for (const listener of listeners) listener(event);
	}

	function emitProgress(): void {
		if (!current || current.element.paused || current.element.seeking) return;
		const { currentTime, duration } = current.element;
		emitEvent({
			type: 'progress',
			sourceId: current.source.sourceId,
			positionMs: Math.round(currentTime * 1000),
			durationMs: Number.isFinite(duration) ? Math.round(duration * 1000) : 0,
		});
	}

	function emitFailure({ element, source }: Player): void {
		if (!element.error) return;
		emitEvent({ type: 'failed', sourceId: source.sourceId, message: element.error.message });
	}

	function createPlayer(source: AudioSource): Player {
		const player = { element: new Audio(getAudioUrl(source.uri)), source };
		const addListener = (type: keyof HTMLMediaElementEventMap, listener: () => void): void =>
			player.element.addEventListener(type, () => player === current && listener());
		player.element.volume = source.volume;
		addListener('playing', () => emitEvent({ type: 'statusChanged', status: 'playing' }));
		addListener('error', () => emitFailure(player));
		addListener('ended', () => {
			if (!next) return emitEvent({ type: 'ended', sourceId: source.sourceId });
			advanceToPlayer(next);
			releasePlayer(player);
		});
		return player;
	}

	function startPlayer({ element }: Player): void {
		element.playbackRate = playbackRate;
		element.play().catch((error: DOMException) => {
			// The error event reports an unplayable source, and an abort is caused by a later command.
			if (error.name !== 'NotAllowedError') return;
			emitEvent({ type: 'statusChanged', status: 'paused' });
		});
	}

	function advanceToPlayer(player: Player): void {
		current = player;
		next = null;
		startPlayer(player);
		emitEvent({ type: 'advanced', sourceId: player.source.sourceId });
		emitFailure(player);
	}

	function getAudiblePlayers(): Player[] {
		return [current, crossfade?.outgoing ?? null].filter((player) => player !== null);
	}

	function applyEqualPowerVolumes(): void {
		if (!current || !crossfade) return;
		const fraction = (current.element.currentTime * 1000) / crossfade.endPositionMs;
		if (fraction >= 1) return endCrossfade();
		const angle = (fraction * Math.PI) / 2;
		current.element.volume = current.source.volume * Math.sin(angle);
		crossfade.outgoing.element.volume = crossfade.outgoing.source.volume * Math.cos(angle);
	}

	function endCrossfade(): void {
		if (!crossfade) return;
		window.clearInterval(crossfade.timerId);
		releasePlayer(crossfade.outgoing);
		crossfade = null;
		if (current) current.element.volume = current.source.volume;
	}

	function releasePlayers(): void {
		endCrossfade();
		releasePlayer(current);
		releasePlayer(next);
		current = null;
		next = null;
	}

	return {
		async loadSource(source, { positionMs, shouldPlay }) {
			releasePlayers();
			current = createPlayer(source);
			current.element.currentTime = positionMs / 1000;
			emitEvent({ type: 'statusChanged', status: shouldPlay ? 'loading' : 'paused' });
			if (shouldPlay) startPlayer(current);
		},
		async setNextSource(source) {
			releasePlayer(next);
			next = source && createPlayer(source);
		},
		async updateCurrentSource(update) {
			if (!current) return;
			current.source = { ...current.source, ...update };
			if (!crossfade) current.element.volume = update.volume;
		},
		play: async () => getAudiblePlayers().forEach(startPlayer),
		async pause() {
			for (const { element } of getAudiblePlayers()) element.pause();
			emitEvent({ type: 'statusChanged', status: 'paused' });
		},
		stop: async () => releasePlayers(),
		async seekTo(positionMs) {
			endCrossfade();
			if (current) current.element.currentTime = positionMs / 1000;
		},
		async setSpeed(speed) {
			playbackRate = speed;
			for (const { element } of getAudiblePlayers()) element.playbackRate = speed;
		},
		async setProgressInterval(intervalMs) {
			window.clearInterval(progressTimerId);
			progressTimerId = window.setInterval(emitProgress, intervalMs);
		},
		// A page has no lock screen.
		setLockScreenControlsEnabled: async () => {},
		// The outgoing element keeps playing, so there is no second player to synchronize.
		prepareCrossfade: async () => {},
		async startCrossfade(durationMs) {
			if (!current || !next) return;
			endCrossfade();
			crossfade = {
				outgoing: current,
				endPositionMs: durationMs * playbackRate,
				timerId: window.setInterval(applyEqualPowerVolumes, FADE_STEP_MS),
			};
			next.element.volume = 0;
			advanceToPlayer(next);
		},
		cancelCrossfade: async () => endCrossfade(),
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
