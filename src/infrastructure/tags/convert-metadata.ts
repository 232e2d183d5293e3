import { millisecondsInSecond } from 'date-fns/constants';
import type { IAudioMetadata } from 'music-metadata';

import type { FileTags } from '@/src/domain/tags/file-tags';

import { findNativeTags } from './native-tags';
import { getStoredLyrics } from './stored-lyrics';

const VALUE_SEPARATOR = '\0';
const YEAR_TAG_PATTERN = /^(TYER?|YEAR)$/;

type CommonTags = IAudioMetadata['common'];

export function convertToFileTags(metadata: IAudioMetadata): FileTags {
	const { common, format } = metadata;
	return {
		title: getFirstValue(common.title),
		artists: getArtistValues(common),
		albumArtist: getFirstValue(common.albumArtist),
		album: getFirstValue(common.album),
		genre: getFirstValue(common.genres?.join(VALUE_SEPARATOR)),
		year: getYear(metadata),
		trackNumber: common.trackNumber ?? null,
		discNumber: common.discNumber ?? null,
		isCompilation: common.compilation === true,
		lyrics: getStoredLyrics(metadata),
		durationMs: format.duration ? toFiniteOrNull(format.duration * millisecondsInSecond) : null,
		trackGainDb: toFiniteOrNull(common.replayGainTrackGain?.dB),
		trackPeak: toFiniteOrNull(common.replayGainTrackPeak?.ratio),
		albumGainDb: toFiniteOrNull(common.replayGainAlbumGain?.dB),
		albumPeak: toFiniteOrNull(common.replayGainAlbumPeak?.ratio),
	};
}

/** Returns the first nonblank value. music-metadata leaves the separator in some text tags. */
function getFirstValue(text: string | undefined): string | null {
	return text?.split(VALUE_SEPARATOR).find((value) => value.trim() !== '') ?? null;
}

/** For a multi-value tag, music-metadata puts the first value in `artist` and all in `artists`. */
function getArtistValues({ artist, artists = [] }: CommonTags): string[] {
	return artist === undefined || artist === artists[0] ? artists : [artist];
}

/** `common.year` is right only for dates that start with the year, and ignores a Vorbis YEAR. */
function getYear({ common, native }: IAudioMetadata): number | null {
	const [yearTag] = findNativeTags(native, YEAR_TAG_PATTERN);
	const match = /\d{4}/.exec([common.date, yearTag?.value, common.year].join(' '));
	return match ? Number(match[0]) : null;
}

function toFiniteOrNull(value: number | undefined): number | null {
	return value !== undefined && Number.isFinite(value) ? value : null;
}
