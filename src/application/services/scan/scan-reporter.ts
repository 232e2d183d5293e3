import type { ChangeNotifier } from '@/src/application/change-notifier';
import {
	createThrottledPublisher,
	type ThrottledPublisher,
} from '@/src/application/throttled-publisher';
import type {
	FileProblem,
	ScanOutcome,
	ScanProgress,
	ScanResult,
} from '@/src/domain/scan/scan-state';

const PROGRESS_INTERVAL_MS = 150;

type CountName = 'addedCount' | 'updatedCount' | 'movedCount' | 'removedCount';

export const INITIAL_PROGRESS: ScanProgress = {
	totalFileCount: 0,
	readFileCount: 0,
	committedFileCount: 0,
	currentPath: null,
};

/** Accumulates the totals of one scan, and limits how often they are published. */
export interface ScanReporter extends Omit<ThrottledPublisher, 'resetInterval'> {
	reportPendingFiles(fileCount: number): void;
	reportFileRead(path: string, problem: FileProblem['reason'] | null): void;
	reportBatchCommitted(): void;
	addToCount(countName: CountName, amount: number): void;
	getResult(outcome: ScanOutcome): ScanResult;
}

export function createScanReporter(
	changes: ChangeNotifier,
	onProgress: (progress: ScanProgress) => void
): ScanReporter {
	const progress = { ...INITIAL_PROGRESS };
	const counts = { addedCount: 0, updatedCount: 0, movedCount: 0, removedCount: 0 };
	const problemsByPath = new Map<string, FileProblem>();
	const { resetInterval, ...publisher } = createThrottledPublisher(changes);
	let progressEmittedAt = 0;

	function emitProgress(): void {
		progressEmittedAt = Date.now();
		onProgress({ ...progress });
	}

	return {
		...publisher,
		reportPendingFiles(fileCount) {
			progress.totalFileCount = progress.readFileCount + fileCount;
			// The first batch is published at once, so the Library shows it when it opens.
			resetInterval();
			emitProgress();
		},
		reportFileRead(path, reason) {
			if (reason) problemsByPath.set(path, { path, reason });
			progress.readFileCount += 1;
			progress.currentPath = path;
			if (Date.now() - progressEmittedAt >= PROGRESS_INTERVAL_MS) emitProgress();
		},
		reportBatchCommitted() {
			progress.committedFileCount = progress.readFileCount;
			emitProgress();
		},
		addToCount(countName, amount) {
			counts[countName] += amount;
		},
		getResult: (outcome) => ({
			...counts,
			// A moved file is first counted as added, possibly by an earlier, interrupted scan.
			addedCount: Math.max(counts.addedCount - counts.movedCount, 0),
			outcome,
			problems: [...problemsByPath.values()],
		}),
	};
}
