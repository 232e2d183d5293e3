import { Mutex } from 'async-mutex';

import { logError } from '@/src/domain/log-error';

type StartupStep = () => Promise<void>;

export interface StartupService {
	/**
	 * Makes the services ready. The screens and the widget may both call it: each step runs once,
	 * and a call after a failure resumes at the step that failed.
	 */
	start(): Promise<void>;
}

export function createStartupService(steps: readonly StartupStep[]): StartupService {
	const mutex = new Mutex();
	let completedStepCount = 0;

	return {
		start: () =>
			mutex.runExclusive(async () => {
				for (const runStep of steps.slice(completedStepCount)) {
					await runStep();
					completedStepCount += 1;
				}
			}),
	};
}

/** For a feature whose failure must not keep the user from browsing and playing. */
export function createOptionalStep(featureName: string, runStep: StartupStep): StartupStep {
	return () =>
		runStep().catch((error: unknown) => logError(`Starting ${featureName} failed`, error));
}
