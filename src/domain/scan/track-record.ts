import { getSearchMask } from '@/src/domain/catalog/search-mask';
import { getFileName, getFileStem, getParentPath } from '@/src/domain/path';
import type { FileTags } from '@/src/domain/tags/file-tags';
import { getAlbumKey, getGroupingKey, getSearchText, getSortKey } from '@/src/domain/text-keys';
import type { Track } from '@/src/domain/track';

import { getArtistCredit, splitArtists, VARIOUS_ARTISTS } from './artist-credit';

const MIN_YEAR = 1000;
const MAX_YEAR = 9999;
const MAX_POSITION_NUMBER = 99_999;

export const EMPTY_FILE_TAGS: FileTags = {
	title: null,
	artists: [],
	albumArtist: null,
	album: null,
	genre: null,
	year: null,
	trackNumber: null,
	discNumber: null,
	isCompilation: false,
	lyrics: null,
	durationMs: null,
	trackGainDb: null,
	trackPeak: null,
	albumGainDb: null,
	albumPeak: null,
};

export type TrackArt = Pick<Track, 'artPath' | 'artSource'>;

export const NO_ART: TrackArt = { artPath: null, artSource: 'none' };

/** What is known about a track apart from its tags. */
export type TrackOrigin = TrackArt &
	Pick<Track, 'uri' | 'source' | 'format' | 'sizeBytes' | 'fileModifiedAt'>;

export interface TrackArtist {
	readonly name: string | null;
	readonly artistKey: string;
	readonly sortKey: string;
}

interface LocationFields {
	readonly uri: string;
	readonly directoryPath: string | null;
	readonly directorySortKey: string;
	readonly fileSortKey: string;
	readonly title: string;
	readonly titleSortKey: string;
	/** True when `title` comes from the file name. */
	readonly isTitleInferred: boolean;
}

interface AlbumArtistFields {
	readonly albumArtist: string | null;
	readonly albumArtistKey: string;
	readonly albumArtistSortKey: string;
	readonly albumKey: string;
}

export type SearchedFields = Pick<Track, 'title' | 'artist' | 'album' | 'albumArtist'>;

type UserDataField = 'id' | 'rating' | 'playCount' | 'lastPlayedAt' | 'addedAt';

/** The indexed form of a track: every value that can be derived again from its file. */
export interface TrackRecord extends Omit<Track, UserDataField>, LocationFields, AlbumArtistFields {
	/** Never empty: a track without an artist has one element whose `name` is null. */
	readonly artists: readonly TrackArtist[];
	/** True without an album artist tag or compilation flag; the directory then decides. */
	readonly isAlbumArtistInferred: boolean;
	readonly albumTitleKey: string;
	readonly genreKey: string;
	readonly artistSortKey: string;
	readonly albumSortKey: string;
	readonly genreSortKey: string;
	readonly searchText: string;
	readonly searchMask: number;
}

export function createTrackRecord(tags: FileTags, origin: TrackOrigin): TrackRecord {
	const artist = getArtistCredit(tags.artists);
	const [firstArtist = null, ...otherArtists] = splitArtists(tags.artists);
	const album = trimToNull(tags.album);
	const genre = trimToNull(tags.genre);
	const taggedAlbumArtist =
		trimToNull(tags.albumArtist) ?? (tags.isCompilation ? VARIOUS_ARTISTS : null);
	const albumArtist = taggedAlbumArtist ?? firstArtist;
	const locationFields = getLocationFields(origin, trimToNull(tags.title));

	return {
		isAlbumArtistInferred: taggedAlbumArtist === null,
		artist,
		artistSortKey: getSortKey(firstArtist),
		artists: [firstArtist, ...otherArtists].map(createTrackArtist),
		album,
		albumTitleKey: getGroupingKey(album),
		albumSortKey: getSortKey(album),
		genre,
		genreKey: getGroupingKey(genre),
		genreSortKey: getSortKey(genre),
		year: getIntegerInRange(tags.year, MIN_YEAR, MAX_YEAR),
		trackNumber: getIntegerInRange(tags.trackNumber, 1, MAX_POSITION_NUMBER),
		discNumber: getIntegerInRange(tags.discNumber, 1, MAX_POSITION_NUMBER),
		durationMs: Math.round(tags.durationMs ?? 0),
		embeddedLyrics: trimToNull(tags.lyrics),
		trackGainDb: tags.trackGainDb,
		trackPeak: tags.trackPeak,
		albumGainDb: tags.albumGainDb,
		albumPeak: tags.albumPeak,
		...origin,
		...locationFields,
		...getAlbumArtistFields(albumArtist, album),
		...getSearchFields({ title: locationFields.title, artist, album, albumArtist }),
	};
}

/** Returns the fields that can change when a file is moved or renamed. */
export function getLocationFields(
	{ uri, source }: Pick<Track, 'uri' | 'source'>,
	taggedTitle: string | null
): LocationFields {
	const directoryPath = source === 'local' ? getParentPath(uri) : null;
	const title = taggedTitle ?? getFileStem(uri);
	return {
		uri,
		directoryPath,
		directorySortKey: getSortKey(directoryPath && getFileName(directoryPath)),
		fileSortKey: getSortKey(getFileName(uri)),
		title,
		titleSortKey: getSortKey(title),
		isTitleInferred: taggedTitle === null,
	};
}

export function getAlbumArtistFields(
	albumArtist: string | null,
	album: string | null
): AlbumArtistFields {
	return {
		albumArtist,
		albumArtistKey: getGroupingKey(albumArtist),
		albumArtistSortKey: getSortKey(albumArtist),
		albumKey: getAlbumKey(albumArtist, album),
	};
}

export function getSearchFields(
	track: SearchedFields
): Pick<TrackRecord, 'searchText' | 'searchMask'> {
	const albumArtist = track.albumArtist === track.artist ? null : track.albumArtist;
	const searchText = getSearchText(track.title, track.artist, track.album, albumArtist);
	return { searchText, searchMask: getSearchMask(searchText) };
}

function createTrackArtist(name: string | null): TrackArtist {
	return { name, artistKey: getGroupingKey(name), sortKey: getSortKey(name) };
}

function trimToNull(text: string | null): string | null {
	return text?.trim() || null;
}

function getIntegerInRange(value: number | null, min: number, max: number): number | null {
	return value !== null && Number.isInteger(value) && value >= min && value <= max ? value : null;
}
