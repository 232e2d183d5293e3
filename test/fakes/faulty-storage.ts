import type { FileStorage } from '@/src/application/ports/file-storage';
import { StorageError } from '@/src/domain/storage';

/**
 * - `diskFull`: the call and every later write fail.
 * - `grantRevoked`: the call and every later call fail.
 * - `exitBefore`, `exitAfter`: the process exits before or after the call takes effect.
 *
 * A write that is interrupted leaves the first half of the file.
 */
export const FAULT_KINDS = ['diskFull', 'grantRevoked', 'exitBefore', 'exitAfter'] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

export interface FaultyStorage {
	readonly storage: FileStorage;
	/** Schedules a fault at the zero-based `callIndex`, counted from now. */
	injectFault(kind: FaultKind, callIndex: number): void;
	hasFaulted(): boolean;
	/** Resolves when `operation` settles or the simulated process exits. */
	runUntilExit(operation: Promise<unknown>): Promise<void>;
}

export function createFaultyStorage(delegate: FileStorage): FaultyStorage {
	let faultKind: FaultKind | null = null;
	let remainingCallCount = 0;
	let hasFaulted = false;
	let notifyExit = (): void => {};
	const exitPromise = new Promise<void>((resolve) => (notifyExit = resolve));

	/** Never settles, so no `catch` or `finally` block of the caller runs. */
	function exitProcess(): Promise<never> {
		notifyExit();
		return new Promise(() => {});
	}

	async function interceptCall<Result>(
		path: string,
		call: () => Promise<Result>,
		getWrittenBytes?: () => Promise<Uint8Array>
	): Promise<Result> {
		if (faultKind === null || remainingCallCount-- > 0) return call();
		if (hasFaulted && faultKind === 'diskFull' && !getWrittenBytes) return call();
		if (!hasFaulted) await applyPartialEffect(path, call, getWrittenBytes);
		hasFaulted = true;
		if (faultKind === 'exitBefore' || faultKind === 'exitAfter') return exitProcess();
		throw new StorageError(faultKind === 'grantRevoked' ? 'accessDenied' : faultKind, path);
	}

	async function applyPartialEffect(
		path: string,
		call: () => Promise<unknown>,
		getWrittenBytes?: () => Promise<Uint8Array>
	): Promise<void> {
		if (faultKind === 'exitAfter') {
			await Promise.allSettled([call()]);
		} else if (getWrittenBytes) {
			const bytes = await getWrittenBytes();
			await delegate.writeFile(path, bytes.subarray(0, Math.floor(bytes.length / 2)));
		}
	}

	const storage: FileStorage = {
		getFileUri: (path) => delegate.getFileUri(path),
		getVolumes: () => interceptCall('', () => delegate.getVolumes()),
		listMediaFiles: () => interceptCall('', () => delegate.listMediaFiles()),
		updateMediaIndex: (paths) => interceptCall('', () => delegate.updateMediaIndex(paths)),
		listDirectory: (path) => interceptCall(path, () => delegate.listDirectory(path)),
		getFileInfo: (path) => interceptCall(path, () => delegate.getFileInfo(path)),
		openFile: (path) => interceptCall(path, () => delegate.openFile(path)),
		readFile: (path) => interceptCall(path, () => delegate.readFile(path)),
		createDirectory: (path) => interceptCall(path, () => delegate.createDirectory(path)),
		deleteEntry: (path) => interceptCall(path, () => delegate.deleteEntry(path)),
		renameEntry: (path, name) => interceptCall(path, () => delegate.renameEntry(path, name)),
		writeFile: (path, bytes) =>
			interceptCall(
				path,
				() => delegate.writeFile(path, bytes),
				async () => bytes
			),
		copyFile: (sourcePath, path) =>
			interceptCall(
				path,
				() => delegate.copyFile(sourcePath, path),
				() => delegate.readFile(sourcePath)
			),
	};

	return {
		storage,
		injectFault(kind, callIndex) {
			faultKind = kind;
			remainingCallCount = callIndex;
			hasFaulted = false;
		},
		hasFaulted: () => hasFaulted,
		async runUntilExit(operation) {
			await Promise.race([Promise.allSettled([operation]), exitPromise]);
		},
	};
}
