import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { MediaFile } from '@/src/application/ports/file-storage';
import { logError } from '@/src/domain/log-error';
import { getExtension, getFileName } from '@/src/domain/path';
import { isHiddenPath, NO_MEDIA_FILE_NAME } from '@/src/domain/scan/listing-rules';
import type { FileInfo } from '@/src/domain/storage';

import { findDocumentPath } from './document-uri';
import { getFileInfo, listDirectory } from './read-entries';
import { listMountedRootPaths } from './storage-volumes';

const VIDEO_CONTAINER_FORMATS = new Set(['mp4', '3gp']);
/** FAT stores times in 2 s steps, so a more recent listing could miss a change with the same time. */
const MIN_CACHEABLE_AGE_MS = 2000;

interface CachedDirectory {
	readonly modifiedAt: number;
	readonly childPaths: readonly string[];
}

export interface VideoContainerFinder {
	findFiles(): Promise<MediaFile[]>;
}

/**
 * The media index classifies .mp4 and .3gp files as video and hides them from the audio permission.
 * This walks the granted trees for them, and lists a directory again only after it changed.
 */
export function createVideoContainerFinder(): VideoContainerFinder {
	const cachedDirectories = new Map<string, CachedDirectory>();

	async function listChildPaths({ path, modifiedAt }: FileInfo): Promise<readonly string[]> {
		const cachedDirectory = cachedDirectories.get(path);
		if (cachedDirectory?.modifiedAt === modifiedAt) return cachedDirectory.childPaths;

		const isCacheable = modifiedAt > 0 && Date.now() - modifiedAt > MIN_CACHEABLE_AGE_MS;
		const childPaths = selectChildPaths(await listDirectory(path));
		if (isCacheable) cachedDirectories.set(path, { modifiedAt, childPaths });
		return childPaths;
	}

	async function collectFiles(path: string, files: MediaFile[]): Promise<void> {
		try {
			const entry = await getFileInfo(path);
			if (entry?.isDirectory) {
				for (const childPath of await listChildPaths(entry))
					await collectFiles(childPath, files);
			} else if (entry) {
				files.push({ path, modifiedAt: entry.modifiedAt, durationMs: null });
			}
		} catch (error) {
			// An omission is safe: a scan removes a track only after `getFileInfo` confirms its absence.
			logError(`Search for video containers failed at path ${path}`, error);
		}
	}

	return {
		async findFiles() {
			const rootPaths = await listMountedRootPaths();
			const files: MediaFile[] = [];
			for (const treeUri of SpindleStorage.getPersistedTreeUris()) {
				const treePath = findDocumentPath(treeUri, rootPaths);
				if (treePath) await collectFiles(treePath, files);
			}
			return files;
		},
	};
}

function selectChildPaths(children: readonly FileInfo[]): string[] {
	if (children.some(({ path }) => getFileName(path) === NO_MEDIA_FILE_NAME)) return [];
	return children
		.filter(
			({ path, isDirectory }) =>
				isDirectory || VIDEO_CONTAINER_FORMATS.has(getExtension(path))
		)
		.map(({ path }) => path)
		.filter((path) => !isHiddenPath(path));
}
