import type { TagPatch } from 'music-metadata';

export interface SampleTrack {
	readonly title: string;
	/** File name in `clips/`. The clip determines the format and the duration. */
	readonly clipName: string;
	/** Defaults to the album's `artist`. */
	readonly artist?: string;
	readonly lyrics?: string;
}

export interface SampleAlbum {
	readonly title: string;
	readonly artist: string;
	readonly year: number;
	readonly genre: string;
	/** Relative to the volume root. */
	readonly directory: string;
	/** File name in `covers/`, embedded in every track. */
	readonly embeddedCoverName?: string;
	/** File name in `covers/`, copied to `directory` as `cover.jpg`. */
	readonly directoryCoverName?: string;
	readonly isCompilation?: boolean;
	readonly replayGainDb?: number;
	readonly discs: readonly (readonly SampleTrack[])[];
}

export interface SampleFile {
	/** Relative to the volume root. */
	readonly path: string;
	readonly clipName: string;
	/** Without `tags`, the clip is copied unchanged and `embeddedCoverName` is ignored. */
	readonly tags?: TagPatch;
	readonly embeddedCoverName?: string;
}

export interface SampleVolume {
	/** Relative to the storage directory. */
	readonly path: string;
	readonly albums: readonly SampleAlbum[];
	readonly standaloneFiles: readonly SampleFile[];
}
