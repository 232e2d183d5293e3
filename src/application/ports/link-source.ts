import type { RandomAccessFile } from './file-storage';

export interface ExternalFile extends RandomAccessFile {
	/** The file name that the providing app reports. */
	readonly name: string;
}

/** The URLs with which the system and other apps open this app. */
export interface LinkSource {
	/** Resolves with the latest URL and discards it, so that no URL is returned twice. */
	consumeUrl(): Promise<string | null>;
	/** Calls `listener` when a URL arrives. Returns a function that removes the listener. */
	subscribe(listener: () => void): () => void;
	/** Opens a `content:` or `file:` URI for reading. */
	openFile(uri: string): Promise<ExternalFile>;
}
