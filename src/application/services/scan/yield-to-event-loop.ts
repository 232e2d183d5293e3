import type { SqlReader } from '@/src/database/sql-client';

/**
 * Lets touches and rendering run between the slices of a long loop. A query resolves from a native
 * thread, so unlike `setTimeout` it also completes while the app is in the background.
 */
export async function yieldToEventLoop(sql: SqlReader): Promise<void> {
	await sql.getRows('SELECT 1');
}
