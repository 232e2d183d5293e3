import { hasStaleGroups, recomputeStaleGroups } from '@/src/database/catalog/group-refresh';
import type { SqlClient } from '@/src/database/sql-client';
import { GROUP_KIND_BY_LIST, type GroupKind } from '@/src/domain/catalog/group';
import { logError } from '@/src/domain/log-error';

/**
 * Call before reading the summaries of `kinds`. Browsing must work on a full disk, so a failed
 * write is logged, and the previous summaries are read until a later call succeeds.
 */
export async function refreshGroups(sql: SqlClient, ...kinds: GroupKind[]): Promise<void> {
	for (const kind of kinds) {
		try {
			// One transaction, or a bulk write could mark groups faster than they are recomputed.
			if (await hasStaleGroups(sql, kind)) {
				await sql.runTransaction((transaction) => recomputeStaleGroups(transaction, kind));
			}
		} catch (error) {
			logError(`Failed to recompute group summaries of kind ${kind}`, error);
		}
	}
}

/** Call after a bulk write, so that the first visit to a tab has nothing to recompute. */
export function refreshAllGroups(sql: SqlClient): Promise<void> {
	return refreshGroups(sql, ...Object.values(GROUP_KIND_BY_LIST));
}
