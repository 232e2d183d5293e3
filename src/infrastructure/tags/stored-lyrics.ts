import { lrcToLyrics, lyricsToLrc, type IAudioMetadata } from 'music-metadata';

import { findNativeTags } from './native-tags';

const LYRICS_TAG_PATTERN = /^(USLT|ULT|©lyr|(UNSYNCED)?LYRICS)$/i;
/** Where FFmpeg puts lyrics when it converts a file. music-metadata does not map these tags. */
export const CUSTOM_LYRICS_TAG_PATTERN = /^(TXXX:(USLT|(UNSYNCED)?LYRICS)|(TXXX:)?LYRICS-.+)$/i;

/**
 * Prefers time-stamped lyrics, as LRC text. They come from the native tag where possible, because
 * `common.lyrics` has lost LRC headers such as `[offset:]`, which an edit would then delete.
 */
export function getStoredLyrics({
	common: { lyrics = [] },
	native,
}: IAudioMetadata): string | null {
	const getTexts = (idPattern: RegExp): string[] =>
		findNativeTags(native, idPattern).map(({ value }) => getNativeText(value));
	const texts = [
		...getTexts(LYRICS_TAG_PATTERN).filter((text) => lrcToLyrics(text) !== undefined),
		...lyrics.map((entry) => lyricsToLrc(entry)),
		...lyrics.map(({ text }) => text),
		...getTexts(CUSTOM_LYRICS_TAG_PATTERN),
	];
	return texts.find((text) => text?.trim()) ?? null;
}

function getNativeText(value: unknown): string {
	const text =
		typeof value === 'object' && value !== null && 'text' in value ? value.text : value;
	return typeof text === 'string' ? text : '';
}
