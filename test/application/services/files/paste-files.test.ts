import { afterEach, describe, expect, it, vi } from 'vitest';

import { SD_CARD_ROOT } from '@/dev/volume-roots';
import { saveEqProfile } from '@/src/database/equalizer/eq-profile-repository';
import { FLAT_EQ_SETTINGS } from '@/src/domain/equalizer/eq-presets';
import type { ConflictResolution } from '@/src/domain/files/file-operation';
import {
	getTrackId,
	getTitlesByPath,
	listDiskEntries,
	pasteEntries,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { MUSIC_PATH } from '@/test/support/scan-fixture';
import type { TestApp } from '@/test/support/test-app';

const CONFLICTING_FILES = {
	'A/1.mp3': 'New 1',
	'A/2.mp3': 'New 2',
	'B/1.mp3': 'Old 1',
	'B/2.mp3': 'Old 2',
};

function createResolver(action: ConflictResolution['action'], isAppliedToAll = false) {
	return vi.fn(async () => ({ action, isAppliedToAll }));
}

/** Gives the track a rating, three plays, a playlist entry and an equalizer profile. */
async function addUserData(app: TestApp, relativePath: string, rating: number) {
	const trackId = await getTrackId(app, relativePath);
	await app.services.catalog.setRating(trackId, rating);
	await app.services.playlists.createPlaylist('Mix', { kind: 'tracks', trackIds: [trackId] });
	await app.sql.runTransaction(async (transaction) => {
		await transaction.runStatement('UPDATE tracks SET play_count = 3 WHERE id = ?', [trackId]);
		await saveEqProfile(transaction, trackId, FLAT_EQ_SETTINGS);
	});
	return trackId;
}

function getUserData({ sql }: TestApp, relativePath: string) {
	return sql.getRow(
		`SELECT id, rating, play_count AS playCount,
			(SELECT count(*) FROM playlist_entries WHERE track_id = tracks.id) AS entryCount,
			(SELECT count(*) FROM eq_profiles WHERE track_id = tracks.id) AS profileCount
		FROM tracks WHERE uri = ?`,
		[toMusicPath(relativePath)]
	);
}

afterEach(() => vi.useRealTimers());

describe('move', () => {
	it('keeps the id, rating, count, profile and playlist entry of a track', async () => {
		const app = await startAppWithFiles({ 'A/1.mp3': 'One', 'B/note.txt': '' });
		const id = await addUserData(app, 'A/1.mp3', 4);

		await pasteEntries(app, 'move', ['A/1.mp3'], 'B');

		expect(await getUserData(app, 'B/1.mp3')).toEqual({
			id,
			rating: 4,
			playCount: 3,
			entryCount: 1,
			profileCount: 1,
		});
	});

	it('keeps the playing track in the queue', async () => {
		const app = await startAppWithFiles({ 'A/1.mp3': 'One', 'B/note.txt': '' });
		await app.services.playback.playCollection({
			collection: { kind: 'library' },
			name: 'Songs',
		});

		await pasteEntries(app, 'move', ['A/1.mp3'], 'B');
		await app.device.adapters.audioEngine.waitUntilIdle();

		expect(app.services.playback.store.getState()).toMatchObject({
			status: 'playing',
			currentTrack: { uri: toMusicPath('B/1.mp3') },
		});
	});

	it('crosses volumes', async () => {
		const app = await startAppWithFiles({ '1.mp3': 'One' });

		await app.services.files.pasteFiles(
			{ mode: 'move', paths: [toMusicPath('1.mp3')] },
			SD_CARD_ROOT,
			{ resolveConflict: createResolver('cancel') }
		);

		expect(await getTitlesByPath(app)).toEqual({ [`${SD_CARD_ROOT}/1.mp3`]: 'One' });
	});

	it('includes the dot files, other files and empty subdirectories of a directory', async () => {
		const app = await startAppWithFiles({
			'A/1.mp3': 'One',
			'A/.sync': '',
			'A/rip.log': '',
			'B/note.txt': '',
		});
		await app.services.files.createDirectory(toMusicPath('A'), 'Empty');

		await pasteEntries(app, 'move', ['A'], 'B');

		expect(listDiskEntries(app)).toEqual([
			'B',
			'B/A',
			'B/A/.sync',
			'B/A/1.mp3',
			'B/A/Empty',
			'B/A/rip.log',
			'B/note.txt',
		]);
	});

	it('merges directories whose names differ only in case', async () => {
		const app = await startAppWithFiles({ 'Live/1.mp3': 'One', 'B/LIVE/2.mp3': 'Two' });

		await pasteEntries(app, 'move', ['Live'], 'B');

		expect(await getTitlesByPath(app)).toEqual({
			'B/LIVE/1.mp3': 'One',
			'B/LIVE/2.mp3': 'Two',
		});
	});

	it('updates a library that includes the directory', async () => {
		const app = await startAppWithFiles({ 'A/Books/1.mp3': 'One', 'B/note.txt': '' });
		const { catalog, libraries } = app.services;
		await libraries.setDirectories(libraries.getActiveLibrary().id, [toMusicPath('A/Books')]);

		await pasteEntries(app, 'move', ['A'], 'B');

		expect(libraries.getActiveLibrary().directories).toEqual([toMusicPath('B/A/Books')]);
		expect(await catalog.countTracks({ kind: 'library' })).toBe(1);
	});

	it('keeps an excluded directory excluded', async () => {
		const app = await startAppWithFiles({ 'A/1.mp3': 'One', 'B/note.txt': '' });
		const { libraries } = app.services;
		await libraries.setDirectories(
			libraries.getActiveLibrary().id,
			[MUSIC_PATH],
			[toMusicPath('A')]
		);

		await pasteEntries(app, 'move', ['A'], 'B');

		expect(libraries.getActiveLibrary().excludedDirectories).toEqual([toMusicPath('B/A')]);
	});

	it('publishes the first and the last change of a batch, not one for each file', async () => {
		const paths = ['1.mp3', '2.mp3', '3.mp3', '4.mp3'];
		const app = await startAppWithFiles(
			Object.fromEntries(paths.map((path) => [path, 'Rain']))
		);
		await app.services.files.createDirectory(MUSIC_PATH, 'B');
		const listener = vi.fn();
		app.services.changes.subscribe(listener);
		vi.setSystemTime(Date.now());

		await pasteEntries(app, 'move', paths, 'B');

		expect(listener).toHaveBeenCalledTimes(2);
	});
});

describe('name conflicts', () => {
	it.each([
		[false, 2],
		[true, 1],
	])('with isAppliedToAll %s, prompts %i times', async (isAppliedToAll, expectedCount) => {
		const app = await startAppWithFiles(CONFLICTING_FILES);
		const resolveConflict = createResolver('replace', isAppliedToAll);

		await pasteEntries(app, 'move', ['A/1.mp3', 'A/2.mp3'], 'B', { resolveConflict });

		expect(resolveConflict).toHaveBeenCalledTimes(expectedCount);
		expect(await getTitlesByPath(app)).toEqual({ 'B/1.mp3': 'New 1', 'B/2.mp3': 'New 2' });
	});

	it.each(['skip', 'cancel'] as const)('changes neither file on %s', async (action) => {
		const app = await startAppWithFiles(CONFLICTING_FILES);

		await pasteEntries(app, 'move', ['A/1.mp3'], 'B', {
			resolveConflict: createResolver(action),
		});

		expect(await getTitlesByPath(app)).toEqual(CONFLICTING_FILES);
	});

	it('keeps a source directory that holds a skipped file', async () => {
		const app = await startAppWithFiles({ 'A/1.txt': '', 'A/2.txt': '', 'B/A/1.txt': '' });

		await pasteEntries(app, 'move', ['A'], 'B', { resolveConflict: createResolver('skip') });

		expect(listDiskEntries(app)).toEqual([
			'A',
			'A/1.txt',
			'B',
			'B/A',
			'B/A/1.txt',
			'B/A/2.txt',
		]);
	});

	it.each([
		[0, 5],
		[2, 2],
	])('merges the replaced track into a moved track rated %i', async (rating, expectedRating) => {
		const app = await startAppWithFiles(CONFLICTING_FILES);
		const id = await addUserData(app, 'A/1.mp3', rating);
		await addUserData(app, 'B/1.mp3', 5);

		await pasteEntries(app, 'move', ['A/1.mp3'], 'B');

		expect(await getUserData(app, 'B/1.mp3')).toEqual({
			id,
			rating: expectedRating,
			playCount: 6,
			entryCount: 2,
			profileCount: 1,
		});
	});

	it('keeps the user data of a track that a copy replaces', async () => {
		const app = await startAppWithFiles(CONFLICTING_FILES);
		const id = await addUserData(app, 'B/1.mp3', 5);

		await pasteEntries(app, 'copy', ['A/1.mp3'], 'B');

		expect(await getUserData(app, 'B/1.mp3')).toEqual({
			id,
			rating: 5,
			playCount: 3,
			entryCount: 1,
			profileCount: 1,
		});
	});
});
