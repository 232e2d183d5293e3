import { millisecondsInSecond } from 'date-fns/constants';

import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { MediaFile } from '@/src/application/ports/file-storage';

export async function listIndexedAudioFiles(): Promise<MediaFile[]> {
	const { paths, modificationTimesSec, durationsMs } = await SpindleStorage.queryAudioIndex();
	return paths.map((path, index) => ({
		path,
		modifiedAt: (modificationTimesSec[index] ?? 0) * millisecondsInSecond,
		durationMs: durationsMs[index] || null,
	}));
}
