import { expect } from 'vitest';

import { getEntryTrackIds } from '@/src/database/playlists/entry-repository';
import type { TestApp } from '@/test/support/test-app';

import {
	getFilePath,
	isBlacklisted,
	isMounted,
	isPlayable,
	isVisible,
	type ModelContext,
	type ModelFile,
} from './collection-model';

const ALL_ROWS = { offset: 0, limit: 1000 };

export async function checkInvariants(context: ModelContext) {
	await checkFiles(context);
	await checkUserData(context);
	await checkReferences(context);
	await checkViews(context);
	await checkQueueAndWidget(context);
}

function getSortedPaths(files: readonly ModelFile[]) {
	return files.map(getFilePath).sort();
}

function getTrackPaths({ services }: TestApp, trackIds: readonly string[]) {
	return Promise.all(
		trackIds.map(async (trackId) => (await services.catalog.getTrack(trackId))?.uri)
	);
}

async function checkFiles({ app, model }: ModelContext) {
	const diskFiles = await app.device.adapters.storage.listMediaFiles();
	expect(diskFiles.map(({ path }) => path).sort(), 'files').toEqual(
		getSortedPaths(model.files.filter((file) => isMounted(model, file.directory)))
	);
}

async function checkUserData({ app, model, playlistId }: ModelContext) {
	const tracks = await app.sql.getRows('SELECT uri, title, artist, rating FROM tracks');
	const expectedTracks = model.files.map(({ title, artist, rating, ...location }) => ({
		uri: getFilePath(location),
		title,
		artist,
		rating,
	}));
	expect(new Set(tracks), 'tracks').toEqual(new Set(expectedTracks));

	const entryPaths = await getTrackPaths(app, await getEntryTrackIds(app.sql, playlistId));
	expect(entryPaths, 'playlist entries').toEqual(model.playlistFiles.map(getFilePath));
}

async function checkReferences({ app: { sql } }: ModelContext) {
	const danglingEntries = await sql.getRows(
		"SELECT * FROM blacklist_entries WHERE type = 'track' AND key NOT IN (SELECT id FROM tracks)"
	);
	expect(danglingEntries, 'dangling blacklist entries').toEqual([]);
	expect(await sql.getRows('PRAGMA foreign_key_check'), 'dangling rows').toEqual([]);
}

async function checkViews({ app, model, playlistId }: ModelContext) {
	const { catalog } = app.services;
	const visibleFiles = model.files.filter((file) => isVisible(model, file));
	async function checkView(name: string, trackIds: string[], expectedFiles: ModelFile[]) {
		expect((await getTrackPaths(app, trackIds)).sort(), name).toEqual(
			getSortedPaths(expectedFiles)
		);
	}

	await checkView('library', await catalog.getTrackIds({ kind: 'library' }), visibleFiles);
	await checkView('search', await catalog.searchTrackIds('song'), visibleFiles);
	await checkView(
		'top rated',
		await catalog.getTrackIds({ kind: 'smartPlaylist', smartRule: 'topRated' }),
		visibleFiles.filter(({ rating }) => rating >= 4)
	);
	await checkView(
		'playlist',
		await catalog.getTrackIds({ kind: 'playlist', playlistId }),
		model.playlistFiles.filter((file) => isPlayable(model, file))
	);

	expect(await catalog.countTracks({ kind: 'library' }), 'track count').toBe(visibleFiles.length);
	for (const list of ['albums', 'artists', 'albumArtists', 'genres', 'directories'] as const) {
		const groups = await catalog.getGroupPage(list, ALL_ROWS);
		const trackCount = groups.reduce((total, group) => total + group.trackCount, 0);
		expect(trackCount, list).toBe(visibleFiles.length);
	}
}

async function checkQueueAndWidget({ app, model }: ModelContext) {
	const { playback, widget } = app.services;
	const queuedFiles = (await getTrackPaths(app, playback.getQueueTrackIds())).map((path) =>
		model.files.find((file) => getFilePath(file) === path)
	);
	expect(
		queuedFiles.filter((file) => !file || isBlacklisted(model, file)),
		'deleted or blacklisted queue items'
	).toEqual([]);

	const rows = await playback.getQueueRows(ALL_ROWS);
	expect(
		rows.map((row) => row.isAvailable),
		'queue availability'
	).toEqual(queuedFiles.map((file) => isPlayable(model, file!)));

	await widget.updateWidgets();
	const widgetRows = app.device.adapters.widgetPublisher.snapshots.at(-1)!.rows;
	const playableItemIds = rows.filter((row) => row.isAvailable).map((row) => row.itemId);
	for (const { itemId } of widgetRows) expect(playableItemIds, 'widget row').toContain(itemId);

	const { status, currentItemId } = playback.store.getState();
	if (status === 'playing') expect(playableItemIds, 'playing item').toContain(currentItemId);
}
