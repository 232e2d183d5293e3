import { lrcToLyrics, lyricsToLrc, type IAudioMetadata } from 'music-metadata';

const LYRICS_TAG_PATTERN = /^(USLT|ULT|©lyr|(UNSYNCED)?LYRICS)$/i;

/**
 * Prefers time-stamped lyrics, as LRC text. They come from the native tag where possible, because
 * `common.lyrics` has lost LRC headers such as `[offset:]`, which an edit would then delete.
 */
export function getStoredLyrics({
	common: { lyrics = [] },
	native,
}: IAudioMetadata): string | null {
	const storedLrcTexts = Object.values(native)
		.flat()
		.filter(({ id }) => LYRICS_TAG_PATTERN.test(id))
		.map(({ value }) => getNativeText(value))
		.filter((text) => lrcToLyrics(text) !== undefined);
	const texts = [
		...storedLrcTexts,
		...lyrics.map((entry) => lyricsToLrc(entry)),
		...lyrics.map(({ text }) => text),
	];
	return texts.find((text) => text?.trim()) ?? null;
}

function getNativeText(value: unknown): string {
	const text =
		typeof value === 'object' && value !== null && 'text' in value ? value.text : value;
	return typeof text === 'string' ? text : '';
}
