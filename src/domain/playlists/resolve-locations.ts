import { getParentPath, joinPath } from '@/src/domain/path';
import { indexCandidates, type PathCandidate, type PathMatch } from '@/src/domain/path-matcher';
import { forEachYielding, type YieldControl } from '@/src/domain/yielding-loops';

import type { Playlist } from './playlist';

const STREAM_URL_PATTERN = /^(https?|rtsp|mms):\/\//i;
const FILE_URI_PATTERN = /^file:(\/\/)?/i;
/** Matches a leading slash, a drive letter or a URI scheme. */
const ROOT_PATTERN = /^([a-z]+:)?\//i;
const PERCENT_ESCAPES_PATTERN = /(?:%[0-9a-f]{2})+/gi;
/** Windows adds the quotes in "Copy as path". */
const QUOTED_PATH_PATTERN = /^"(.*)"$/;

export interface TrackLocation extends PathCandidate {
	readonly id: string;
}

export interface UnresolvedEntry {
	readonly location: string;
	readonly reason: 'notFound' | 'ambiguous' | 'stream';
}

export interface ResolvedLocations {
	readonly trackIds: readonly string[];
	readonly unresolvedEntries: readonly UnresolvedEntry[];
}

export interface PlaylistImport extends ResolvedLocations {
	/** Null when the file has entries and none of them resolves. */
	readonly playlist: Playlist | null;
}

/** Without `playlistPath`, a relative location is matched by its suffix alone. */
export async function resolveLocations(
	locations: readonly string[],
	playlistPath: string | null,
	tracks: readonly TrackLocation[],
	yieldControl: YieldControl
): Promise<ResolvedLocations> {
	const matcher = await indexCandidates(tracks, yieldControl);
	const matchPath = (uri: string): PathMatch<TrackLocation> =>
		matcher.matchPath(uri, (path) => normalizePath(path, playlistPath));
	const trackIds: string[] = [];
	const unresolvedEntries: UnresolvedEntry[] = [];

	await forEachYielding(locations, yieldControl, (location) => {
		if (STREAM_URL_PATTERN.test(location)) {
			unresolvedEntries.push({ location, reason: 'stream' });
			return;
		}
		const { candidate, segmentCount } = matchLocation(location, matchPath);
		if (candidate) trackIds.push(candidate.id);
		else
			unresolvedEntries.push({
				location,
				reason: segmentCount > 0 ? 'ambiguous' : 'notFound',
			});
	});
	return { trackIds, unresolvedEntries };
}

/** "%20" may be an escape or part of a name, so the interpretation with the longer match is used. */
function matchLocation(
	location: string,
	matchPath: (uri: string) => PathMatch<TrackLocation>
): PathMatch<TrackLocation> {
	const literalPath = location.replace(QUOTED_PATH_PATTERN, '$1').replace(FILE_URI_PATTERN, '');
	const decodedPath = literalPath.replace(PERCENT_ESCAPES_PATTERN, decodeEscapes);
	const paths = FILE_URI_PATTERN.test(location)
		? [decodedPath, literalPath]
		: [literalPath, decodedPath];

	return [...new Set(paths)]
		.map(matchPath)
		.reduce((best, match) => (match.segmentCount > best.segmentCount ? match : best));
}

/** Returns `escapes` unchanged when they do not encode UTF-8, as in "100%face.mp3". */
function decodeEscapes(escapes: string): string {
	try {
		return decodeURIComponent(escapes);
	} catch (error) {
		if (error instanceof URIError) return escapes;
		throw error;
	}
}

function normalizePath(path: string, playlistPath: string | null): string {
	const posixPath = path.replaceAll('\\', '/');
	const hasBase = playlistPath !== null && !ROOT_PATTERN.test(posixPath);
	const fullPath = hasBase ? joinPath(getParentPath(playlistPath), posixPath) : posixPath;

	const segments: string[] = [];
	for (const segment of fullPath.split('/')) {
		if (segment === '..') segments.pop();
		else if (segment !== '.' && segment !== '') segments.push(segment);
	}
	return `/${segments.join('/')}`;
}
