import { z } from 'zod';

import { BYTES_PER_MEGABYTE } from '@/src/domain/storage';

const MAX_TEXT_LENGTH = 1000;
const MAX_LYRICS_LENGTH = 100_000;
const MIN_YEAR = 1000;
const MAX_YEAR = 2100;
const MAX_POSITION_NUMBER = 999;
const MAX_COVER_SIZE_MB = 10;

function createTextSchema(maxLength: number): z.ZodType<string | null> {
	return z
		.string()
		.trim()
		.max(maxLength, `Use at most ${maxLength} characters`)
		.refine((text) => !text.includes('\0'), 'Remove the invisible character or retype the text')
		.transform((text) => text || null)
		.nullable();
}

function parseIntegerText(value: unknown): unknown {
	if (typeof value !== 'string') return value;
	if (value.trim() === '') return null;
	return /^\d+$/.test(value.trim()) ? Number(value) : value;
}

function createIntegerSchema(min: number, max: number): z.ZodType<number | null> {
	const message = `Use ${min} to ${max}`;
	return z.preprocess(
		parseIntegerText,
		z.int(message).min(min, message).max(max, message).nullable()
	);
}

export const coverSchema = z.object({
	bytes: z
		.custom<Uint8Array>((value) => ArrayBuffer.isView(value))
		.refine((bytes) => bytes.length > 0, 'This image is empty')
		.refine(
			(bytes) => bytes.length <= MAX_COVER_SIZE_MB * BYTES_PER_MEGABYTE,
			`Choose an image under ${MAX_COVER_SIZE_MB} MB`
		),
	mimeType: z.enum(['image/jpeg', 'image/png'], 'Choose a JPEG or PNG image'),
});

/** Parses input into `TagEdits`. Blank text removes a tag, and a number may be given as text. */
export const tagEditsSchema = z
	.strictObject({
		title: createTextSchema(MAX_TEXT_LENGTH),
		artist: createTextSchema(MAX_TEXT_LENGTH),
		albumArtist: createTextSchema(MAX_TEXT_LENGTH),
		album: createTextSchema(MAX_TEXT_LENGTH),
		genre: createTextSchema(MAX_TEXT_LENGTH),
		year: createIntegerSchema(MIN_YEAR, MAX_YEAR),
		trackNumber: createIntegerSchema(1, MAX_POSITION_NUMBER),
		discNumber: createIntegerSchema(1, MAX_POSITION_NUMBER),
		lyrics: createTextSchema(MAX_LYRICS_LENGTH),
		cover: coverSchema.nullable(),
	})
	.partial();
