import { useState } from 'react';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import type {
	ConflictResolution,
	DeletePlan,
	FileClipboard,
	FileOperationProgress,
	FileOperationResult,
	NameConflict,
	PasteOptions,
} from '@/src/domain/files/file-operation';
import {
	formatOperationResult,
	type FileOperationKind,
} from '@/src/domain/files/operation-messages';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

export type FileOperationState =
	| { readonly phase: 'idle' }
	| {
			readonly phase: 'running';
			readonly kind: FileOperationKind;
			readonly progress: FileOperationProgress | null;
			readonly cancel: () => void;
	  }
	| { readonly phase: 'cancelling' }
	| {
			readonly phase: 'conflict';
			readonly conflict: NameConflict;
			readonly resolve: (resolution: ConflictResolution) => void;
	  }
	| {
			readonly phase: 'report';
			readonly kind: FileOperationKind;
			readonly result: FileOperationResult;
			readonly dismiss: () => void;
	  };

/** Each command resolves once the user has seen its outcome; with null if it failed as a whole. */
export interface FileOperationControls {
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
	const [state, setState] = useState<FileOperationState>({ phase: 'idle' });

	function startOperation(kind: FileOperationKind): PasteOptions {
		const controller = new AbortController();
		function cancel(): void {
			controller.abort();
			setState({ phase: 'cancelling' });
		}
		function showProgress(progress: FileOperationProgress | null): void {
			setState({ phase: 'running', kind, progress, cancel });
		}

		showProgress(null);
		return {
			signal: controller.signal,
			onProgress: showProgress,
			async resolveConflict(conflict) {
				const resolution = await new Promise<ConflictResolution>((resolve) =>
					setState({ phase: 'conflict', conflict, resolve })
				);
				showProgress(null);
				return resolution;
			},
		};
	}

	async function runOperation(
		kind: FileOperationKind,
		operation: (options: PasteOptions) => Promise<FileOperationResult>
	): Promise<FileOperationResult | null> {
		try {
			const result = await operation(startOperation(kind));
			if (result.failures.length > 0) {
				await new Promise<void>((dismiss) =>
					setState({ phase: 'report', kind, result, dismiss })
				);
			} else {
				showToast(formatOperationResult(kind, result));
			}
			return result;
		} catch (error) {
			showToast(`Couldn't ${kind}. ${getFailureReason(error)}`);
			return null;
		} finally {
			setState({ phase: 'idle' });
		}
	}

	return {
		state,
		pasteFiles: (clipboard, path) =>
			runOperation(clipboard.mode, (options) => files.pasteFiles(clipboard, path, options)),
		deleteFiles: (plan) =>
			runOperation('delete', (options) => files.deleteFiles(plan, options)),
	};
}
