import {
	formatCount,
	formatNumber,
	formatRelativeDateTime,
	joinDetails,
} from '@/src/domain/format';
import type { LockerFailure, LockerState, SyncProgress } from '@/src/domain/locker/locker-state';

export const UNOFFICIAL_WARNING =
	"This connection is unofficial. Access may stop without notice if the service changes. Subscription songs aren't included.";

export const FAILURE_MESSAGES: Record<LockerFailure, string> = {
	offline: "You're offline. Connect to a network and try again.",
	unreachable: "Can't reach the server. Check its address and that its certificate is valid.",
	timeout: 'The server took too long to answer.',
	cancelled: 'The request was cancelled.',
	insecureUrl: 'The address must start with https://.',
	rejected: "The server didn't accept this user name and password.",
	serverError: 'The server reported a problem. Try again later.',
	invalidResponse: "This address didn't answer like a Subsonic server.",
	storage: "Couldn't save to this device. Check its free space.",
};

export function formatSyncProgress(progress: SyncProgress): string {
	if (progress.phase === 'listing') {
		return progress.completedCount === 0
			? 'Looking for songs…'
			: `Found ${formatCount(progress.completedCount, 'song')}…`;
	}
	const action = progress.phase === 'indexing' ? 'Adding songs' : 'Getting covers';
	return joinDetails([
		action,
		`${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)}`,
	]);
}

export function formatLastSync(lastSyncAt: number | null): string {
	return lastSyncAt === null
		? 'Not synced yet'
		: `Last synced ${formatRelativeDateTime(lastSyncAt)}`;
}

export function formatLockerSummary({
	status,
	syncProgress,
	syncFailure,
	trackCount,
}: LockerState): string {
	if (status === 'disconnected') return 'Not connected';
	if (status === 'failed') return 'Sign-in failed';
	if (syncProgress) return 'Syncing…';
	if (syncFailure) return syncFailure === 'offline' ? 'Offline' : "Couldn't sync";
	return joinDetails(['Connected', formatCount(trackCount, 'song')]);
}
