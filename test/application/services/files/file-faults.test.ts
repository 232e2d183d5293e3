import { createHash } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import type { FileStorage } from '@/src/application/ports/file-storage';
import { listJournalEntries } from '@/src/database/files/file-journal-repository';
import { createFaultyStorage, FAULT_KINDS, type FaultKind } from '@/test/fakes/faulty-storage';
import {
	getTrackId,
	getTitlesByPath,
	listDiskEntries,
	pasteEntries,
	readDiskFile,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { startTestApp, type TestApp } from '@/test/support/test-app';

import { createTestJournal } from './test-journal';

/** Maps each file's path to its title. */
type Layout = Record<string, string>;

interface Scenario {
	readonly name: string;
	/** The initial layout, the permitted intermediate layouts, then the final layout. */
	readonly layouts: readonly [Layout, ...Layout[]];
	readonly run: (app: TestApp, storage: FileStorage) => Promise<unknown>;
}

const SCENARIOS: Scenario[] = [
	{
		name: 'a content replacement',
		layouts: [
			{ 'A/x.mp3': 'Old', 'B/y.mp3': 'New' },
			{ 'A/x.mp3': 'New', 'B/y.mp3': 'New' },
		],
		run: (app, storage) =>
			createTestJournal(app, storage).replaceFileContents(toMusicPath('A/x.mp3'), async () =>
				readDiskFile(app, 'B/y.mp3')
			),
	},
	{
		name: 'a copy',
		layouts: [
			{ 'A/x.mp3': 'X', 'B/y.mp3': 'Y' },
			{ 'A/x.mp3': 'X', 'B/x.mp3': 'X', 'B/y.mp3': 'Y' },
		],
		run: (app) => pasteEntries(app, 'copy', ['A/x.mp3'], 'B'),
	},
	{
		name: 'a move',
		layouts: [
			{ 'A/x.mp3': 'X', 'B/y.mp3': 'Y' },
			{ 'A/x.mp3': 'X', 'B/x.mp3': 'X', 'B/y.mp3': 'Y' },
			{ 'B/x.mp3': 'X', 'B/y.mp3': 'Y' },
		],
		run: (app) => pasteEntries(app, 'move', ['A/x.mp3'], 'B'),
	},
	{
		name: 'a copy with Replace',
		layouts: [
			{ 'A/x.mp3': 'New', 'B/x.mp3': 'Old' },
			{ 'A/x.mp3': 'New', 'B/x.mp3': 'New' },
		],
		run: (app) => pasteEntries(app, 'copy', ['A/x.mp3'], 'B'),
	},
	{
		name: 'a move with Replace',
		layouts: [
			{ 'A/x.mp3': 'New', 'B/x.mp3': 'Old' },
			{ 'A/x.mp3': 'New', 'B/x.mp3': 'New' },
			{ 'B/x.mp3': 'New' },
		],
		run: (app) => pasteEntries(app, 'move', ['A/x.mp3'], 'B'),
	},
	{
		name: 'a directory move',
		layouts: [
			{ 'A/x.mp3': 'X', 'B/y.mp3': 'Y' },
			{ 'A/x.mp3': 'X', 'B/A/x.mp3': 'X', 'B/y.mp3': 'Y' },
			{ 'B/A/x.mp3': 'X', 'B/y.mp3': 'Y' },
		],
		run: (app) => pasteEntries(app, 'move', ['A'], 'B'),
	},
	{
		name: 'a directory rename',
		layouts: [{ 'A/x.mp3': 'X' }, { 'B/x.mp3': 'X' }],
		run: ({ services }) => services.files.renameEntry(toMusicPath('A'), 'B'),
	},
	{
		name: 'a case-only rename',
		layouts: [{ 'A/x.mp3': 'X' }, { 'A/X.mp3': 'X' }],
		run: ({ services }) => services.files.renameEntry(toMusicPath('A/x.mp3'), 'X.mp3'),
	},
	{
		name: 'a delete',
		layouts: [{ 'A/x.mp3': 'X', 'B/y.mp3': 'Y' }, { 'A/x.mp3': 'X' }],
		run: async ({ services: { files } }) =>
			files.deleteFiles(await files.planEntryDelete([toMusicPath('B')])),
	},
];

/** Returns [path, digest] for every file. Only file names contain a dot in these scenarios. */
function listFileDigests(app: TestApp) {
	return listDiskEntries(app)
		.filter((path) => path.includes('.'))
		.map(
			(path) =>
				[path, createHash('sha256').update(readDiskFile(app, path)).digest('hex')] as const
		);
}

/** Runs `scenario` with one fault, restarts the app, and describes what remains. */
async function runWithFault(
	{ layouts: [initialLayout], run }: Scenario,
	kind: FaultKind,
	callIndex: number
) {
	const initialApp = await startAppWithFiles(initialLayout);
	const { device } = initialApp;
	const trackId = await getTrackId(initialApp, 'A/x.mp3');
	const titlesByDigest = new Map(
		listFileDigests(initialApp).map(([path, digest]) => [digest, initialLayout[path]])
	);
	const faulty = createFaultyStorage(device.adapters.storage);
	const faultyApp = await startTestApp(device, { storage: faulty.storage });

	faulty.injectFault(kind, callIndex);
	await faulty.runUntilExit(run(faultyApp, faulty.storage));
	const app = await startTestApp(device);

	return {
		hasFaulted: faulty.hasFaulted(),
		diskLayout: Object.fromEntries(
			listFileDigests(app).map(([path, digest]) => [
				path,
				titlesByDigest.get(digest) ?? 'corrupt',
			])
		),
		databaseLayout: await getTitlesByPath(app),
		hasOriginalTrack: (await app.services.catalog.getTrack(trackId)) !== null,
		pendingEntries: await listJournalEntries(app.sql),
	};
}

beforeEach(() => {
	vi.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each(SCENARIOS)('$name', (scenario) => {
	it.each(FAULT_KINDS)(
		'leaves whole files that match the database after %s at any call',
		async (kind) => {
			let callIndex = 0;
			let outcome;
			do {
				outcome = await runWithFault(scenario, kind, callIndex);

				const message = `callIndex ${callIndex++}`;
				expect(scenario.layouts, message).toContainEqual(outcome.diskLayout);
				expect(outcome.databaseLayout, message).toEqual(outcome.diskLayout);
				expect(outcome, message).toMatchObject({
					hasOriginalTrack: true,
					pendingEntries: [],
				});
			} while (outcome.hasFaulted);

			expect(outcome.diskLayout).toEqual(scenario.layouts.at(-1));
		}
	);
});
