import type { EventEmitter } from 'node:events';

import type { EffectConfig, PlayerSnapshot } from '@/modules/spindle-audio/spindle-audio';

export interface NativeTrack {
	readonly sourceId: string;
	readonly url: string;
	/** In seconds. */
	readonly duration: number;
}

interface OutgoingPlayer {
	readonly url: string;
	/** Null while the player is prepared but muted. */
	remainingFadeMs: number | null;
}

/** The ExoPlayer instance that the track player library and the SpindleAudio module share. */
export class FakeNativePlayer {
	tracks: NativeTrack[] = [];
	activeIndex = 0;
	positionMs = 0;
	state: PlayerSnapshot['state'] = 'idle';
	playWhenReady = false;
	hasAudioFocus = true;
	errorCode: string | null = null;
	volume = 1;
	speed = 1;
	snapshotIntervalMs = 1000;
	hasLockScreenControls = true;
	metadata: unknown = null;
	effects: EffectConfig | null = null;
	outgoingPlayer: OutgoingPlayer | null = null;

	constructor(private readonly emitter: EventEmitter) {}

	getActiveTrack(): NativeTrack | undefined {
		return this.tracks[this.activeIndex];
	}

	getUrls(): string[] {
		return this.tracks.map((track) => track.url);
	}

	emitSnapshot(): void {
		const snapshot: PlayerSnapshot = {
			sourceId: this.getActiveTrack()?.sourceId ?? null,
			state: this.state,
			shouldPlay: this.playWhenReady && this.hasAudioFocus,
			positionMs: this.positionMs,
			durationMs: this.getDurationMs(),
			errorCode: this.errorCode,
		};
		this.emitter.emit('onSnapshot', snapshot);
	}

	updateState(changes: Partial<FakeNativePlayer>): void {
		Object.assign(this, changes);
		this.emitSnapshot();
	}

	/** A URL that contains "corrupt" fails to load. */
	bufferAt(positionMs: number): void {
		this.updateState({ state: 'buffering', positionMs, errorCode: null });
		const isCorrupt = this.getActiveTrack()?.url.includes('corrupt');
		this.updateState(
			isCorrupt
				? { state: 'idle', errorCode: 'ERROR_CODE_DECODING_FAILED' }
				: { state: 'ready' }
		);
	}

	hasNextTrack(): boolean {
		return this.activeIndex + 1 < this.tracks.length;
	}

	skipToNextTrack(): void {
		this.activeIndex += 1;
		this.bufferAt(0);
	}

	/** Plays for `elapsedMs`, or until the active track ends if that is sooner. */
	advanceTime(elapsedMs: number): void {
		if (this.state !== 'ready' || !this.playWhenReady || !this.hasAudioFocus) return;
		this.advanceFade(elapsedMs);
		const positionMs = this.positionMs + elapsedMs * this.speed;
		if (positionMs < this.getDurationMs()) return this.updateState({ positionMs });
		this.outgoingPlayer = null;
		if (this.hasNextTrack()) this.skipToNextTrack();
		else this.updateState({ state: 'ended', positionMs: this.getDurationMs() });
	}

	private advanceFade(elapsedMs: number): void {
		if (!this.outgoingPlayer?.remainingFadeMs) return;
		this.outgoingPlayer.remainingFadeMs -= elapsedMs;
		if (this.outgoingPlayer.remainingFadeMs <= 0) this.outgoingPlayer = null;
	}

	private getDurationMs(): number {
		return (this.getActiveTrack()?.duration ?? 0) * 1000;
	}
}
