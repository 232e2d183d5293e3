import * as fc from 'fast-check';
import { it } from 'vitest';

import { runCleanupTasks } from '@/test/support/cleanup';
import { flushPromises } from '@/test/support/playback-fixture';
import type { TestApp } from '@/test/support/test-app';

import {
	ARTISTS,
	createModelContext,
	FILE_NAMES,
	type ModelContext,
} from './model/collection-model';
import { EXTERNAL_COMMANDS, USER_COMMANDS } from './model/model-commands';
import { checkInvariants } from './model/model-invariants';

const SEED = 7;
const RUN_COUNT = 8;
const COMMANDS = { ...USER_COMMANDS, ...EXTERNAL_COMMANDS };
/** About the number of microtasks that a scan or a file operation takes. */
const MAX_SCAN_OFFSET = 400;

const stepArbitrary = fc.noBias(
	fc.record({
		commandName: fc.constantFrom(...Object.keys(COMMANDS)),
		fileIndex: fc.nat(11),
		directoryIndex: fc.nat(2),
		valueIndex: fc.nat(11),
		/** Microtasks from the start of a user command to that of a concurrent scan, or null for none. */
		scanOffset: fc.option(fc.integer({ min: -MAX_SCAN_OFFSET, max: MAX_SCAN_OFFSET }), {
			freq: 3,
		}),
	})
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function selectElement<Element>(elements: readonly Element[], index: number) {
	return elements[index % elements.length]!;
}

async function waitForMicrotasks(microtaskCount: number) {
	for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
}

async function runBackgroundScan({ services: { scan } }: TestApp) {
	scan.rescanInBackground();
	while (scan.store.getState().progress) await flushPromises();
}

async function runStep(context: ModelContext, step: Step) {
	const { commandName, scanOffset, valueIndex } = step;
	const runCommand = () =>
		COMMANDS[commandName]!(context, {
			file: selectElement(context.model.files, step.fileIndex),
			directory: selectElement(context.model.directories, step.directoryIndex),
			fileName: selectElement(FILE_NAMES, valueIndex),
			artist: selectElement(ARTISTS, valueIndex),
			rating: selectElement([0, 1, 2, 3, 4, 5], valueIndex),
		});

	if (commandName in EXTERNAL_COMMANDS) {
		await runCommand();
		await runBackgroundScan(context.app);
	} else if (scanOffset === null) {
		await runCommand();
	} else {
		await Promise.all([
			waitForMicrotasks(-scanOffset).then(runCommand),
			waitForMicrotasks(scanOffset).then(() => runBackgroundScan(context.app)),
		]);
	}
	await context.app.device.adapters.audioEngine.waitUntilIdle();
}

it('loses no user data and shows no hidden track after any sequence of changes', async () => {
	const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }));
	const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
		const context = await createModelContext();
		for (const step of steps) {
			if (context.model.files.length === 0) return;
			await runStep(context, step);
			await checkInvariants(context);
		}
	});

	await fc.assert(property.afterEach(runCleanupTasks), { seed: SEED, numRuns: RUN_COUNT });
});
