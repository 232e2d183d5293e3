import { z } from 'zod';

import type { TagEdits } from './tag-edits';
import { TAG_FIELDS, type TagField, type TagTexts } from './tag-fields';
import { tagEditsSchema } from './tag-schema';

/** A mixed field starts empty, which keeps each file's value; null clears it in every file. */
export type TagFormValues = Record<TagField, string | null>;

/**
 * Validates and outputs only the changed fields, so an unusual stored value blocks no save.
 * `staleFields` always count as changed, so that typing the initial text undoes a partial save.
 */
export function createTagFormSchema(
	initialTexts: TagTexts,
	staleFields: readonly TagField[]
): z.ZodType<TagEdits, TagFormValues> {
	function pickChangedValues(values: TagFormValues): z.input<typeof tagEditsSchema> {
		const changedFields = TAG_FIELDS.filter(
			(field) => staleFields.includes(field) || values[field]?.trim() !== initialTexts[field]
		);
		return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
	}

	return z.custom<TagFormValues>().transform(pickChangedValues).pipe(tagEditsSchema);
}
