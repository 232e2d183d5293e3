import type { SqlReader } from '@/src/database/sql-client';
import { CancellationError } from '@/src/domain/cancellation-error';
import type { YieldControl } from '@/src/domain/yielding-loops';

/**
 * Lets touches and rendering run between the batches of a long loop. A query resolves from a native
 * thread, so unlike `setTimeout` it also completes while the app is in the background.
 */
export function createYieldControl(sql: SqlReader, signal?: AbortSignal): YieldControl {
	return async () => {
		await sql.getRows('SELECT 1');
		if (signal?.aborted) throw new CancellationError('signal is aborted');
	};
}
