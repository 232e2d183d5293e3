import type { BufferedFile } from './buffered-file';
import { getId3v2TagLength, ID3V2_HEADER_LENGTH } from './id3v2-frames';

/** Covers the frame header, the side information and the Xing header up to its stream size. */
const FRAME_PREFIX_LENGTH = 56;
const XING_HEADER_PATTERN = /Xing|Info/;
const FLAGS_OFFSET = 4;
const STREAM_SIZE_OFFSET = 12;
const FRAME_COUNT_AND_SIZE_FLAGS = 0b11;
/** Encoders differ in whether the stream size counts tags and the Xing frame. */
const MIN_SIZE_RATIO = 0.95;

/** Resolves with true when the stream is shorter than its first frame declares. */
export async function isMpegTruncated(file: BufferedFile): Promise<boolean> {
	return ((await readStreamSizeRatio(file)) ?? 1) < MIN_SIZE_RATIO;
}

/** Resolves with the stream's actual size over its declared size, or null if it declares none. */
export async function readStreamSizeRatio(file: BufferedFile): Promise<number | null> {
	const streamOffset = getId3v2TagLength(await file.readBytes(0, ID3V2_HEADER_LENGTH));
	if (streamOffset >= file.sizeBytes) return 0;
	const declaredSizeBytes = parseStreamSize(
		await file.readBytes(streamOffset, FRAME_PREFIX_LENGTH)
	);
	if (!declaredSizeBytes) return null;
	if (declaredSizeBytes === file.sizeBytes) return 1;
	return (file.sizeBytes - streamOffset) / declaredSizeBytes;
}

function parseStreamSize(frame: Uint8Array): number | null {
	const headerOffset = String.fromCharCode(...frame).search(XING_HEADER_PATTERN);
	const sizeOffset = headerOffset + STREAM_SIZE_OFFSET;
	if (headerOffset < 0 || sizeOffset + Uint32Array.BYTES_PER_ELEMENT > frame.length) return null;
	const view = new DataView(frame.buffer, frame.byteOffset, frame.byteLength);
	const flags = view.getUint32(headerOffset + FLAGS_OFFSET) & FRAME_COUNT_AND_SIZE_FLAGS;
	return flags === FRAME_COUNT_AND_SIZE_FLAGS ? view.getUint32(sizeOffset) : null;
}
