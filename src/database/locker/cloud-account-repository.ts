import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import { DISCONNECTED_ACCOUNT, type CloudAccount } from '@/src/domain/locker/locker-state';

export async function getCloudAccount(sql: SqlReader): Promise<CloudAccount> {
	const account = await sql.getRow<CloudAccount>(
		'SELECT status, last_sync_at AS lastSyncAt, track_count AS trackCount FROM cloud_account'
	);
	return account ?? DISCONNECTED_ACCOUNT;
}

export async function updateCloudAccount(
	transaction: SqlTransaction,
	{ status, lastSyncAt, trackCount }: CloudAccount
): Promise<void> {
	await transaction.runStatement(
		'UPDATE cloud_account SET status = ?, last_sync_at = ?, track_count = ?',
		[status, lastSyncAt, trackCount]
	);
}
