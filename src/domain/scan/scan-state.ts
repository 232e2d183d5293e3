export interface FileProblem {
	readonly path: string;
	readonly reason: 'empty' | 'damaged' | 'unreadable';
}

export type ScanOutcome = 'completed' | 'cancelled' | 'accessDenied' | 'diskFull' | 'failed';

export interface ScanResult {
	readonly outcome: ScanOutcome;
	readonly addedCount: number;
	readonly updatedCount: number;
	readonly movedCount: number;
	readonly removedCount: number;
	readonly problems: readonly FileProblem[];
}

/** The counts cover new and changed files only. */
export interface ScanProgress {
	readonly totalFileCount: number;
	readonly readFileCount: number;
	readonly committedFileCount: number;
	readonly currentPath: string | null;
}

export interface ScanState {
	/** Null when no scan is running. */
	readonly progress: ScanProgress | null;
	readonly lastResult: ScanResult | null;
}
