import type { ChangeNotifier } from '@/src/application/change-notifier';
import { toFileFailure } from '@/src/domain/files/failure-reason';
import type {
	FileFailure,
	FileOperationOptions,
	FileOperationResult,
} from '@/src/domain/files/file-operation';
import { getFileName } from '@/src/domain/path';

import { FILE_CHANGE_TOPICS } from './file-journal';

/** Keeps the queue current during a long batch without refetching every list for each file. */
const PUBLISH_INTERVAL_MS = 2000;

export interface FileTask {
	readonly path: string;
	readonly run: () => Promise<void>;
}

/** Runs `tasks` in order and collects their failures. The caller publishes the final change. */
export async function runFileBatch(
	changes: ChangeNotifier,
	tasks: readonly FileTask[],
	{ signal, onProgress }: FileOperationOptions = {}
): Promise<FileOperationResult> {
	const failures: FileFailure[] = [];
	let processedCount = 0;
	let publishedAt = Date.now();

	for (const task of tasks) {
		if (signal?.aborted) break;
		onProgress?.({
			processedCount,
			totalCount: tasks.length,
			currentName: getFileName(task.path),
		});
		try {
			await task.run();
		} catch (error) {
			failures.push(toFileFailure(task.path, error));
		}
		processedCount += 1;
		if (Date.now() - publishedAt >= PUBLISH_INTERVAL_MS) {
			await changes.publish(...FILE_CHANGE_TOPICS);
			publishedAt = Date.now();
		}
	}

	return {
		completedCount: processedCount - failures.length,
		skippedCount: 0,
		failures,
		isCancelled: processedCount < tasks.length,
	};
}
