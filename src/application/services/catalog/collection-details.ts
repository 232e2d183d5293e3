import {
	getGroupSummaries,
	selectAlbumArtistsOfTracks,
	selectAlbumsOfTracks,
	selectArtistsOfTrack,
	selectGroup,
} from '@/src/database/catalog/group-queries';
import { getPlaylistRow } from '@/src/database/catalog/playlist-queries';
import {
	getDiscBoundaries,
	getMosaicArtPaths,
	getTrackTotals,
} from '@/src/database/catalog/track-queries';
import { selectTracks } from '@/src/database/catalog/track-selections';
import type { SqlClient } from '@/src/database/sql-client';
import type {
	CollectionDetails,
	CollectionSummary,
	RelatedCollections,
} from '@/src/domain/catalog/collection-summary';
import { getGroupKey, type GroupRef } from '@/src/domain/catalog/group';
import type { PageRange } from '@/src/domain/catalog/library-list';
import { SMART_PLAYLIST_NAMES } from '@/src/domain/catalog/smart-playlists';
import type { CollectionRef, NamedCollection } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';

import { refreshGroups } from './refresh-groups';

export async function getCollectionDetails(
	sql: SqlClient,
	collection: CollectionRef
): Promise<CollectionDetails | null> {
	const summary = await getCollectionSummary(sql, collection);
	if (!summary) return null;
	const discs =
		collection.kind === 'album' ? await getDiscBoundaries(sql, selectTracks(collection)) : [];
	return { ...summary, discs: discs.length > 1 ? discs : [] };
}

async function getCollectionSummary(
	sql: SqlClient,
	collection: CollectionRef
): Promise<CollectionSummary | null> {
	const summarizeAs = (name: string, key: string = collection.kind): Promise<CollectionSummary> =>
		computeSummary(sql, { collection, name, key });

	switch (collection.kind) {
		case 'library':
			return summarizeAs('All songs');
		case 'tracks':
			return summarizeAs(formatCount(collection.trackIds.length, 'song'));
		case 'albums':
			return summarizeAs(formatCount(collection.albumKeys.length, 'album'));
		case 'smartPlaylist':
			return summarizeAs(SMART_PLAYLIST_NAMES[collection.smartRule], collection.smartRule);
		case 'playlist': {
			const playlist = await getPlaylistRow(sql, collection.playlistId);
			return playlist && summarizeAs(playlist.name, playlist.id);
		}
		default:
			return getGroupSummary(sql, collection);
	}
}

async function getGroupSummary(sql: SqlClient, group: GroupRef): Promise<CollectionSummary | null> {
	await refreshGroups(sql, group.kind);
	const [summary] = await getGroupSummaries(sql, selectGroup(group.kind, getGroupKey(group)));
	return summary ?? null;
}

/** Aggregates the tracks of a collection that has no stored summary. */
export async function computeSummary(
	sql: SqlClient,
	identity: Pick<CollectionSummary, 'collection' | 'name' | 'key'>
): Promise<CollectionSummary> {
	const tracks = selectTracks(identity.collection);
	const [totals, artPaths] = await Promise.all([
		getTrackTotals(sql, tracks),
		getMosaicArtPaths(sql, tracks),
	]);
	return { ...identity, ...totals, artPaths, artist: null, year: null, isCloud: false };
}

export async function getCollectionAlbums(
	sql: SqlClient,
	collection: CollectionRef,
	range: PageRange
): Promise<CollectionSummary[]> {
	await refreshGroups(sql, 'album');
	return getGroupSummaries(sql, selectAlbumsOfTracks(selectTracks(collection)), range);
}

export async function getRelatedCollections(
	sql: SqlClient,
	collection: CollectionRef
): Promise<RelatedCollections> {
	const tracks = selectTracks(collection);
	if (collection.kind === 'album') {
		await refreshGroups(sql, 'albumArtist');
		const albumArtists = await getGroupSummaries(sql, selectAlbumArtistsOfTracks(tracks));
		return { album: null, artists: albumArtists.map(toNamedCollection) };
	}

	const isSingleTrack = collection.kind === 'tracks' && collection.trackIds.length === 1;
	const trackId = isSingleTrack ? collection.trackIds[0] : undefined;
	if (trackId === undefined) return { album: null, artists: [] };

	await refreshGroups(sql, 'album', 'artist');
	const [album] = await getGroupSummaries(sql, selectAlbumsOfTracks(tracks));
	const artists = await getGroupSummaries(sql, selectArtistsOfTrack(trackId));
	return {
		album: album ? toNamedCollection(album) : null,
		artists: artists.map(toNamedCollection),
	};
}

function toNamedCollection({ collection, name }: CollectionSummary): NamedCollection {
	return { collection, name };
}
