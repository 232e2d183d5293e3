import type { IAudioMetadata } from 'music-metadata';

import type { BufferedFile } from './buffered-file';
import { isFlacTruncated } from './flac-truncation';
import { isMpegTruncated } from './mpeg-truncation';

/** music-metadata reports a truncated Ogg or WAV file only in the text of a warning. */
const TRUNCATION_WARNING_PATTERN = /End-of-stream|exceeding file length/;

/** Resolves with false for a stream that declares no length, such as MP3 without a Xing header. */
export async function isTruncated(
	file: BufferedFile,
	{ format, quality }: IAudioMetadata
): Promise<boolean> {
	if (quality.warnings.some(({ message }) => TRUNCATION_WARNING_PATTERN.test(message)))
		return true;
	if (format.container === 'FLAC') return isFlacTruncated(file, format);
	return format.container === 'MPEG' && isMpegTruncated(file);
}
