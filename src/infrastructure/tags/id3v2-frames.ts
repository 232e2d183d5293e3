import { concatenateBytes, getCharacterCodes } from '@/src/domain/tags/bytes';

const ID3V2_HEADER_LENGTH = 10;

const SYNCHSAFE_BASE = 0x80;
const BYTE_BASE = 0x100;
const UNSYNCHRONISATION_FLAG = 0x80;
/** In ID3v2.2 this flag marks a compressed tag, for which no scheme was ever defined. */
const EXTENDED_HEADER_FLAG = 0x40;
const FRAME_LAYOUTS = {
	2: { idEnd: 3, sizeEnd: 6, headerLength: 6 },
	3: { idEnd: 4, sizeEnd: 8, headerLength: 10 },
} as const;

export interface Id3Frame {
	readonly id: string;
	readonly flags?: Uint8Array;
	readonly body: Uint8Array;
}

export interface Id3Tag {
	readonly frames: readonly Id3Frame[];
	readonly endOffset: number;
	/** False with unsynchronisation, an empty frame or nonzero padding. */
	readonly isCanonical: boolean;
}

/** Returns the major version of the leading ID3v2 tag, or null without one. */
export function getId3v2Version(bytes: Uint8Array): number | null {
	return String.fromCharCode(...bytes.subarray(0, 3)) === 'ID3' ? (bytes[3] ?? null) : null;
}

/** Splits the leading tag into undecoded frames. See https://id3.org/id3v2.3.0, section 3. */
export function readId3Tag(bytes: Uint8Array, version: 2 | 3): Id3Tag {
	const tagFlags = bytes[5] ?? 0;
	const endOffset =
		ID3V2_HEADER_LENGTH + decodeSize(bytes.subarray(6, ID3V2_HEADER_LENGTH), SYNCHSAFE_BASE);
	const isUnsynchronised = (tagFlags & UNSYNCHRONISATION_FLAG) !== 0;
	let unread = bytes.subarray(ID3V2_HEADER_LENGTH, endOffset);
	if (isUnsynchronised) unread = removeUnsynchronisation(unread);
	if (tagFlags & EXTENDED_HEADER_FLAG) {
		if (version === 2) throw new Error('The ID3v2.2 tag is compressed');
		unread = unread.subarray(4 + decodeSize(unread.subarray(0, 4), BYTE_BASE));
	}

	const frames: Id3Frame[] = [];
	while (unread.length > 0 && unread[0] !== 0) {
		const frame = readFrame(unread, version);
		frames.push(frame);
		unread = unread.subarray(FRAME_LAYOUTS[version].headerLength + frame.body.length);
	}
	const nonEmptyFrames = frames.filter(({ body }) => body.length > 0);
	const isCanonical =
		!isUnsynchronised && nonEmptyFrames.length === frames.length && !unread.some(Boolean);
	return { frames: nonEmptyFrames, endOffset, isCanonical };
}

export function encodeId3v23Tag(frames: readonly Id3Frame[]): Uint8Array {
	const frameBytes = concatenateBytes(
		frames.flatMap(({ id, flags = [0, 0], body }) => [
			getCharacterCodes(id),
			encodeSize(body.length, BYTE_BASE),
			flags,
			body,
		])
	);
	const header = [...getCharacterCodes('ID3'), 3, 0, 0];
	return concatenateBytes([header, encodeSize(frameBytes.length, SYNCHSAFE_BASE), frameBytes]);
}

function readFrame(bytes: Uint8Array, version: 2 | 3): Id3Frame {
	const { idEnd, sizeEnd, headerLength } = FRAME_LAYOUTS[version];
	const id = String.fromCharCode(...bytes.subarray(0, idEnd));
	const frameLength = headerLength + decodeSize(bytes.subarray(idEnd, sizeEnd), BYTE_BASE);
	if (frameLength > bytes.length) {
		throw new Error(`ID3 frame ${id} with frameLength ${frameLength} exceeds its tag`);
	}
	const flags = bytes.subarray(sizeEnd, headerLength);
	return { id, flags, body: bytes.subarray(headerLength, frameLength) };
}

function removeUnsynchronisation(bytes: Uint8Array): Uint8Array {
	return bytes.filter((byte, index) => byte !== 0 || bytes[index - 1] !== 0xff);
}

function decodeSize(digits: Uint8Array, base: number): number {
	return digits.reduce((size, digit) => size * base + digit, 0);
}

function encodeSize(size: number, base: number): number[] {
	return [3, 2, 1, 0].map((exponent) => Math.floor(size / base ** exponent) % base);
}
