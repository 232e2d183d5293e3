import type { DirectoryCache } from './directory-cache';
import type { PassDependencies } from './scan-dependencies';
import type { ScanReporter } from './scan-reporter';

/** An incremental pass omits the membership check, directory images and thumbnail cleanup. */
export type PassKind = 'initial' | 'incremental' | 'manual';

/** The context that the steps of one pass over the libraries' directories share. */
export interface ScanPass extends PassDependencies {
	readonly directoryCache: DirectoryCache;
	readonly reporter: ScanReporter;
	readonly kind: PassKind;
	readonly isCancelled: () => boolean;
	/** Rejects, and so ends the pass, when the storage permission is not granted. */
	readonly requireReadAccess: () => Promise<void>;
}
