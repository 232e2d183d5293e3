import type { RandomAccessFile } from '@/src/application/ports/file-storage';
import { clampNumber } from '@/src/domain/clamp-number';

const MIN_READ_AHEAD_BYTES = 16 * 1024;
const MAX_READ_AHEAD_BYTES = 128 * 1024;
/** Parsers return to the head of a file after reading its cover, its first frames and its tail. */
const MAX_CHUNK_COUNT = 4;

interface Chunk {
	readonly offset: number;
	readonly endOffset: number;
	readonly bytes: Uint8Array;
}

/** Both methods return views of shared memory, which callers must not modify. */
export interface BufferedFile extends Omit<RandomAccessFile, 'close'> {
	/** Lets a caller skip the `await` of `readBytes`. Returns null unless the range is in memory. */
	getBufferedBytes(offset: number, length: number): Uint8Array | null;
}

/** Serves many small reads from a few large ones, because each read of `file` is a native call. */
export function createBufferedFile(file: RandomAccessFile): BufferedFile {
	const { sizeBytes } = file;
	/** Newest first. */
	let chunks: Chunk[] = [];

	function getBufferedBytes(offset: number, length: number): Uint8Array | null {
		const endOffset = Math.min(offset + length, sizeBytes);
		if (endOffset <= offset) return new Uint8Array();
		for (const chunk of chunks) {
			if (offset >= chunk.offset && endOffset <= chunk.endOffset)
				return chunk.bytes.subarray(offset - chunk.offset, endOffset - chunk.offset);
		}
		return null;
	}

	/** Doubles while the reads are sequential. */
	function getReadAheadLength(offset: number): number {
		const [lastChunk] = chunks;
		const isSequential =
			lastChunk && offset >= lastChunk.offset && offset <= lastChunk.endOffset;
		const length = isSequential ? 2 * lastChunk.bytes.length : 0;
		return clampNumber(length, MIN_READ_AHEAD_BYTES, MAX_READ_AHEAD_BYTES);
	}

	async function readChunk(offset: number, length: number): Promise<Uint8Array> {
		const chunkLength = Math.min(length + getReadAheadLength(offset), sizeBytes - offset);
		const bytes = await file.readBytes(offset, chunkLength);
		const chunk = { offset, endOffset: offset + bytes.length, bytes };
		chunks = [chunk, ...chunks].slice(0, MAX_CHUNK_COUNT);
		return bytes.subarray(0, length);
	}

	return {
		sizeBytes,
		getBufferedBytes,
		readBytes: async (offset, length) =>
			getBufferedBytes(offset, length) ?? readChunk(offset, length),
	};
}
