import { describe, expect, it } from 'vitest';

import { EMPTY_FILE_TAGS } from '@/src/domain/scan/track-record';
import { getTagTexts, type TagField } from '@/src/domain/tags/tag-fields';
import { createTagFormSchema, type TagFormValues } from '@/src/domain/tags/tag-form';

const INITIAL_TEXTS = getTagTexts({ ...EMPTY_FILE_TAGS, title: 'Untitled', year: 9999 });

function parseForm(values: Partial<TagFormValues>, staleFields: TagField[] = []) {
	return createTagFormSchema(INITIAL_TEXTS, staleFields).safeParse({
		...INITIAL_TEXTS,
		...values,
	});
}

describe('createTagFormSchema', () => {
	it('outputs the changed field alone, despite an out-of-range stored year', () => {
		expect(parseForm({ title: ' Rain ' }).data).toEqual({ title: 'Rain' });
	});

	it('outputs the initial text of a stale field', () => {
		expect(parseForm({}, ['title']).data).toEqual({ title: 'Untitled' });
	});

	it('clears an emptied field', () => {
		expect(parseForm({ title: ' ', year: '' }).data).toEqual({ title: null, year: null });
	});

	it('clears an initially empty field only for null', () => {
		expect(parseForm({ album: ' ', genre: null }).data).toEqual({ genre: null });
	});

	it.each([
		['year', '1000', 1000],
		['year', '2100', 2100],
		['trackNumber', '01', 1],
		['discNumber', '999', 999],
	])('accepts %s %s', (field, text, expectedValue) => {
		expect(parseForm({ [field]: text }).data).toEqual({ [field]: expectedValue });
	});

	it.each([
		['year', '999', 'Use 1000 to 2100'],
		['year', '2101', 'Use 1000 to 2100'],
		['year', '2e3', 'Use 1000 to 2100'],
		['trackNumber', '0', 'Use 1 to 999'],
		['trackNumber', '1000', 'Use 1 to 999'],
		['discNumber', '1.5', 'Use 1 to 999'],
	])('rejects %s %s', (field, text, message) => {
		expect(parseForm({ [field]: text }).error?.issues).toMatchObject([
			{ path: [field], message },
		]);
	});
});
