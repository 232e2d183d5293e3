import type { MediaFile } from '@/src/application/ports/file-storage';
import { getFileSizes } from '@/src/database/tracks/moved-track-repository';
import { getFileName } from '@/src/domain/path';

import { probeFile } from './probe-file';
import type { ScanPass } from './scan-pass';

/**
 * Selects the `outsideFiles` that have the name and size of an unlocated track. Indexing them lets
 * a track follow its file out of the libraries, as when another app renames a library's directory.
 * The track is then hidden, and keeps its user data, until the new directory is chosen.
 */
export async function findMovedOutFiles(
	pass: ScanPass,
	unlocatedPaths: readonly string[],
	outsideFiles: readonly MediaFile[]
): Promise<MediaFile[]> {
	const fileNames = new Set(unlocatedPaths.map(getFileName));
	const tracks = await getFileSizes(pass.sql, unlocatedPaths);
	const trackKeys = new Set(tracks.map(({ uri, sizeBytes }) => getFileKey(uri, sizeBytes)));

	const movedFiles: MediaFile[] = [];
	for (const file of outsideFiles) {
		if (!fileNames.has(getFileName(file.path))) continue;
		if (!(await pass.directoryCache.isScannableFile(file.path))) continue;
		const probe = await probeFile(pass, file.path);
		if (probe.status === 'present' && trackKeys.has(getFileKey(file.path, probe.sizeBytes))) {
			movedFiles.push(file);
		}
	}
	return movedFiles;
}

function getFileKey(path: string, sizeBytes: number): string {
	return `${sizeBytes}/${getFileName(path)}`;
}
