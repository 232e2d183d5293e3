import type { IAudioMetadata } from 'music-metadata';

import type { BufferedFile } from './buffered-file';
import { isFlacTruncated } from './flac-truncation';
import { isMpegTruncated } from './mpeg-truncation';

/** music-metadata reports a truncated Ogg or WAV file only in the text of a warning. */
const TRUNCATION_WARNING_PATTERN = /End-of-stream|exceeding file length/;
/** A recorder that cannot seek writes the maximum size. */
const STREAMED_WAV_HEADER = 'RIFF\xFF\xFF\xFF\xFF';

/** Resolves with false for a stream that declares no length, such as MP3 without a Xing header. */
export async function isTruncated(
	file: BufferedFile,
	{ format, quality }: IAudioMetadata
): Promise<boolean> {
	if (quality.warnings.some(({ message }) => TRUNCATION_WARNING_PATTERN.test(message)))
		return !(await isStreamedWav(file));
	if (format.container === 'FLAC') return isFlacTruncated(file, format);
	return format.container === 'MPEG' && isMpegTruncated(file);
}

async function isStreamedWav(file: BufferedFile): Promise<boolean> {
	const header = await file.readBytes(0, STREAMED_WAV_HEADER.length);
	return String.fromCharCode(...header) === STREAMED_WAV_HEADER;
}
