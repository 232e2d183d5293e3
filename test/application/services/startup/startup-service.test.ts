import { describe, expect, it, vi } from 'vitest';

import { createStartupService } from '@/src/application/services/startup/startup-service';

describe('createStartupService', () => {
	it('runs a step once for concurrent callers', async () => {
		const step = vi.fn();
		const startup = createStartupService([step]);

		await Promise.all([startup.start(), startup.start()]);

		expect(step).toHaveBeenCalledTimes(1);
	});

	it('resumes at the step that failed', async () => {
		const steps = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('open failed')), vi.fn()];
		const startup = createStartupService(steps);
		await expect(startup.start()).rejects.toThrow('open failed');

		await startup.start();

		expect(steps.map((step) => step.mock.calls.length)).toEqual([1, 2, 1]);
	});
});
