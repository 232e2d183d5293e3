import { millisecondsInSecond } from 'date-fns/constants';

import { isSupportedAudioPath } from '@/src/domain/audio-format';
import { FileValidationError } from '@/src/domain/files/failure-reason';
import { hasReservedCharacter } from '@/src/domain/files/file-name';
import { encodePath } from '@/src/domain/path';
import { isAbsolutePath } from '@/src/domain/path-matcher';
import type { Track } from '@/src/domain/track';

import { toSingleLine } from './playlist';

export const MAX_M3U_SIZE_MB = 10;

const HEADER_DIRECTIVE = '#EXTM3U';
const NAME_DIRECTIVE = '#PLAYLIST:';
const TRACK_DIRECTIVE = '#EXTINF:';
const LINE_BREAK_PATTERN = /[\r\n]+/;

/** At 4 bytes a code point, this leaves room for the extension in a 255-byte file name. */
const MAX_FILE_STEM_LENGTH = 60;

export interface M3uPlaylist {
	readonly name: string | null;
	/** Paths and URIs as the file spells them, in order and with duplicates. */
	readonly locations: readonly string[];
}

export type M3uTrack = Pick<Track, 'uri' | 'title' | 'artist' | 'durationMs'>;

/** Throws a `FileValidationError` when `text` has neither a header nor an entry. */
export function parseM3u(text: string): M3uPlaylist {
	const lines = text.split(LINE_BREAK_PATTERN).map((line) => line.trim());
	const locations = lines.filter(isLocationLine);
	if (locations.length === 0 && !lines.includes(HEADER_DIRECTIVE)) {
		throw new FileValidationError("This file doesn't list any songs.");
	}
	const nameLine = lines.find((line) => line.startsWith(NAME_DIRECTIVE));
	return { name: nameLine?.slice(NAME_DIRECTIVE.length).trim() || null, locations };
}

export function formatM3u(name: string, tracks: readonly M3uTrack[]): string {
	return [HEADER_DIRECTIVE, NAME_DIRECTIVE + name, ...tracks.map(formatEntry), ''].join('\n');
}

export function getM3uFileName(playlistName: string): string {
	const stem = [...playlistName]
		.slice(0, MAX_FILE_STEM_LENGTH)
		.map((character) => (hasReservedCharacter(character) ? '_' : character))
		.join('');
	return `${stem.replace(/^\./, '_')}.m3u8`;
}

/** A relative path such as "#9 Dream.mp3" is a location, although it starts like a comment. */
function isLocationLine(line: string): boolean {
	if (line.startsWith('#')) return /^#\d/.test(line) && isSupportedAudioPath(line);
	return line !== '';
}

function formatEntry({ uri, title, artist, durationMs }: M3uTrack): string {
	const durationSec = Math.round(durationMs / millisecondsInSecond);
	const label = toSingleLine(artist ? `${artist} - ${title}` : title);
	return `${TRACK_DIRECTIVE}${durationSec},${label}\n${formatLocation(uri)}`;
}

/** Encodes only a URI that a line cannot hold, because many players read plain paths only. */
function formatLocation(uri: string): string {
	if (toSingleLine(uri) === uri) return uri;
	return `${isAbsolutePath(uri) ? 'file://' : ''}${encodePath(uri)}`;
}
