import { describe, expect, it } from 'vitest';

import { formatOverwriteWarning } from '@/src/domain/tags/tag-messages';

const SELECTION = { mixedFields: ['artist'], isCoverMixed: true, fileCount: 8 };

describe('formatOverwriteWarning', () => {
	it('says that an edited mixed field becomes the same', () => {
		expect(formatOverwriteWarning(SELECTION, { artist: 'Moss' })).toBe(
			"Artist will be the same in all 8 songs. This can't be undone."
		);
	});

	it.each([
		[{ artist: null }, "Artist will be removed from all 8 songs. This can't be undone."],
		[{ cover: null }, "Cover will be removed from all 8 songs. This can't be undone."],
	])('describes %j as a removal', (edits, expectedWarning) => {
		expect(formatOverwriteWarning(SELECTION, edits)).toBe(expectedWarning);
	});

	it('returns null when only a shared field is edited', () => {
		expect(formatOverwriteWarning(SELECTION, { album: 'Rain' })).toBeNull();
	});
});
