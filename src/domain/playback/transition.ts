/** Wall-clock time that the second player gets to load and synchronize. */
const CROSSFADE_PREPARATION_MS = 3000;
const MAX_PREPARATION_DELAY_MS = 500;

/** `gap` preloads nothing: the next track is opened after the current one has ended. */
export type Transition = 'crossfade' | 'gapless' | 'gap';

export type CrossfadePhase = 'idle' | 'prepared' | 'started';

interface TransitionOptions {
	readonly crossfadeMs: number;
	readonly isGaplessEnabled: boolean;
	readonly currentDurationMs: number;
	readonly nextDurationMs: number;
}

interface CrossfadeTiming {
	readonly positionMs: number;
	readonly durationMs: number;
	readonly crossfadeMs: number;
	/** The position until which the previous track occupies the second player. */
	readonly fadeInEndMs: number;
	readonly speed: number;
}

/** A crossfade requires both tracks to last at least twice `crossfadeMs`. */
export function planTransition(options: TransitionOptions): Transition {
	const { crossfadeMs, isGaplessEnabled, currentDurationMs, nextDurationMs } = options;
	if (crossfadeMs > 0 && Math.min(currentDurationMs, nextDurationMs) >= 2 * crossfadeMs) {
		return 'crossfade';
	}
	return isGaplessEnabled ? 'gapless' : 'gap';
}

/**
 * Returns the phase that a planned crossfade has at `positionMs`. After a seek into the final
 * `crossfadeMs` it stays idle, so the user hears the end of the track.
 */
export function getCrossfadePhase(phase: CrossfadePhase, timing: CrossfadeTiming): CrossfadePhase {
	const { positionMs, durationMs, crossfadeMs, fadeInEndMs, speed } = timing;
	const startMs = durationMs - crossfadeMs;
	if (phase === 'prepared' && positionMs >= startMs && positionMs < durationMs) return 'started';

	const preparationStartMs = Math.max(startMs - CROSSFADE_PREPARATION_MS * speed, fadeInEndMs);
	const isPreparationDue =
		positionMs >= preparationStartMs && positionMs <= startMs + MAX_PREPARATION_DELAY_MS;
	return phase === 'idle' && isPreparationDue ? 'prepared' : phase;
}
