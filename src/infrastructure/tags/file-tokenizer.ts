import {
	AbstractRandomAccessTokenizer,
	EndOfStreamError,
	ReadAheadTokenizer,
	type INormalizedReadChunkOptions,
	type IRandomAccessFileInfo,
	type IRandomAccessTokenizer,
} from 'strtok3/core';

import type { RandomAccessFile } from '@/src/application/ports/file-storage';

const INITIAL_READ_AHEAD_BYTES = 16 * 1024;
const MAX_READ_AHEAD_BYTES = 256 * 1024;

class FileTokenizer extends AbstractRandomAccessTokenizer {
	readonly fileInfo: IRandomAccessFileInfo;
	private readonly file: RandomAccessFile;

	constructor(file: RandomAccessFile, format: string) {
		super();
		this.file = file;
		// The parser uses the extension when it does not recognize the content.
		this.fileInfo = { size: file.sizeBytes, path: `file.${format}` };
	}

	protected async readAt(
		target: Uint8Array,
		{ position, length, mayBeLess }: INormalizedReadChunkOptions
	): Promise<number> {
		const availableLength = Math.min(length, this.file.sizeBytes - position);
		const bytes =
			availableLength > 0
				? await this.file.readBytes(position, availableLength)
				: new Uint8Array();
		if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
		target.set(bytes);
		return bytes.length;
	}
}

/** Serves a parser's many small reads from a few large ones. The caller closes `file`. */
export function createFileTokenizer(
	file: RandomAccessFile,
	format: string
): IRandomAccessTokenizer {
	return new ReadAheadTokenizer(new FileTokenizer(file, format), {
		windowSize: INITIAL_READ_AHEAD_BYTES,
		maxWindowSize: MAX_READ_AHEAD_BYTES,
	});
}
