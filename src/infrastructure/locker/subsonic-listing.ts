import { millisecondsInSecond } from 'date-fns/constants';

import type { TrackPageHandler } from '@/src/application/ports/locker-client';
import type { LockerTrack } from '@/src/domain/locker/locker-track';

import { callEndpoint, type SubsonicCaller } from './subsonic-request';
import type { SubsonicAlbum, SubsonicTrack } from './subsonic-schemas';

/** The protocol's maximum for `getAlbumList2`. */
const PAGE_SIZE = 500;

export async function listSubsonicTracks(
	caller: SubsonicCaller,
	onPage: TrackPageHandler
): Promise<void> {
	const albumsById = await listAlbums(caller);
	const handleTracks = (tracks: readonly SubsonicTrack[]): Promise<void> =>
		onPage(
			tracks
				.filter(isAudio)
				.map((track) => toLockerTrack(track, albumsById.get(track.albumId ?? '')))
		);

	const trackCount = await readPages((offset) => searchTracks(caller, offset), handleTracks);
	if (trackCount > 0) return;

	// Some servers match nothing for an empty query.
	for (const id of albumsById.keys()) {
		const { album } = await callEndpoint(caller, 'getAlbum', { id });
		await handleTracks(album?.song ?? []);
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

async function searchTracks(caller: SubsonicCaller, offset: number): Promise<SubsonicTrack[]> {
	const parameters = {
		query: '',
		artistCount: 0,
		albumCount: 0,
		songCount: PAGE_SIZE,
		songOffset: offset,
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

function isAudio(track: SubsonicTrack): boolean {
	return !track.isVideo && track.type !== 'video';
}

/** OpenSubsonic servers send "" or 0 for an absent value. */
function toLockerTrack(track: SubsonicTrack, album: SubsonicAlbum | undefined): LockerTrack {
	return {
		remoteId: track.id,
		albumId: track.albumId || null,
		coverId: track.coverArt || null,
		format: track.suffix?.toLowerCase() ?? '',
		sizeBytes: Math.max(0, track.size ?? 0),
		isSubscription: track.type === 'podcast',
		tags: {
			title: track.title ?? null,
			artists: track.artist ? [track.artist] : [],
			albumArtist: track.displayAlbumArtist || album?.artist || null,
			album: track.album ?? null,
			genre: track.genre ?? null,
			year: track.year ?? null,
			trackNumber: track.track ?? null,
			discNumber: track.discNumber ?? null,
			durationMs: Math.max(0, track.duration ?? 0) * millisecondsInSecond,
			trackGainDb: track.replayGain?.trackGain ?? null,
			trackPeak: track.replayGain?.trackPeak || null,
			albumGainDb: track.replayGain?.albumGain ?? null,
			albumPeak: track.replayGain?.albumPeak || null,
		},
	};
}
