import type { DirectoryCache } from './directory-cache';
import type { PassDependencies } from './scan-dependencies';
import type { ScanReporter } from './scan-reporter';

/** The context that the steps of one pass over the libraries' directories share. */
export interface ScanPass extends PassDependencies {
	readonly directoryCache: DirectoryCache;
	readonly reporter: ScanReporter;
	/** Adds the steps whose cost grows with the library even when no file has changed. */
	readonly isFullPass: boolean;
	readonly isCancelled: () => boolean;
	/** Rejects, and so ends the pass, when the storage permission is not granted. */
	readonly requireReadAccess: () => Promise<void>;
}
