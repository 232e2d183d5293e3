import type { FilePicker } from '@/src/application/ports/file-picker';
import type { ServiceContext } from '@/src/application/service-context';
import type { CatalogService } from '@/src/application/services/catalog/catalog-service';
import type { CollectionRef } from '@/src/domain/collection';
import { FileValidationError } from '@/src/domain/files/failure-reason';
import type { FileOperationOptions } from '@/src/domain/files/file-operation';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { coverSchema } from '@/src/domain/tags/tag-schema';
import type { PickedCover, TagSaveResult, TagSelection } from '@/src/domain/tags/tag-selection';

import { loadTagSelection } from './load-tag-selection';
import { saveTags, type SaveDependencies } from './save-tags';

/** `getFailureReason` maps every rejection to a user-visible message. */
export interface TagService {
	/** Resolves with null for an empty collection, and rejects when no file in it is editable. */
	loadSelection(collection: CollectionRef): Promise<TagSelection | null>;
	/** Resolves with null when the user cancels the picker. */
	pickCover(): Promise<PickedCover | null>;
	/** Replaces one file at a time. Invalid `edits` reject before any file is read. */
	saveTags(
		trackIds: readonly string[],
		edits: TagEdits,
		options?: FileOperationOptions
	): Promise<TagSaveResult>;
}

type TagDependencies = SaveDependencies &
	Pick<ServiceContext, 'filePicker'> & { readonly catalog: CatalogService };

export function createTagService(dependencies: TagDependencies): TagService {
	const { catalog, filePicker } = dependencies;

	return {
		async loadSelection(collection) {
			const trackIds = [...new Set(await catalog.getTrackIds(collection))];
			return trackIds.length > 0 ? loadTagSelection(dependencies, trackIds) : null;
		},
		pickCover: () => pickCover(filePicker),
		saveTags: (trackIds, edits, options) => saveTags(dependencies, trackIds, edits, options),
	};
}

async function pickCover(filePicker: FilePicker): Promise<PickedCover | null> {
	const file = await filePicker.pickImage();
	if (!file) return null;

	const result = coverSchema.safeParse({
		bytes: await file.readBytes(),
		mimeType: file.mimeType,
	});
	if (!result.success) throw new FileValidationError(result.error.issues[0]?.message);
	return { ...result.data, uri: file.uri };
}
