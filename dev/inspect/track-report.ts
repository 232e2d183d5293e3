import path from 'node:path';

import { INTERNAL_ROOT } from '@/dev/volume-roots';
import type { Track } from '@/src/domain/track';

const REPORTED_FIELDS = [
	'title',
	'artist',
	'albumArtist',
	'album',
	'genre',
	'year',
	'trackNumber',
	'discNumber',
	'durationMs',
	'embeddedLyrics',
	'artSource',
] as const satisfies readonly (keyof Track)[];

/** Returns the track's path relative to the scanned directory. */
export function getRelativePath(track: Pick<Track, 'uri'>): string {
	return path.posix.relative(INTERNAL_ROOT, track.uri);
}

export function createTrackReport(track: Track): Record<string, string | number | null> {
	const fieldEntries = REPORTED_FIELDS.map((field) => [field, track[field]]);
	return { path: getRelativePath(track), ...Object.fromEntries(fieldEntries) };
}
