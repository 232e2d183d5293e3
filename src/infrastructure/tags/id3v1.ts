import { concatenateBytes, getCharacterCodes } from '@/src/domain/tags/bytes';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { toTagText } from '@/src/domain/tags/tag-fields';

import type { Id3Frame } from './id3v2-frames';

const TRAILER_LENGTH = 128;
const TEXT_FIELDS = [
	{ field: 'title', frameId: 'TIT2', start: 3, end: 33 },
	{ field: 'artist', frameId: 'TPE1', start: 33, end: 63 },
	{ field: 'album', frameId: 'TALB', start: 63, end: 93 },
	{ field: 'year', frameId: 'TYER', start: 93, end: 97 },
] as const;
const COMMENT_OFFSET = 97;
/** ID3v1.1 ends the comment with a zero byte here and stores the track number after it. */
const TRACK_MARKER_OFFSET = 125;
const TRACK_NUMBER_OFFSET = 126;
const GENRE_OFFSET = 127;
const MAX_BYTE = 0xff;
const NO_GENRE = 0xff;
const LATIN1_ENCODING = 0;
/** An unknown language and an empty description. */
const COMMENT_PREFIX = getCharacterCodes('XXX\0');

/** Copies the trailer's fields byte for byte, since their code page is unknown. */
export function convertId3v1ToFrames(fileBytes: Uint8Array): Id3Frame[] {
	const trailer = fileBytes.subarray(-TRAILER_LENGTH);
	const frames: Id3Frame[] = [];
	function addFrame(id: string, text: ArrayLike<number>, prefix: number[] = []): void {
		if (text.length > 0)
			frames.push({ id, body: concatenateBytes([[LATIN1_ENCODING], prefix, text]) });
	}

	for (const { frameId, start, end } of TEXT_FIELDS) {
		addFrame(frameId, trimPadding(trailer.subarray(start, end)));
	}
	addFrame('COMM', trimPadding(trailer.subarray(COMMENT_OFFSET, GENRE_OFFSET)), COMMENT_PREFIX);
	if (trailer[TRACK_MARKER_OFFSET] === 0 && trailer[TRACK_NUMBER_OFFSET] !== 0) {
		addFrame('TRCK', getCharacterCodes(`${trailer[TRACK_NUMBER_OFFSET]}`));
	}
	if (trailer[GENRE_OFFSET] !== NO_GENRE) {
		addFrame('TCON', getCharacterCodes(`(${trailer[GENRE_OFFSET]})`));
	}
	return frames;
}

/** Updates the trailer in place. A value that ID3v1 cannot represent is left to the ID3v2 tag. */
export function updateId3v1Trailer(fileBytes: Uint8Array, edits: TagEdits): void {
	const trailer = fileBytes.subarray(-TRAILER_LENGTH);
	for (const { field, start, end } of TEXT_FIELDS) {
		if (edits[field] === undefined) continue;
		const codes = getCharacterCodes(toTagText(edits[field]));
		trailer.fill(0, start, end);
		if (codes.every((code) => code <= MAX_BYTE))
			trailer.set(codes.slice(0, end - start), start);
	}
	if (edits.trackNumber !== undefined && trailer[TRACK_MARKER_OFFSET] === 0) {
		const trackNumber = edits.trackNumber ?? 0;
		trailer[TRACK_NUMBER_OFFSET] = trackNumber <= MAX_BYTE ? trackNumber : 0;
	}
	if (edits.genre !== undefined) trailer[GENRE_OFFSET] = NO_GENRE;
}

function trimPadding(bytes: Uint8Array): number[] {
	const [text = ''] = String.fromCharCode(...bytes).split('\0');
	return getCharacterCodes(text.replace(/ +$/, ''));
}
