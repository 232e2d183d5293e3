import type { SqlValue } from '@/src/database/database';
import type { GroupList } from '@/src/domain/catalog/library-list';
import type { CollectionRef } from '@/src/domain/collection';
import { createId } from '@/src/domain/id';
import type { SortOrder } from '@/src/domain/settings';
import { getAlbumKey, getSearchText } from '@/src/domain/text-keys';

import { seedTracks, type TrackSeed } from './seed-tracks';
import { startTestApp } from './test-app';

export const FIRST_PAGE = { offset: 0, limit: 100 };
export const LIBRARY: CollectionRef = { kind: 'library' };

export function getAlbumRef(albumArtist: string | null, album: string | null) {
	return { kind: 'album', albumKey: getAlbumKey(albumArtist, album) } as const;
}

/** Starts the app with `seeds` in its library, and adds shorthands for reading the catalog. */
export async function createCatalogFixture(seeds: readonly TrackSeed[]) {
	const app = await startTestApp();
	const { catalog, blacklist } = app.services;
	const trackIds = await seedTracks(app.sql, seeds);

	function runStatement(statement: string, parameters?: SqlValue[]) {
		return app.sql.runTransaction((transaction) =>
			transaction.runStatement(statement, parameters)
		);
	}

	function getTrackId(title: string) {
		const trackId = trackIds[seeds.findIndex((seed) => seed.title === title)];
		if (!trackId) throw new Error(`No seed has title ${title}`);
		return trackId;
	}

	function getTracksRef(...titles: string[]): CollectionRef {
		return { kind: 'tracks', trackIds: titles.map(getTrackId) };
	}

	async function getTitles(collection = LIBRARY, sortOrder?: SortOrder) {
		const tracks = await catalog.getTrackPage(collection, FIRST_PAGE, sortOrder);
		return tracks.map(({ title }) => title);
	}

	async function getGroupNames(list: GroupList, sortOrder?: SortOrder) {
		const groups = await catalog.getGroupPage(list, FIRST_PAGE, sortOrder);
		return groups.map(({ name }) => name);
	}

	async function insertPlaylist(name: string, titles: string[]): Promise<CollectionRef> {
		const playlistId = createId();
		await runStatement(
			'INSERT INTO playlists (id, name, position, search_text, created_at) VALUES (?, ?, 0, ?, 0)',
			[playlistId, name, getSearchText(name)]
		);
		await runStatement(
			`INSERT INTO playlist_entries (id, playlist_id, track_id, position)
			SELECT ? || key, ?, value, key FROM json_each(?)`,
			[`${playlistId}-`, playlistId, JSON.stringify(titles.map(getTrackId))]
		);
		return { kind: 'playlist', playlistId };
	}

	return {
		app,
		catalog,
		blacklist,
		runStatement,
		getTrackId,
		getTracksRef,
		getTitles,
		getGroupNames,
		insertPlaylist,
	};
}
