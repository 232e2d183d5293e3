import { Mutex } from 'async-mutex';

import { updateCurrentSource } from './current-track';
import { applyEngineOptions } from './engine-options';
import { updateNextSource } from './next-source';
import { hasUnsavedProgress, type PlaybackPersistence } from './playback-persistence';
import type { PlaybackSession } from './playback-session';

export interface OperationRunner {
	/** Runs `operation` after all earlier ones, then updates the engine and saves the changes. */
	readonly runOperation: <Result>(operation: () => Promise<Result> | Result) => Promise<Result>;
	/** Makes the engine follow the settings, after all earlier operations. */
	readonly updateEngine: () => Promise<void>;
	/** Drops `update` while an operation runs, because that operation may change the position. */
	readonly runProgressUpdate: (update: () => Promise<void>) => Promise<void>;
}

/** Saves run outside the mutex, so that a long scan transaction never delays the next command. */
export function createOperationRunner(
	session: PlaybackSession,
	persistence: PlaybackPersistence
): OperationRunner {
	const mutex = new Mutex();

	async function runOperation<Result>(
		operation: () => Promise<Result> | Result
	): Promise<Result> {
		const result = await mutex.runExclusive(async () => {
			const operationResult = await operation();
			await updateEngine(session);
			return operationResult;
		});
		await persistence.saveChanges();
		return result;
	}

	return {
		runOperation,
		updateEngine: () => mutex.runExclusive(() => updateEngine(session)),
		async runProgressUpdate(update) {
			if (mutex.isLocked()) return;
			await mutex.runExclusive(update);
			if (hasUnsavedProgress(session)) await persistence.saveChanges();
		},
	};
}

async function updateEngine(session: PlaybackSession): Promise<void> {
	if (!session.current) return;
	await applyEngineOptions(session);
	await updateCurrentSource(session);
	await updateNextSource(session);
}
