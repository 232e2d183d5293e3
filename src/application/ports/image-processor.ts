export interface ImageProcessor {
	/** Returns a hexadecimal content hash of `bytes`. */
	computeDigest(bytes: Uint8Array): Promise<string>;
	/** Stores a JPEG of at most `maxSizePx` a side in private storage and returns its URI. */
	saveThumbnail(bytes: Uint8Array, fileName: string, maxSizePx: number): Promise<string>;
	deleteThumbnail(uri: string): Promise<void>;
	/** Returns the most prominent colour of a stored thumbnail as `#rrggbb`. */
	extractSeedColor(uri: string): Promise<string>;
}
