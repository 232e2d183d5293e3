import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '@/src/application/service-context';
import type { AccessService } from '@/src/application/services/access/access-service';
import type { FileJournal } from '@/src/application/services/files/file-journal';
import type { LibraryService } from '@/src/application/services/libraries/library-service';
import { hasAnyDirectory } from '@/src/domain/libraries/library';
import { logError } from '@/src/domain/log-error';
import { isDiskFullError } from '@/src/domain/scan/disk-full-error';
import type { ScanOutcome, ScanResult, ScanState } from '@/src/domain/scan/scan-state';

import { runScanPass } from './run-scan-pass';
import type { PassDependencies } from './scan-dependencies';
import type { PassKind } from './scan-pass';
import { createScanReporter, INITIAL_PROGRESS, type ScanReporter } from './scan-reporter';

export interface ScanService {
	readonly store: StoreApi<ScanState>;
	/**
	 * Scans the directories of all libraries. Never rejects; a failure is the result's `outcome`. A
	 * call during a scan adds one more pass to that scan and shares its result.
	 */
	scanLibrary(): Promise<ScanResult>;
	/** Keeps the tracks read so far and removes none. The next scan resumes with the rest. */
	cancelScan(): void;
	/**
	 * Refreshes the permission status and, once any library has a directory, starts a scan. After the
	 * first complete scan of the process, it looks only for changed audio files, not for new images.
	 */
	rescanInBackground(): void;
}

type ScanDependencies = PassDependencies &
	Pick<ServiceContext, 'changes'> & {
		readonly access: AccessService;
		readonly libraries: LibraryService;
		readonly fileJournal: Pick<FileJournal, 'recoverOperations'>;
	};

class ReadAccessError extends Error {}

export function createScanService(dependencies: ScanDependencies): ScanService {
	const { access, changes, fileJournal, libraries } = dependencies;
	const store = createStore<ScanState>(() => ({ progress: null, lastResult: null }));
	let runningScan: Promise<ScanResult> | null = null;
	let isPassRequested = false;
	let isManualPassDue = false;
	let hasCompletedLastPass = false;
	let isCancelled = false;

	async function requireReadAccess(): Promise<void> {
		const readStatus = await access.refreshReadStatus();
		if (readStatus !== 'granted') throw new ReadAccessError(`readStatus is ${readStatus}`);
	}

	async function runPass(reporter: ScanReporter, kind: PassKind): Promise<ScanOutcome> {
		try {
			await fileJournal.recoverOperations();
			const outcome = await runScanPass({
				...dependencies,
				reporter,
				kind,
				requireReadAccess,
				isCancelled: () => isCancelled,
			});
			await libraries.reloadLibraries();
			return outcome;
		} catch (error) {
			if (error instanceof ReadAccessError) return 'accessDenied';
			logError('Scan failed', error);
			return isDiskFullError(error) ? 'diskFull' : 'failed';
		} finally {
			await reporter.publishPendingTopics();
		}
	}

	function getNextPassKind(): PassKind {
		if (isManualPassDue) return 'manual';
		return hasCompletedLastPass ? 'incremental' : 'initial';
	}

	async function runRequestedPasses(): Promise<ScanResult> {
		const reporter = createScanReporter(changes, (progress) => store.setState({ progress }));
		let outcome: ScanOutcome;
		do {
			const kind = getNextPassKind();
			isManualPassDue = false;
			isPassRequested = false;
			isCancelled = false;
			outcome = await runPass(reporter, kind);
			hasCompletedLastPass = outcome === 'completed';
		} while (isPassRequested);

		const lastResult = reporter.getResult(outcome);
		runningScan = null;
		store.setState({ progress: null, lastResult });
		return lastResult;
	}

	function requestPass(): Promise<ScanResult> {
		if (runningScan) {
			isPassRequested = true;
			return runningScan;
		}
		runningScan = runRequestedPasses();
		store.setState({ progress: INITIAL_PROGRESS });
		return runningScan;
	}

	return {
		store,
		scanLibrary() {
			isManualPassDue = true;
			return requestPass();
		},
		cancelScan() {
			isPassRequested = false;
			isCancelled = true;
		},
		rescanInBackground() {
			const hasDirectories = hasAnyDirectory(libraries.store.getState().libraries);
			const pendingWork = hasDirectories ? requestPass() : access.refreshReadStatus();
			pendingWork.catch((error: unknown) => logError('Background rescan failed', error));
		},
	};
}
