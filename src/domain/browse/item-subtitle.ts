import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { formatCount, formatTotalDuration, joinDetails } from '@/src/domain/format';
import { getParentPath } from '@/src/domain/path';
import { UNKNOWN_ARTIST, type TrackSummary } from '@/src/domain/track';
import { removeVolumeRoot } from '@/src/domain/volume-path';

/** Returns the parent of `path` relative to its volume, which is empty at the top level. */
export function formatDirectoryLocation(path: string): string {
	return getParentPath(removeVolumeRoot(path)).slice(1);
}

export function formatTrackSubtitle({ artist, album }: TrackSummary): string {
	return joinDetails([artist ?? UNKNOWN_ARTIST, album]);
}

/** Returns null when the subtitle would only repeat `albumArtist`. The cloud badge needs one. */
export function formatAlbumTrackSubtitle(
	track: TrackSummary,
	albumArtist: string | null
): string | null {
	if (track.source === 'local' && track.artist === albumArtist) return null;
	return track.artist ?? UNKNOWN_ARTIST;
}

export function formatCollectionSubtitle(summary: CollectionSummary): string {
	const { collection } = summary;
	const trackCountText = formatCount(summary.trackCount, 'song');
	const durationText = formatTotalDuration(summary.durationMs);

	switch (collection.kind) {
		case 'album':
			return joinDetails([summary.artist ?? UNKNOWN_ARTIST, trackCountText]);
		case 'artist':
		case 'albumArtist':
		case 'genre':
			return joinDetails([formatCount(summary.albumCount, 'album'), trackCountText]);
		case 'directory':
			return joinDetails([trackCountText, formatDirectoryLocation(collection.path)]);
		case 'tracks':
			return durationText;
		default:
			return joinDetails([trackCountText, summary.trackCount > 0 && durationText]);
	}
}
