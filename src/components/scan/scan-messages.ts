import { formatCount, formatNumber, joinDetails } from '@/src/domain/format';
import type { ScanOutcome, ScanProgress, ScanResult } from '@/src/domain/scan/scan-state';

export const INCOMPLETE_SCAN_MESSAGES: Record<Exclude<ScanOutcome, 'completed'>, string> = {
	cancelled: 'The songs found so far are in your library. The next scan carries on from here.',
	accessDenied: "Spindle doesn't have access to your music files.",
	diskFull: "This device's storage is full. Free up some space, then scan again.",
	failed: "Your storage couldn't be read. Your ratings and playlists are safe.",
};

export function formatScanProgress({ readFileCount, totalFileCount }: ScanProgress): string {
	if (totalFileCount === 0) return 'Looking for songs…';
	return `${formatNumber(readFileCount)} of ${formatCount(totalFileCount, 'song')}`;
}

/** Returns undefined while the total is unknown. */
export function getProgressFraction({
	readFileCount,
	totalFileCount,
}: ScanProgress): number | undefined {
	return totalFileCount > 0 ? readFileCount / totalFileCount : undefined;
}

export function formatScanResult(result: ScanResult): string {
	if (result.outcome !== 'completed') return INCOMPLETE_SCAN_MESSAGES[result.outcome];

	const countsByVerb = {
		added: result.addedCount,
		updated: result.updatedCount,
		moved: result.movedCount,
		removed: result.removedCount,
	};
	const changes = Object.entries(countsByVerb).map(
		([verb, count]) => count > 0 && `${formatCount(count, 'song')} ${verb}`
	);
	return joinDetails(changes) || 'Everything is up to date';
}
