import { concatenateBytes, getCharacterCodes, isSameBytes } from '@/src/domain/tags/bytes';

export const ID3V2_HEADER_LENGTH = 10;

const SYNCHSAFE_BASE = 0x80;
const BYTE_BASE = 0x100;
const UNSYNCHRONISATION_FLAG = 0x80;
/** In ID3v2.2 this flag marks a compressed tag, for which no scheme was ever defined. */
const EXTENDED_HEADER_FLAG = 0x40;
const FRAME_LAYOUTS = {
	2: { idEnd: 3, sizeEnd: 6, headerLength: 6, sizeBase: BYTE_BASE },
	3: { idEnd: 4, sizeEnd: 8, headerLength: 10, sizeBase: BYTE_BASE },
	4: { idEnd: 4, sizeEnd: 8, headerLength: 10, sizeBase: SYNCHSAFE_BASE },
} as const;
/** The MP3ext tagger pads with its own name. */
const TEXT_PADDING = Uint8Array.from(getCharacterCodes('MP3ext'));

type Id3Version = keyof typeof FRAME_LAYOUTS;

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
	readonly hasZeroPadding: boolean;
}

/** Returns the major version of the leading ID3v2 tag, or null without one. */
export function getId3v2Version(bytes: Uint8Array): number | null {
	return String.fromCharCode(...bytes.subarray(0, 3)) === 'ID3' ? (bytes[3] ?? null) : null;
}

/** Returns the length of the leading ID3v2 tag with its header, or 0 without one. */
export function getId3v2TagLength(bytes: Uint8Array): number {
	if (getId3v2Version(bytes) === null) return 0;
	return ID3V2_HEADER_LENGTH + decodeSize(bytes.subarray(6, ID3V2_HEADER_LENGTH), SYNCHSAFE_BASE);
}

export function getId3v2Flags(bytes: Uint8Array): number {
	return bytes[5] ?? 0;
}

/**
 * Splits the leading tag into undecoded frames. A version 4 tag must have no flag set. See
 * https://id3.org/id3v2.3.0, section 3.
 */
export function readId3Tag(bytes: Uint8Array, version: Id3Version): Id3Tag {
	const tagFlags = getId3v2Flags(bytes);
	const endOffset = getId3v2TagLength(bytes);
	const isUnsynchronised = (tagFlags & UNSYNCHRONISATION_FLAG) !== 0;
	let unread = bytes.subarray(ID3V2_HEADER_LENGTH, endOffset);
	if (isUnsynchronised) unread = removeUnsynchronisation(unread);
	if (tagFlags & EXTENDED_HEADER_FLAG) {
		if (version === 2) throw new Error('The ID3v2.2 tag is compressed');
		unread = unread.subarray(4 + decodeSize(unread.subarray(0, 4), BYTE_BASE));
	}

	const frames: Id3Frame[] = [];
	while (unread.length > 0 && !isPadding(unread)) {
		const frame = readFrame(unread, version);
		frames.push(frame);
		unread = unread.subarray(FRAME_LAYOUTS[version].headerLength + frame.body.length);
	}
	const nonEmptyFrames = frames.filter(({ body }) => body.length > 0);
	const hasZeroPadding = !unread.some(Boolean);
	const isCanonical =
		!isUnsynchronised && nonEmptyFrames.length === frames.length && hasZeroPadding;
	return { frames: nonEmptyFrames, endOffset, isCanonical, hasZeroPadding };
}

export function encodeId3Tag(frames: readonly Id3Frame[], version: 3 | 4): Uint8Array {
	const frameBytes = concatenateBytes(
		frames.flatMap(({ id, flags = [0, 0], body }) => [
			getCharacterCodes(id),
			encodeSize(body.length, FRAME_LAYOUTS[version].sizeBase),
			flags,
			body,
		])
	);
	const header = [...getCharacterCodes('ID3'), version, 0, 0];
	return concatenateBytes([header, encodeSize(frameBytes.length, SYNCHSAFE_BASE), frameBytes]);
}

function isPadding(bytes: Uint8Array): boolean {
	return bytes[0] === 0 || isSameBytes(bytes.subarray(0, TEXT_PADDING.length), TEXT_PADDING);
}

function readFrame(bytes: Uint8Array, version: Id3Version): Id3Frame {
	const { idEnd, sizeEnd, headerLength, sizeBase } = FRAME_LAYOUTS[version];
	const id = String.fromCharCode(...bytes.subarray(0, idEnd));
	const frameLength = headerLength + decodeSize(bytes.subarray(idEnd, sizeEnd), sizeBase);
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
