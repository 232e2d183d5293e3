import { parseBuffer, updateBuffer, type IAudioMetadata, type TagPatch } from 'music-metadata';

import { concatenateBytes } from '@/src/domain/tags/bytes';
import type { TagEdits } from '@/src/domain/tags/tag-edits';

import { replaceFrontCover } from './cover-pictures';
import { convertId3v1ToFrames, updateId3v1Trailer } from './id3v1';
import { encodeId3Tag, getId3v2Flags, getId3v2Version, readId3Tag } from './id3v2-frames';
import { upgradeId3v22Frame } from './id3v22';
import { findNativeTags } from './native-tags';
import { CUSTOM_LYRICS_TAG_PATTERN } from './stored-lyrics';

const ID3_CONTAINER_PATTERN = /^(MPEG$|ADTS)/;

export async function applyTagEdits(
	bytes: Uint8Array,
	format: string,
	edits: TagEdits
): Promise<Uint8Array> {
	const metadata = await parseBuffer(
		bytes,
		{ path: `file.${format}` },
		{ skipCovers: edits.cover === undefined }
	);
	const { container = '', tagTypes } = metadata.format;
	const hasId3v1 = tagTypes.includes('ID3v1');

	const updatedBytes = await updateBuffer(
		ID3_CONTAINER_PATTERN.test(container) ? normalizeId3Tag(bytes, hasId3v1) : bytes,
		createPatch(edits, metadata),
		// A new tag is ID3v2.3, which more players read.
		{ id3Version: tagTypes.includes('ID3v2.4') ? 4 : 3, id3v23Separator: '' }
	);
	// music-metadata leaves the trailer as it was, so a cleared field would be read from it again.
	if (hasId3v1) updateId3v1Trailer(updatedBytes, edits);
	return updatedBytes;
}

/**
 * Gives the file a leading tag that music-metadata edits frame by frame. Its own `replaceId3`
 * option would drop the frames that it does not map to a common field.
 */
function normalizeId3Tag(bytes: Uint8Array, hasId3v1: boolean): Uint8Array {
	const version = getId3v2Version(bytes);
	if (version === null && hasId3v1) {
		// Most players ignore the trailer once an ID3v2 tag exists, so that tag needs every field.
		return concatenateBytes([encodeId3Tag(convertId3v1ToFrames(bytes), 3), bytes]);
	}
	if (version === 4 && getId3v2Flags(bytes) === 0) return removeEmptyId3v24Frames(bytes);
	if (version !== 2 && version !== 3) return bytes;

	const { frames, endOffset, isCanonical } = readId3Tag(bytes, version);
	if (version === 3 && isCanonical) return bytes;
	const upgradedFrames = version === 2 ? frames.map(upgradeId3v22Frame) : frames;
	return concatenateBytes([encodeId3Tag(upgradedFrames, 3), bytes.subarray(endOffset)]);
}

function removeEmptyId3v24Frames(bytes: Uint8Array): Uint8Array {
	const { frames, endOffset, isCanonical, hasZeroPadding } = readId3Tag(bytes, 4);
	// Some taggers write sizes that are not synchsafe, so apparent padding may hold more frames.
	if (isCanonical || !hasZeroPadding) return bytes;
	return concatenateBytes([encodeId3Tag(frames, 4), bytes.subarray(endOffset)]);
}

function createPatch(edits: TagEdits, { common, native }: IAudioMetadata): TagPatch {
	const { genre, cover, ...commonEdits } = edits;
	const patch: TagPatch = { ...commonEdits, genres: genre };
	// These tags duplicate an edited one, and would keep its old value.
	if (edits.artist !== undefined) patch.artists = null;
	if (edits.albumArtist !== undefined) patch.albumArtists = null;
	if (edits.year !== undefined && native.vorbis) patch.native = { YEAR: null };
	if (edits.lyrics !== undefined) {
		for (const { id } of findNativeTags(native, CUSTOM_LYRICS_TAG_PATTERN))
			patch.native = { ...patch.native, [id]: null };
	}
	if (cover !== undefined) patch.picture = replaceFrontCover(common.picture ?? [], cover);
	return patch;
}
