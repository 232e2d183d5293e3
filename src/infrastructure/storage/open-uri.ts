import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { RandomAccessFile } from '@/src/application/ports/file-storage';
import { clampNumber } from '@/src/domain/clamp-number';
import { logError } from '@/src/domain/log-error';

/** Each native call copies its bytes to the Java heap, which a whole file could exhaust. */
export const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

/** Opens a `file:` or `content:` URI. No call on the result blocks the JavaScript thread. */
export async function openUri(uri: string): Promise<RandomAccessFile> {
	const { descriptorId, sizeBytes } = await SpindleStorage.openDescriptor(uri);
	return {
		sizeBytes,
		readBytes: (offset, length) =>
			readRange(descriptorId, offset, clampNumber(length, 0, sizeBytes - offset)),
		close() {
			SpindleStorage.closeDescriptor(descriptorId).catch((error: unknown) =>
				logError(`closeDescriptor failed for uri ${uri}`, error)
			);
		},
	};
}

async function readRange(
	descriptorId: number,
	offset: number,
	length: number
): Promise<Uint8Array> {
	if (length <= CHUNK_SIZE_BYTES)
		return SpindleStorage.readDescriptor(descriptorId, offset, length);

	const bytes = new Uint8Array(length);
	for (let start = 0; start < length; start += CHUNK_SIZE_BYTES) {
		const chunkLength = Math.min(CHUNK_SIZE_BYTES, length - start);
		const chunk = await SpindleStorage.readDescriptor(
			descriptorId,
			offset + start,
			chunkLength
		);
		bytes.set(chunk, start);
		if (chunk.length < chunkLength) return bytes.subarray(0, start + chunk.length);
	}
	return bytes;
}
