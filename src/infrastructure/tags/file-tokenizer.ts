import {
	AbstractRandomAccessTokenizer,
	EndOfStreamError,
	type IGetToken,
	type INormalizedReadChunkOptions,
	type IRandomAccessFileInfo,
} from 'strtok3/core';

import type { BufferedFile } from './buffered-file';

export class FileTokenizer extends AbstractRandomAccessTokenizer {
	readonly fileInfo: IRandomAccessFileInfo;
	private readonly file: BufferedFile;

	constructor(file: BufferedFile, format: string) {
		super();
		this.file = file;
		// The parser uses the extension when it does not recognize the content.
		this.fileInfo = { size: file.sizeBytes, path: `file.${format}` };
	}

	/** The inherited method awaits three more promises for each of an MP4 file's many tokens. */
	override async readToken<Value>(
		token: IGetToken<Value>,
		position = this.position
	): Promise<Value> {
		this.validateLength(token.len, 'token.len');
		const bytes =
			this.file.getBufferedBytes(position, token.len) ??
			(await this.file.readBytes(position, token.len));
		if (bytes.length < token.len) throw new EndOfStreamError();
		this.position = position + token.len;
		// A token may keep or modify its bytes.
		return token.get(bytes.slice(), 0);
	}

	protected async readAt(
		target: Uint8Array,
		{ position, length, mayBeLess }: INormalizedReadChunkOptions
	): Promise<number> {
		const bytes =
			this.file.getBufferedBytes(position, length) ??
			(await this.file.readBytes(position, length));
		if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
		target.set(bytes);
		return bytes.length;
	}
}
