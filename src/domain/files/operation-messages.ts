import { formatCount, formatFileSize, formatNumber, joinDetails } from '@/src/domain/format';
import { getFileName } from '@/src/domain/path';

import type { DeletePlan, FileOperationResult, TrackDeletePlan } from './file-operation';

const MAX_LISTED_NAME_COUNT = 3;

export type FileOperationKind = 'copy' | 'move' | 'delete';

export interface DeleteConfirmation {
	readonly title: string;
	readonly message: string;
}

export const OPERATION_VERBS = {
	copy: { progressive: 'Copying', past: 'Copied' },
	move: { progressive: 'Moving', past: 'Moved' },
	delete: { progressive: 'Deleting', past: 'Deleted' },
} as const;

/** Returns a summary such as "Moved 12 files · 2 skipped". */
export function formatOperationResult(
	kind: FileOperationKind,
	result: FileOperationResult
): string {
	const { completedCount, skippedCount, failures, isCancelled } = result;
	const { past } = OPERATION_VERBS[kind];
	const hasOnlyDirectories =
		completedCount + skippedCount + failures.length === 0 && !isCancelled;
	if (hasOnlyDirectories) return past;

	return joinDetails([
		isCancelled && 'Cancelled',
		completedCount > 0
			? `${past} ${formatCount(completedCount, 'file')}`
			: `No files ${past.toLowerCase()}`,
		skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
	]);
}

export function formatEntryDelete(paths: readonly string[], plan: DeletePlan): DeleteConfirmation {
	const contents = plan.filePaths.length > 0 ? formatContents(plan) : 'empty';
	return {
		title: `Delete ${formatCount(paths.length, 'item')}?`,
		message: `${formatNames(paths)} (${contents}) will be deleted from this device. This can't be undone.`,
	};
}

export function formatTrackDelete(plan: TrackDeletePlan): DeleteConfirmation {
	const { filePaths, sizeBytes, cloudTrackCount } = plan;
	const cloudNote =
		cloudTrackCount > 0
			? ` ${formatCount(cloudTrackCount, 'song')} in your online locker will stay.`
			: '';
	if (filePaths.length === 0) {
		return {
			title: 'No files to delete',
			message: `Nothing here is stored on this device.${cloudNote}`,
		};
	}
	return {
		title: `Delete ${formatCount(filePaths.length, 'file')}?`,
		message: `${formatNames(filePaths)} (${formatFileSize(sizeBytes)}) will be deleted from this device and from every playlist. This can't be undone.${cloudNote}`,
	};
}

function formatContents({ filePaths, directoryPaths, sizeBytes }: DeletePlan): string {
	const size = formatFileSize(sizeBytes);
	return directoryPaths.length > 0 ? `${formatCount(filePaths.length, 'file')}, ${size}` : size;
}

function formatNames(paths: readonly string[]): string {
	const names = paths.slice(0, MAX_LISTED_NAME_COUNT).map((path) => `“${getFileName(path)}”`);
	if (paths.length > names.length)
		names.push(`${formatNumber(paths.length - names.length)} more`);
	const lastName = names.pop() ?? '';
	return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}
