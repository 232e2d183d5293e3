import { FileValidationError } from '@/src/domain/files/failure-reason';
import { BYTES_PER_MEGABYTE } from '@/src/domain/storage';

import type { PickedFile } from './ports/file-picker';

const ENCODING_MESSAGE =
	"This file isn't UTF-8 text. If it's the right file, save it again with UTF-8 encoding.";

/** Rejects with a `FileValidationError` when `file` exceeds `maxSizeMb` or is not UTF-8 text. */
export async function readTextFile(file: PickedFile, maxSizeMb: number): Promise<string> {
	assertFileSize(file.sizeBytes, maxSizeMb);
	const bytes = await file.readBytes();
	// A document provider may report no size.
	assertFileSize(bytes.length, maxSizeMb);

	const text = decodeUtf8(bytes);
	// NUL is valid UTF-8, but only binary and UTF-16 files contain it.
	if (text.includes('\0')) throw new FileValidationError(ENCODING_MESSAGE);
	return text;
}

export function assertFileSize(sizeBytes: number, maxSizeMb: number): void {
	if (sizeBytes > maxSizeMb * BYTES_PER_MEGABYTE) {
		throw new FileValidationError(`This file is larger than the ${maxSizeMb} MB limit.`);
	}
}

function decodeUtf8(bytes: Uint8Array): string {
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch (error) {
		throw new FileValidationError(ENCODING_MESSAGE, { cause: error });
	}
}
