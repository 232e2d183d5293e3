import type { TagPatch } from 'music-metadata';
import { extname, join } from 'node:path';

import type { SampleAlbum, SampleFile, SampleTrack } from './catalogue/types';

/** Returns the path and tags of every track in `album`. */
export function listAlbumFiles(album: SampleAlbum): SampleFile[] {
	const discCount = album.discs.length;

	return album.discs.flatMap((tracks, discIndex) => {
		const discPrefix = discCount > 1 ? `${discIndex + 1}-` : '';

		return tracks.map((track, trackIndex) => ({
			path: join(album.directory, discPrefix + formatFileName(track, trackIndex + 1)),
			clipName: track.clipName,
			embeddedCoverName: album.embeddedCoverName,
			tags: {
				...createAlbumTags(album),
				title: track.title,
				artist: track.artist ?? album.artist,
				trackNumber: trackIndex + 1,
				trackTotal: tracks.length,
				discNumber: discIndex + 1,
				discTotal: discCount,
				lyrics: track.lyrics,
			},
		}));
	});
}

function formatFileName(track: SampleTrack, trackNumber: number): string {
	return `${String(trackNumber).padStart(2, '0')} ${track.title}${extname(track.clipName)}`;
}

function createAlbumTags(album: SampleAlbum): TagPatch {
	const replayGain = album.replayGainDb === undefined ? undefined : `${album.replayGainDb} dB`;

	return {
		album: album.title,
		albumArtist: album.artist,
		year: album.year,
		genres: album.genre,
		compilation: album.isCompilation,
		replayGainAlbumGain: replayGain,
		replayGainTrackGain: replayGain,
	};
}
