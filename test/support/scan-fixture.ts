import fs from 'node:fs';
import path from 'node:path';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';

import { scanDirectories, startTestApp, type TestApp } from './test-app';
import type { TestDevice } from './test-device';

export const MUSIC_PATH = `${INTERNAL_ROOT}/Music`;
export const CARD_MUSIC_PATH = `${SD_CARD_ROOT}/Music`;
export const UNTAGGED_FIXTURE = 'tags/untagged song.mp3';

/** Starts an app with one scanned track on the SD card, rated 5 and in a playlist. */
export async function createRatedTrackFixture() {
	const app = await startTestApp();
	const trackPath = `${CARD_MUSIC_PATH}/rain.mp3`;
	app.device.addFixture('formats/tone.mp3', trackPath);
	await scanDirectories(app, [MUSIC_PATH, CARD_MUSIC_PATH]);
	const trackId = (await getTrackByPath(app, trackPath))!.id;
	await app.services.catalog.setRating(trackId, 5);
	await addPlaylistEntry(app, trackId);
	return { app, trackId, trackPath };
}

export function addPlaylistEntry({ sql }: TestApp, trackId: string) {
	return sql.runTransaction(async (transaction) => {
		await transaction.runStatement(
			`INSERT INTO playlists (id, name, position, search_text, created_at)
			VALUES ('mix', 'Mix', 0, 'mix', 0) ON CONFLICT DO NOTHING`
		);
		await transaction.runStatement(
			`INSERT INTO playlist_entries (id, playlist_id, track_id, position)
			SELECT count(*), 'mix', ?, count(*) FROM playlist_entries`,
			[trackId]
		);
	});
}

/** Includes the entries of unavailable tracks. */
export async function getPlaylistTrackIds({ sql }: TestApp) {
	const rows = await sql.getRows<{ trackId: string }>(
		'SELECT track_id AS trackId FROM playlist_entries'
	);
	return rows.map((row) => row.trackId);
}

/** Finds unavailable tracks too. */
export async function getTrackByPath({ sql, services }: TestApp, devicePath: string) {
	const row = await sql.getRow<{ id: string }>('SELECT id FROM tracks WHERE uri = ?', [
		devicePath,
	]);
	return row && services.catalog.getTrack(row.id);
}

export async function getVisibleTitles({ services }: TestApp) {
	const tracks = await services.catalog.getTrackPage(
		{ kind: 'library' },
		{ offset: 0, limit: 1000 }
	);
	return tracks.map((track) => track.title);
}

export function addUntaggedFiles(device: TestDevice, directoryPath: string, fileCount: number) {
	for (let index = 0; index < fileCount; index += 1) {
		device.addFixture(UNTAGGED_FIXTURE, `${directoryPath}/${index}.mp3`);
	}
}

/** Moves a file as another app would. */
export function moveHostFile(device: TestDevice, oldPath: string, newPath: string) {
	fs.mkdirSync(path.dirname(device.getHostPath(newPath)), { recursive: true });
	const hostDirectory = device.getHostPath(path.posix.dirname(newPath));
	fs.renameSync(
		device.getHostPath(oldPath),
		path.join(hostDirectory, path.posix.basename(newPath))
	);
}

export function advanceModifiedTime(device: TestDevice, devicePath: string) {
	const modifiedAt = new Date(fs.statSync(device.getHostPath(devicePath)).mtimeMs + 60_000);
	fs.utimesSync(device.getHostPath(devicePath), modifiedAt, modifiedAt);
}
