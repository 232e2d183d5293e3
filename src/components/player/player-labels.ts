import { millisecondsInMinute } from 'date-fns/constants';

import { formatCount, formatTotalDuration } from '@/src/domain/format';
import type { SleepTimer } from '@/src/domain/playback/sleep-timer';

export function formatSpeed(speed: number): string {
	return `${Number(speed.toFixed(2))}×`;
}

/** Rounds the remaining time up to whole minutes. Returns null without a timer. */
export function formatSleepTimer(timer: SleepTimer | null): string | null {
	if (timer === null) return null;
	if (timer.kind === 'endOfTrack') return 'End of song';
	const minuteCount = Math.ceil(timer.remainingMs / millisecondsInMinute);
	return formatTotalDuration(minuteCount * millisecondsInMinute);
}

export function describeSleepTimer(timer: SleepTimer | null): string {
	if (timer === null) return 'Off';
	return timer.kind === 'endOfTrack'
		? 'Pauses after this song'
		: `Pauses in ${formatSleepTimer(timer)}`;
}

export function formatCrossfade(crossfadeSec: number): string {
	return crossfadeSec === 0 ? 'Off' : formatCount(crossfadeSec, 'second');
}
