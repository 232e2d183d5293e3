export interface AudioMetadata {
	readonly title: string;
	readonly artist: string;
	readonly album: string;
	/** A stored thumbnail, never an authenticated URL: other apps can read this value. */
	readonly artUri: string | null;
}

export interface AudioSource {
	/** Unique for each load, also of the same track. Events carry it so stale ones are ignored. */
	readonly sourceId: string;
	readonly uri: string;
	/** Lowercase file extension. */
	readonly format: string;
	readonly durationMs: number;
	/** Linear gain from 0 to 1, applied whenever this source is the current one. */
	readonly volume: number;
	readonly metadata: AudioMetadata;
}

export type RemoteCommand = 'play' | 'pause' | 'next' | 'previous' | 'stop';

export type AudioEngineEvent =
	/** Emitted while playing, also with the screen off. `durationMs` is 0 until known. */
	| {
			readonly type: 'progress';
			readonly sourceId: string;
			readonly positionMs: number;
			readonly durationMs: number;
	  }
	/** Includes changes that the engine makes itself, such as a pause on audio focus loss. */
	| { readonly type: 'statusChanged'; readonly status: 'loading' | 'playing' | 'paused' }
	/** The next source, `sourceId`, became current through a gapless transition or a crossfade. */
	| { readonly type: 'advanced'; readonly sourceId: string }
	/** The current source reached its end with no next source set. */
	| { readonly type: 'ended'; readonly sourceId: string }
	| { readonly type: 'failed'; readonly sourceId: string; readonly message: string }
	/** A notification, lock screen or headset control. The engine does not act on it. */
	| { readonly type: 'remoteCommand'; readonly command: RemoteCommand }
	| { readonly type: 'remoteSeek'; readonly positionMs: number };

/**
 * Rejects `play`, or `loadSource` with `shouldPlay`, when the player is not running and Android
 * refuses to start it from the background. The sources are kept: call `play` in the foreground.
 */
export class BackgroundStartError extends Error {
	constructor() {
		super('The audio engine cannot start while the app is in the background');
		this.name = 'BackgroundStartError';
	}
}

/** A player that holds the current source and at most one more. Commands run in call order. */
export interface AudioEngine {
	/** Replaces both sources and cancels a crossfade. An unplayable source emits `failed`. */
	loadSource(
		source: AudioSource,
		options: { readonly positionMs: number; readonly shouldPlay: boolean }
	): Promise<void>;
	/** Preloads the source that follows the current one without a gap; null removes it. */
	setNextSource(source: AudioSource | null): Promise<void>;
	/** Changes the metadata and volume of the current source without interrupting it. */
	updateCurrentSource(update: Pick<AudioSource, 'metadata' | 'volume'>): Promise<void>;
	/** Also resumes a paused crossfade. */
	play(): Promise<void>;
	/** Also pauses a running crossfade. */
	pause(): Promise<void>;
	/** Removes both sources and the notification. */
	stop(): Promise<void>;
	/** Cancels a crossfade. */
	seekTo(positionMs: number): Promise<void>;
	/** Keeps the pitch. */
	setSpeed(speed: number): Promise<void>;
	setProgressInterval(intervalMs: number): Promise<void>;
	setLockScreenControlsEnabled(isEnabled: boolean): Promise<void>;
	/** Starts a muted second player on the current source, a few seconds before the fade. */
	prepareCrossfade(): Promise<void>;
	/**
	 * Advances to the next source now, overlapping the two for `durationMs` of wall-clock time.
	 * When the second player is not ready, the transition stays gapless instead.
	 */
	startCrossfade(durationMs: number): Promise<void>;
	/** Discards a prepared or running crossfade and restores the current source's volume. */
	cancelCrossfade(): Promise<void>;
	/** Returns a function that removes the listener. */
	subscribe(listener: (event: AudioEngineEvent) => void): () => void;
}
