import { getArtistCredit } from '@/src/domain/scan/artist-credit';

import type { FileTags } from './file-tags';
import type { TagEdits } from './tag-edits';

export type TagField = Exclude<keyof TagEdits, 'cover'>;

/** An absent tag is the empty string. */
export type TagTexts = Readonly<Record<TagField, string>>;

export const TAG_FIELD_LABELS: TagTexts = {
	title: 'Title',
	artist: 'Artist',
	albumArtist: 'Album artist',
	album: 'Album',
	genre: 'Genre',
	year: 'Year',
	trackNumber: 'Track number',
	discNumber: 'Disc number',
	lyrics: 'Lyrics',
};

export const TAG_FIELDS = Object.keys(TAG_FIELD_LABELS) as readonly TagField[];

export function toTagText(value: string | number | null): string {
	return String(value ?? '').trim();
}

export function getTagTexts(tags: FileTags, blankFields: readonly TagField[] = []): TagTexts {
	const values = { ...tags, artist: getArtistCredit(tags.artists) };
	return Object.fromEntries(
		TAG_FIELDS.map((field) => [
			field,
			blankFields.includes(field) ? '' : toTagText(values[field]),
		])
	) as TagTexts;
}
