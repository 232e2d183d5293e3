import { millisecondsInSecond } from 'date-fns/constants';

import type { TrackPageHandler } from '@/src/application/ports/locker-client';
import type { LockerTrack } from '@/src/domain/locker/locker-track';

import { callEndpoint, type SubsonicCaller } from './subsonic-request';
import type { SubsonicAlbum, SubsonicSong } from './subsonic-schemas';

/** The protocol's maximum for `getAlbumList2`. */
const PAGE_SIZE = 500;

export async function listSubsonicTracks(
	caller: SubsonicCaller,
	onPage: TrackPageHandler
): Promise<void> {
	const albumsById = await listAlbums(caller);
	const handleSongs = (songs: readonly SubsonicSong[]): Promise<void> =>
		onPage(
			songs
				.filter(isAudio)
				.map((song) => toLockerTrack(song, albumsById.get(song.albumId ?? '')))
		);

	const songCount = await readPages((songOffset) => searchSongs(caller, songOffset), handleSongs);
	if (songCount > 0) return;

	// Some servers match nothing for an empty query.
	for (const id of albumsById.keys()) {
		const { album } = await callEndpoint(caller, 'getAlbum', { id });
		await handleSongs(album?.song ?? []);
	}
}

/** In the original protocol only an album names the album artist. */
async function listAlbums(caller: SubsonicCaller): Promise<Map<string, SubsonicAlbum>> {
	const albumsById = new Map<string, SubsonicAlbum>();
	await readPages(
		async (offset) => {
			const parameters = { type: 'alphabeticalByName', size: PAGE_SIZE, offset };
			const { albumList2 } = await callEndpoint(caller, 'getAlbumList2', parameters);
			return albumList2?.album ?? [];
		},
		(albums) => albums.forEach((album) => albumsById.set(album.id, album))
	);
	return albumsById;
}

async function searchSongs(caller: SubsonicCaller, songOffset: number): Promise<SubsonicSong[]> {
	const parameters = {
		query: '',
		artistCount: 0,
		albumCount: 0,
		songCount: PAGE_SIZE,
		songOffset,
	};
	const { searchResult3 } = await callEndpoint(caller, 'search3', parameters);
	return searchResult3?.song ?? [];
}

/**
 * Resolves with the number of distinct items. It ends at the first page without a new item, because
 * a server may shorten every page or ignore the offset.
 */
async function readPages<Item extends { readonly id: string }>(
	getPage: (offset: number) => Promise<Item[]>,
	onPage: (items: Item[]) => Promise<void> | void
): Promise<number> {
	const seenIds = new Set<string>();
	let offset = 0;
	for (;;) {
		const page = await getPage(offset);
		const newItems = page.filter(({ id }) => !seenIds.has(id));
		if (newItems.length === 0) return seenIds.size;
		for (const { id } of newItems) seenIds.add(id);
		await onPage(newItems);
		offset += page.length;
	}
}

function isAudio(song: SubsonicSong): boolean {
	return !song.isVideo && song.type !== 'video';
}

/** OpenSubsonic servers send "" or 0 for an absent value. */
function toLockerTrack(song: SubsonicSong, album: SubsonicAlbum | undefined): LockerTrack {
	return {
		remoteId: song.id,
		albumId: song.albumId || null,
		coverId: song.coverArt || null,
		format: song.suffix?.toLowerCase() ?? '',
		sizeBytes: Math.max(0, song.size ?? 0),
		isSubscription: song.type === 'podcast',
		tags: {
			title: song.title ?? null,
			artists: song.artist ? [song.artist] : [],
			albumArtist: song.displayAlbumArtist || album?.artist || null,
			album: song.album ?? null,
			genre: song.genre ?? null,
			year: song.year ?? null,
			trackNumber: song.track ?? null,
			discNumber: song.discNumber ?? null,
			durationMs: Math.max(0, song.duration ?? 0) * millisecondsInSecond,
			trackGainDb: song.replayGain?.trackGain ?? null,
			trackPeak: song.replayGain?.trackPeak || null,
			albumGainDb: song.replayGain?.albumGain ?? null,
			albumPeak: song.replayGain?.albumPeak || null,
		},
	};
}
