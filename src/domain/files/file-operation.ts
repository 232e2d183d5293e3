import type { FileInfo } from '@/src/domain/storage';

export interface FileClipboard {
	readonly mode: 'copy' | 'move';
	readonly paths: readonly string[];
}

export interface FileFailure {
	readonly name: string;
	readonly reason: string;
}

export interface FileOperationProgress {
	readonly processedCount: number;
	readonly totalCount: number;
	readonly currentName: string;
}

/** The counts are of files; a directory is counted through the files within it. */
export interface FileOperationResult {
	readonly completedCount: number;
	readonly skippedCount: number;
	readonly failures: readonly FileFailure[];
	readonly isCancelled: boolean;
}

export interface FileOperationOptions {
	/** Aborting stops the operation after the current file. */
	readonly signal?: AbortSignal;
	readonly onProgress?: (progress: FileOperationProgress) => void;
}

export interface NameConflict {
	readonly source: FileInfo;
	readonly existing: FileInfo;
	/** The number of conflicts after this one. */
	readonly remainingCount: number;
}

export interface ConflictResolution {
	readonly action: 'replace' | 'skip' | 'cancel';
	readonly isAppliedToAll: boolean;
}

export interface PasteOptions extends FileOperationOptions {
	readonly resolveConflict: (conflict: NameConflict) => Promise<ConflictResolution>;
}

/** Exactly what a confirmed delete removes. */
export interface DeletePlan {
	readonly filePaths: readonly string[];
	/** Children precede their parents. */
	readonly directoryPaths: readonly string[];
	readonly sizeBytes: number;
}

export interface TrackDeletePlan extends DeletePlan {
	readonly cloudTrackCount: number;
}
