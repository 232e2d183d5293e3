import { hasStaleGroups, recomputeStaleGroups } from '@/src/database/catalog/group-refresh';
import type { SqlClient } from '@/src/database/sql-client';
import type { GroupKind } from '@/src/domain/catalog/group';
import { logError } from '@/src/domain/log-error';

/**
 * Call before reading the summaries of `kinds`. Browsing must work on a full disk, so a failed
 * write is logged, and the previous summaries are read until a later call succeeds.
 */
export async function refreshGroups(sql: SqlClient, ...kinds: GroupKind[]): Promise<void> {
	for (const kind of kinds) {
		if (!(await hasStaleGroups(sql, kind))) continue;
		try {
			await sql.runTransaction((transaction) => recomputeStaleGroups(transaction, kind));
		} catch (error) {
			logError(`Failed to recompute group summaries of kind ${kind}`, error);
		}
	}
}
