import type { IFormat } from 'music-metadata';

import type { BufferedFile } from './buffered-file';

/** Holds two frames of 24-bit stereo at the usual block sizes. */
const TAIL_SIZE_BYTES = 64 * 1024;
const SYNC_BYTE = 0xff;
const FIXED_BLOCK_SIZE_BYTE = 0xf8;
const FRAME_NUMBER_OFFSET = 4;
/** Higher codes put the sample rate after the frame number. */
const MAX_COMMON_SAMPLE_RATE_CODE = 11;
const CRC8_POLYNOMIAL = 0x07;
/** Indexed by block size code. 0 marks a reserved code or a size that follows the frame number. */
const BLOCK_SIZES = [
	0, 192, 576, 1152, 2304, 4608, 0, 0, 256, 512, 1024, 2048, 4096, 8192, 16384, 32768,
];

interface FrameHeader {
	readonly frameNumber: number;
	readonly blockSize: number;
}

/** Resolves with true when the frames end before the sample count that the stream declares. */
export async function isFlacTruncated(
	file: BufferedFile,
	{ bitrate, duration = 0, sampleRate = 0 }: IFormat
): Promise<boolean> {
	// The parser computes the bit rate from the bytes that follow the metadata.
	if (!bitrate) return duration > 0;
	const tailSizeBytes = Math.min(file.sizeBytes, TAIL_SIZE_BYTES);
	const tail = await file.readBytes(file.sizeBytes - tailSizeBytes, tailSizeBytes);
	const sampleCount = Math.round(duration * sampleRate);

	let hasFrame = false;
	for (
		let offset = tail.lastIndexOf(SYNC_BYTE);
		offset > 0;
		offset = tail.lastIndexOf(SYNC_BYTE, offset - 1)
	) {
		const header = parseFrameHeader(tail, offset);
		if (!header) continue;
		// The last frame is usually shorter, so the one before it also proves a whole stream.
		if ((header.frameNumber + 2) * header.blockSize >= sampleCount) return false;
		hasFrame = true;
	}
	return hasFrame;
}

/** Returns null unless a header with a fixed, common block size and sample rate is at `offset`. */
function parseFrameHeader(bytes: Uint8Array, offset: number): FrameHeader | null {
	const getByte = (index: number): number => bytes[offset + index] ?? 0;
	const blockSize = BLOCK_SIZES[getByte(2) >> 4];
	if (getByte(1) !== FIXED_BLOCK_SIZE_BYTE || !blockSize) return null;
	if ((getByte(2) & 0x0f) > MAX_COMMON_SAMPLE_RATE_CODE) return null;

	// The frame number has the variable-length encoding of UTF-8.
	const leadingOneCount = Math.clz32(~(getByte(FRAME_NUMBER_OFFSET) << 24));
	const crcIndex = FRAME_NUMBER_OFFSET + Math.max(leadingOneCount, 1);
	let frameNumber = getByte(FRAME_NUMBER_OFFSET) & (0x7f >> leadingOneCount);
	for (let index = FRAME_NUMBER_OFFSET + 1; index < crcIndex; index += 1) {
		frameNumber = frameNumber * 0x40 + (getByte(index) & 0x3f);
	}
	const isValid = computeCrc8(bytes.subarray(offset, offset + crcIndex)) === getByte(crcIndex);
	return isValid ? { frameNumber, blockSize } : null;
}

function computeCrc8(bytes: Uint8Array): number {
	let crc = 0;
	for (const byte of bytes) {
		crc ^= byte;
		for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
			crc = ((crc << 1) ^ (crc & 0x80 ? CRC8_POLYNOMIAL : 0)) & 0xff;
		}
	}
	return crc;
}
