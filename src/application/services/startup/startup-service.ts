import { Mutex } from 'async-mutex';

export interface StartupService {
	/**
	 * Makes the services ready. The screens and the widget may both call it: each step runs once,
	 * and a call after a failure resumes at the step that failed.
	 */
	start(): Promise<void>;
}

export function createStartupService(steps: readonly (() => Promise<void>)[]): StartupService {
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
