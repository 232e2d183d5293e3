import { logError } from '@/src/domain/log-error';
import { getParentPath } from '@/src/domain/path';

import type { ScanPass } from './scan-pass';

/** Only `absent` confirms that the file is gone from a mounted, readable volume. */
type FileProbe =
	| { readonly status: 'present'; readonly modifiedAt: number; readonly sizeBytes: number }
	| { readonly status: 'absent' | 'unmounted' | 'failed' };

export async function probeFile(
	{ storage, directoryCache }: ScanPass,
	path: string
): Promise<FileProbe> {
	if (!directoryCache.isOnMountedVolume(getParentPath(path))) return { status: 'unmounted' };
	try {
		const fileInfo = await storage.getFileInfo(path);
		if (!fileInfo || fileInfo.isDirectory) return { status: 'absent' };
		return {
			status: 'present',
			modifiedAt: fileInfo.modifiedAt,
			sizeBytes: fileInfo.sizeBytes,
		};
	} catch (error) {
		logError(`getFileInfo failed for path ${path}`, error);
		return { status: 'failed' };
	}
}
