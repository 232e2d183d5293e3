import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type {
	FileOperationOptions,
	FileOperationProgress,
} from '@/src/domain/files/file-operation';
import { FILE_BATCH_MUTATION_KEY } from '@/src/hooks/query-client';

export interface RunningBatch {
	/** A store, so that each file renders the progress dialog and not the screen behind it. */
	readonly progressStore: StoreApi<FileOperationProgress | null>;
	readonly isCancelling: boolean;
	readonly cancelBatch: () => void;
}

export type BatchOperation<Result> = (options: FileOperationOptions) => Promise<Result>;

interface FileBatchControls<Result> {
	/** Pass to `BatchProgressDialog`. */
	readonly runningBatch: RunningBatch | null;
	readonly runBatch: (operation: BatchOperation<Result>) => Promise<Result>;
}

/** Runs an operation on many files with progress and cancellation. Lists refetch when it ends. */
export function useFileBatch<Result>(): FileBatchControls<Result> {
	const [runningBatch, setRunningBatch] = useState<RunningBatch | null>(null);

	function startBatch(operation: BatchOperation<Result>): Promise<Result> {
		const controller = new AbortController();
		const batch: RunningBatch = {
			progressStore: createStore<FileOperationProgress | null>(() => null),
			isCancelling: false,
			cancelBatch() {
				controller.abort();
				setRunningBatch((current) => current && { ...current, isCancelling: true });
			},
		};
		setRunningBatch(batch);
		return operation({ signal: controller.signal, onProgress: batch.progressStore.setState });
	}

	const { mutateAsync: runBatch } = useMutation({
		mutationKey: FILE_BATCH_MUTATION_KEY,
		mutationFn: startBatch,
		onSettled: () => setRunningBatch(null),
	});

	return { runningBatch, runBatch };
}
