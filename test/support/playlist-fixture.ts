import { getEntryTrackIds } from '@/src/database/playlists/entry-repository';

import { SEED_DIRECTORY, type TrackSeed } from './seed-tracks';
import { startSeededApp } from './seeded-app';
import type { TestApp } from './test-app';

export function createTitledSeeds(...titles: string[]): TrackSeed[] {
	return titles.map((title) => ({ title, uri: `${SEED_DIRECTORY}/${title}.mp3` }));
}

/** Starts an app with a playlist "Night drive" that holds `seeds` in order. */
export async function createPlaylistFixture(seeds = createTitledSeeds('A', 'B', 'C', 'D')) {
	const app = await startSeededApp(seeds);
	const { playlists } = app.services;
	const playlist = await playlists.createPlaylist('Night drive', {
		kind: 'tracks',
		trackIds: app.trackIds,
	});
	const entries = await playlists.getPlayableEntries(playlist.id, {
		offset: 0,
		limit: seeds.length,
	});

	function getEntry(title: string) {
		const entry = entries.find(({ track }) => track.title === title);
		if (!entry) throw new Error(`No entry exists for title ${title}`);
		return entry;
	}

	function hideTrack(title: string) {
		return app.services.blacklist.addEntries({
			type: 'track',
			keys: [getEntry(title).track.id],
		});
	}

	return { ...app, playlists, playlist, getEntry, hideTrack };
}

/** Resolves with each playlist's name and track titles, hidden tracks included. */
export async function getPlaylistContents({ services, sql }: TestApp) {
	const contents = [];
	for (const { id, name } of await services.playlists.getPlaylists()) {
		const tracks = await services.catalog.getTrackSummaries(await getEntryTrackIds(sql, id));
		contents.push({ name, titles: tracks.map(({ title }) => title) });
	}
	return contents;
}

export async function getFirstPlaylistTitles(app: TestApp) {
	return (await getPlaylistContents(app))[0]?.titles;
}

export function setPickedText({ device }: TestApp, text: string, name = 'picked.m3u') {
	device.adapters.filePicker.setPickedFile(new TextEncoder().encode(text), { name });
}

export function getSavedText({ device }: TestApp) {
	return device.adapters.filePicker.savedFiles.at(-1)?.text ?? '';
}
