import type { ChangeNotifier } from '@/src/application/change-notifier';
import { createThrottledPublisher } from '@/src/application/throttled-publisher';
import { toFileFailure } from '@/src/domain/files/failure-reason';
import type {
	FileFailure,
	FileOperationOptions,
	FileOperationResult,
} from '@/src/domain/files/file-operation';
import { getFileName } from '@/src/domain/path';

import { FILE_CHANGE_TOPICS } from './file-journal';

export interface FileTask {
	readonly path: string;
	readonly run: () => Promise<void>;
}

/** Runs `tasks` in order, publishes their changes and collects their failures. */
export async function runFileBatch(
	changes: ChangeNotifier,
	tasks: readonly FileTask[],
	{ signal, onProgress }: FileOperationOptions = {}
): Promise<FileOperationResult> {
	const { reportChange, publishPendingTopics } = createThrottledPublisher(changes);
	const failures: FileFailure[] = [];
	let processedCount = 0;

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
		await reportChange(...FILE_CHANGE_TOPICS);
	}
	await publishPendingTopics();

	return {
		completedCount: processedCount - failures.length,
		skippedCount: 0,
		failures,
		isCancelled: processedCount < tasks.length,
	};
}
