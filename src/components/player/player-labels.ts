import { formatCount, formatTotalDuration } from '@/src/domain/format';
import type { SleepTimer } from '@/src/domain/playback/sleep-timer';

export const MS_PER_MINUTE = 60_000;

export function formatSpeed(speed: number): string {
	return `${Number(speed.toFixed(2))}×`;
}

/** Rounds the remaining time up to whole minutes. Returns null without a timer. */
export function formatSleepTimer(timer: SleepTimer | null): string | null {
	if (timer === null) return null;
	if (timer.kind === 'endOfTrack') return 'End of song';
	return formatTotalDuration(Math.ceil(timer.remainingMs / MS_PER_MINUTE) * MS_PER_MINUTE);
}

export function formatCrossfade(crossfadeSec: number): string {
	return crossfadeSec === 0 ? 'Off' : formatCount(crossfadeSec, 'second');
}
