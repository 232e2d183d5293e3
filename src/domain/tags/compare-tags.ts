import { isSameBytes } from './bytes';
import type { CoverImage, FileTags } from './file-tags';
import type { TagEdits } from './tag-edits';
import { getTagTexts, TAG_FIELDS, toTagText, type TagField } from './tag-fields';

/** About one MP3 frame. The duration of a constant-bitrate file is estimated from its size. */
const DURATION_TOLERANCE_MS = 30;

interface TaggedContents {
	readonly tags: FileTags;
	readonly cover: CoverImage | null;
}

/** Drops the edits that `tags` already satisfies, which keeps a full date or a second genre. */
export function omitRedundantEdits(edits: TagEdits, tags: FileTags): TagEdits {
	const entries = listDifferingFields(edits, tags).map((field) => [field, edits[field]]);
	return { ...Object.fromEntries(entries), cover: edits.cover };
}

/** Names each property of `updated` that is not that of `original` with `edits` applied. */
export function listMismatches(
	original: TaggedContents,
	edits: TagEdits,
	updated: TaggedContents
): string[] {
	const expectedValues = { ...getTagTexts(original.tags), ...edits };
	const updatedTexts = getTagTexts(updated.tags);
	const mismatches: string[] = TAG_FIELDS.filter(
		(field) => !isEquivalentText(field, toTagText(expectedValues[field]), updatedTexts[field])
	);
	const durationChangeMs = (updated.tags.durationMs ?? 0) - (original.tags.durationMs ?? 0);
	if (Math.abs(durationChangeMs) > DURATION_TOLERANCE_MS) mismatches.push('durationMs');
	if (!isCoverApplied(original.cover, edits.cover, updated.cover)) mismatches.push('cover');
	return mismatches;
}

function listDifferingFields(edits: TagEdits, tags: FileTags): TagField[] {
	const texts = getTagTexts(tags);
	return TAG_FIELDS.filter(
		(field) => edits[field] !== undefined && toTagText(edits[field]) !== texts[field]
	);
}

function isEquivalentText(field: TagField, firstText: string, secondText: string): boolean {
	if (field !== 'lyrics') return firstText === secondText;
	return getLyricsKey(firstText) === getLyricsKey(secondText);
}

/** Reading LRC text reformats its bracketed tags, and expands and reorders repeated lines. */
function getLyricsKey(lyrics: string): string {
	const lines = lyrics.split(/[\r\n]/).map((line) => line.replace(/\[.*?\]/g, '').trim());
	return [...new Set(lines.filter(Boolean))].sort().join('\n');
}

function isCoverApplied(
	original: CoverImage | null,
	edit: TagEdits['cover'],
	updated: CoverImage | null
): boolean {
	// After a removal, another of the file's pictures may become its cover.
	if (edit === null) return updated === null || !isSameCover(original, updated);
	return isSameCover(edit ?? original, updated);
}

function isSameCover(first: CoverImage | null, second: CoverImage | null): boolean {
	return first && second ? isSameBytes(first.bytes, second.bytes) : first === second;
}
