import { useState } from 'react';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import type {
	ConflictResolution,
	DeletePlan,
	FileClipboard,
	FileOperationResult,
	NameConflict,
} from '@/src/domain/files/file-operation';
import {
	formatOperationResult,
	type FileOperationKind,
} from '@/src/domain/files/operation-messages';
import { usePrompt, type Prompt } from '@/src/hooks/use-prompt';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

import { useFileBatch, type BatchOperation, type RunningBatch } from './use-file-batch';

export interface FileOperationState {
	readonly kind: FileOperationKind;
	readonly runningBatch: RunningBatch | null;
	readonly conflictPrompt: Prompt<NameConflict, ConflictResolution> | null;
	readonly reportPrompt: Prompt<FileOperationResult> | null;
}

/** Each command resolves once the user has seen its outcome; with null if it failed as a whole. */
interface FileOperationControls {
	/** Pass to `FileOperationDialog`. */
	readonly state: FileOperationState;
	readonly pasteFiles: (
		clipboard: FileClipboard,
		directoryPath: string
	) => Promise<FileOperationResult | null>;
	readonly deleteFiles: (plan: DeletePlan) => Promise<FileOperationResult | null>;
}

export function useFileOperation(): FileOperationControls {
	const { files } = useServices();
	const { showToast } = useToast();
	const [latestKind, setLatestKind] = useState<FileOperationKind>('copy');
	const { runningBatch, runBatch } = useFileBatch<FileOperationResult>();
	const [conflictPrompt, resolveConflict] = usePrompt<NameConflict, ConflictResolution>();
	const [reportPrompt, showReport] = usePrompt<FileOperationResult>();

	async function runOperation(
		kind: FileOperationKind,
		operation: BatchOperation<FileOperationResult>
	): Promise<FileOperationResult | null> {
		setLatestKind(kind);
		try {
			const result = await runBatch(operation);
			if (result.failures.length > 0) await showReport(result);
			else showToast(formatOperationResult(kind, result));
			return result;
		} catch (error) {
			showToast(`Couldn't ${kind}. ${getFailureReason(error)}`);
			return null;
		}
	}

	return {
		state: { kind: latestKind, runningBatch, conflictPrompt, reportPrompt },
		pasteFiles: (clipboard, path) =>
			runOperation(clipboard.mode, (options) =>
				files.pasteFiles(clipboard, path, { ...options, resolveConflict })
			),
		deleteFiles: (plan) =>
			runOperation('delete', (options) => files.deleteFiles(plan, options)),
	};
}
