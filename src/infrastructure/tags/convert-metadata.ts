import type { IAudioMetadata } from 'music-metadata';

import type { FileTags } from '@/src/domain/tags/file-tags';

import { getStoredLyrics } from './stored-lyrics';

const MS_PER_SECOND = 1000;
const ID3_YEAR_FRAME_IDS = new Set(['TYE', 'TYER']);

type CommonTags = IAudioMetadata['common'];

export function convertToFileTags(metadata: IAudioMetadata): FileTags {
	const { common, format } = metadata;
	return {
		title: common.title ?? null,
		artists: getArtistValues(common),
		albumArtist: common.albumArtist ?? null,
		album: common.album ?? null,
		genre: common.genres?.[0] ?? null,
		year: getYear(metadata),
		trackNumber: common.trackNumber ?? null,
		discNumber: common.discNumber ?? null,
		isCompilation: common.compilation === true,
		lyrics: getStoredLyrics(metadata),
		durationMs: format.duration ? toFiniteOrNull(format.duration * MS_PER_SECOND) : null,
		trackGainDb: toFiniteOrNull(common.replayGainTrackGain?.dB),
		trackPeak: toFiniteOrNull(common.replayGainTrackPeak?.ratio),
		albumGainDb: toFiniteOrNull(common.replayGainAlbumGain?.dB),
		albumPeak: toFiniteOrNull(common.replayGainAlbumPeak?.ratio),
	};
}

/** For a multi-value tag, music-metadata puts the first value in `artist` and all in `artists`. */
function getArtistValues({ artist, artists = [] }: CommonTags): string[] {
	return artist === undefined || artist === artists[0] ? artists : [artist];
}

/** `common.year` is right only for dates that start with the year. */
function getYear({ common, native }: IAudioMetadata): number | null {
	const yearFrame = Object.values(native)
		.flat()
		.find(({ id }) => ID3_YEAR_FRAME_IDS.has(id));
	const match = /\d{4}/.exec([common.date, yearFrame?.value, common.year].join(' '));
	return match ? Number(match[0]) : null;
}

function toFiniteOrNull(value: number | undefined): number | null {
	return value !== undefined && Number.isFinite(value) ? value : null;
}
