import type { TagEdits } from '@/src/domain/tags/tag-edits';

import { getTrackId, toMusicPath } from './file-fixtures';
import { MUSIC_PATH } from './scan-fixture';
import { scanDirectories, startTestApp, type TestApp } from './test-app';
import type { TestDevice } from './test-device';

/** Maps each path below Music to the file's contents, or to tags for the tone of its format. */
export type TaggedFiles = Record<string, Uint8Array | Parameters<TestDevice['addTaggedFile']>[1]>;

export async function startAppWithTags(files: TaggedFiles) {
	const app = await startTestApp();
	for (const [relativePath, contents] of Object.entries(files)) {
		const path = toMusicPath(relativePath);
		if (contents instanceof Uint8Array) app.device.addFile(path, contents);
		else await app.device.addTaggedFile(path, contents);
	}
	await scanDirectories(app, [MUSIC_PATH]);
	return app;
}

/** Saves `edits` in one file, and returns the result with the track as indexed afterwards. */
export async function saveFileTags(app: TestApp, relativePath: string, edits: TagEdits) {
	const trackId = await getTrackId(app, relativePath);
	const result = await app.services.tags.saveTags([trackId], edits);
	return { ...result, track: await app.services.catalog.getTrack(trackId) };
}
