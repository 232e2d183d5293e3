import type { FileOperationResult } from '@/src/domain/files/file-operation';

import type { CoverImage } from './file-tags';
import type { TagField, TagTexts } from './tag-fields';

/** Aggregates over the editable files of a selection. */
export interface TagSummary {
	readonly fileCount: number;
	readonly durationMs: number;
	readonly sizeBytes: number;
	readonly mixedFields: readonly TagField[];
	/** The thumbnail of an embedded cover. Directory art and fetched art are not tags. */
	readonly coverUri: string | null;
	readonly isCoverMixed: boolean;
}

export interface TagSelection extends TagSummary {
	/** Includes the tracks that cannot be edited, which a save reports as failures. */
	readonly trackIds: readonly string[];
	readonly directoryPaths: readonly string[];
	/** The file from which `sharedTexts` was read. */
	readonly samplePath: string;
	/** A mixed field is empty. */
	readonly sharedTexts: TagTexts;
}

export interface PickedCover extends CoverImage {
	readonly uri: string;
}

export interface TagSaveResult extends FileOperationResult {
	/** The number of tracks that the new tags put under a blacklisted artist or album. */
	readonly hiddenTrackCount: number;
}
