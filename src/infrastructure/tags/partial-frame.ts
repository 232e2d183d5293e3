import type { IFormat } from 'music-metadata';

import type { BufferedFile } from './buffered-file';
import { readStreamSizeRatio } from './mpeg-truncation';

/** Holds five frames at the highest MP3 bit rate. */
const TAIL_SIZE_BYTES = 8 * 1024;
/** Audio data can resemble a header, but hardly this many that follow each other. */
const MIN_FRAME_COUNT = 4;
const SYNC_BYTE = 0xff;

const PROTECTION_FLAG = 0x01;
const ADTS_SYNC_MASK = 0xf6;
const ADTS_SYNC_BITS = 0xf0;
const BYTES_PER_KILOBIT = 125;

interface Mp3Version {
	readonly samplesPerFrame: number;
	readonly sampleRates: readonly number[];
	readonly bitRatesKbps: readonly number[];
}

/** MPEG-1 and MPEG-2 Layer III, by the second header byte with `PROTECTION_FLAG` set. */
const MP3_VERSIONS: Partial<Record<number, Mp3Version>> = {
	0xfb: {
		samplesPerFrame: 1152,
		sampleRates: [44_100, 48_000, 32_000],
		bitRatesKbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
	},
	0xf3: {
		samplesPerFrame: 576,
		sampleRates: [22_050, 24_000, 16_000],
		bitRatesKbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
	},
};

/** Resolves with true when an MP3 or ADTS stream that is not known to be whole ends inside a frame. */
export async function hasPartialLastFrame(
	file: BufferedFile,
	{ container = '', tagTypes }: IFormat
): Promise<boolean> {
	if (container !== 'MPEG' && !container.startsWith('ADTS')) return false;
	// Truncation removes a trailing tag, whereas some taggers write one over the last frame.
	if (tagTypes.includes('ID3v1') || tagTypes.includes('APEv2')) return false;
	if (((await readStreamSizeRatio(file)) ?? 0) >= 1) return false;

	const tail = await file.readBytes(
		Math.max(file.sizeBytes - TAIL_SIZE_BYTES, 0),
		TAIL_SIZE_BYTES
	);
	for (
		let start = tail.indexOf(SYNC_BYTE);
		start >= 0;
		start = tail.indexOf(SYNC_BYTE, start + 1)
	) {
		const endOffset = findEndOfFrames(tail, start);
		if (endOffset !== null) return endOffset > tail.length;
	}
	return false;
}

/** Returns where the frames at `startOffset` end, or null for fewer than `MIN_FRAME_COUNT`. */
function findEndOfFrames(bytes: Uint8Array, startOffset: number): number | null {
	let offset = startOffset;
	for (let frameCount = 0; ; frameCount += 1) {
		const frameLength = parseFrameLength(bytes, offset);
		if (frameLength === 0) return frameCount >= MIN_FRAME_COUNT ? offset : null;
		offset += frameLength;
	}
}

/** Returns 0 unless an MP3 or ADTS frame header is at `offset`. */
function parseFrameLength(bytes: Uint8Array, offset: number): number {
	const getByte = (index: number): number => bytes[offset + index] ?? 0;
	if (getByte(0) !== SYNC_BYTE) return 0;
	if ((getByte(1) & ADTS_SYNC_MASK) === ADTS_SYNC_BITS)
		return ((getByte(3) & 0b11) << 11) | (getByte(4) << 3) | (getByte(5) >> 5);

	const version = MP3_VERSIONS[getByte(1) | PROTECTION_FLAG];
	const bitRateKbps = version?.bitRatesKbps[getByte(2) >> 4];
	const sampleRate = version?.sampleRates[(getByte(2) >> 2) & 0b11];
	if (!version || !bitRateKbps || !sampleRate) return 0;
	const paddingLength = (getByte(2) >> 1) & 1;
	const bytesPerSecond = bitRateKbps * BYTES_PER_KILOBIT;
	return Math.floor((bytesPerSecond * version.samplesPerFrame) / sampleRate) + paddingLength;
}
