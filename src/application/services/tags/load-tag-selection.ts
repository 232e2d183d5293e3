import type { ServiceContext } from '@/src/application/service-context';
import {
	listCloudTitles,
	listEditableDirectories,
	listEditablePaths,
	summarizeTags,
} from '@/src/database/tags/tag-selection-queries';
import { FileValidationError } from '@/src/domain/files/failure-reason';
import type { FileTags } from '@/src/domain/tags/file-tags';
import { getTagTexts } from '@/src/domain/tags/tag-fields';
import type { TagSelection } from '@/src/domain/tags/tag-selection';

import { readEditableTags, REFUSAL_REASONS, type RetagDependencies } from './retag-file';

const MAX_SAMPLE_ATTEMPTS = 50;

/**
 * The index determines which fields are mixed. The shared values come from one of the files, because
 * the index holds fallbacks, such as the album artist of a track flagged as a compilation.
 */
export async function loadTagSelection(
	dependencies: RetagDependencies & Pick<ServiceContext, 'sql'>,
	trackIds: readonly string[]
): Promise<TagSelection> {
	const { sql } = dependencies;
	const summary = await summarizeTags(sql, trackIds);
	if (!summary) {
		const isCloud = (await listCloudTitles(sql, trackIds.slice(0, 1))).length > 0;
		throw new FileValidationError(isCloud ? REFUSAL_REASONS.cloud : REFUSAL_REASONS.midi);
	}

	const paths = await listEditablePaths(sql, trackIds, MAX_SAMPLE_ATTEMPTS);
	const sample = await readFirstEditableFile(dependencies, paths);
	return {
		...summary,
		trackIds,
		directoryPaths: await listEditableDirectories(sql, trackIds),
		samplePath: sample.path,
		sharedTexts: getTagTexts(sample.tags, summary.mixedFields),
	};
}

async function readFirstEditableFile(
	dependencies: RetagDependencies,
	paths: readonly string[]
): Promise<{ readonly path: string; readonly tags: FileTags }> {
	let firstError: unknown;
	for (const path of paths) {
		try {
			return { path, tags: await readEditableTags(dependencies, path) };
		} catch (error) {
			firstError ??= error;
		}
	}
	throw firstError;
}
