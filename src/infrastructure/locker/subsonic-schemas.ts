import { z } from 'zod';

/** Some servers write an id or a title that looks like a number as a JSON number. */
const textSchema = z.union([z.string(), z.number()]).transform(String);

// An optional field of the wrong type is dropped, so one malformed tag does not fail a whole sync.
const optionalTextSchema = textSchema.optional().catch(undefined);
const optionalNumberSchema = z.number().optional().catch(undefined);

/** The key of an empty list is absent, and older servers unwrap a list of one. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
	return z.preprocess((value) => [value ?? []].flat(), z.array(itemSchema)).default([]);
}

const trackSchema = z.object({
	id: textSchema,
	title: optionalTextSchema,
	artist: optionalTextSchema,
	displayAlbumArtist: optionalTextSchema,
	album: optionalTextSchema,
	albumId: optionalTextSchema,
	genre: optionalTextSchema,
	coverArt: optionalTextSchema,
	suffix: optionalTextSchema,
	type: optionalTextSchema,
	year: optionalNumberSchema,
	track: optionalNumberSchema,
	discNumber: optionalNumberSchema,
	duration: optionalNumberSchema,
	size: optionalNumberSchema,
	isVideo: z.boolean().nullish(),
	replayGain: z
		.object({
			trackGain: optionalNumberSchema,
			trackPeak: optionalNumberSchema,
			albumGain: optionalNumberSchema,
			albumPeak: optionalNumberSchema,
		})
		.nullish(),
});

const albumSchema = z.object({ id: textSchema, artist: optionalTextSchema });
const trackListSchema = z.object({ song: createListSchema(trackSchema) });

const responseSchema = z.object({
	status: z.enum(['ok', 'failed']),
	error: z.object({ code: z.coerce.number() }).optional(),
	albumList2: z.object({ album: createListSchema(albumSchema) }).optional(),
	searchResult3: trackListSchema.optional(),
	album: trackListSchema.optional(),
});

export const envelopeSchema = z
	.object({ 'subsonic-response': responseSchema })
	.transform((envelope) => envelope['subsonic-response']);

export type SubsonicTrack = z.infer<typeof trackSchema>;
export type SubsonicAlbum = z.infer<typeof albumSchema>;
export type SubsonicResponse = z.infer<typeof responseSchema>;
