import { describe, expect, it, vi } from 'vitest';

import {
	createOptionalStep,
	createStartupService,
} from '@/src/application/services/startup/startup-service';

describe('createStartupService', () => {
	it('runs a step once for concurrent callers', async () => {
		const step = vi.fn();
		const startup = createStartupService([step]);

		await Promise.all([startup.start(), startup.start()]);

		expect(step).toHaveBeenCalledTimes(1);
	});

	it('continues after an optional step fails', async () => {
		const failingStep = createOptionalStep('widget', () =>
			Promise.reject(new Error('no host'))
		);
		const laterStep = vi.fn();

		await createStartupService([failingStep, laterStep]).start();

		expect(laterStep).toHaveBeenCalledTimes(1);
	});

	it('resumes at the step that failed', async () => {
		const steps = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('open failed')), vi.fn()];
		const startup = createStartupService(steps);
		await expect(startup.start()).rejects.toThrow('open failed');

		await startup.start();

		expect(steps.map((step) => step.mock.calls.length)).toEqual([1, 2, 1]);
	});
});
