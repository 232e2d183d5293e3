import { describe, expect, it, vi } from 'vitest';

import { EMPTY_FILE_TAGS } from '@/src/domain/scan/track-record';
import { getTrackByPath, MUSIC_PATH } from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';

/** File N has a cover of its own, whose thumbnail `art-N` is saved when the test completes it. */
async function createFixture(fileCount: number, coverSizeBytes: number) {
	const app = await startTestApp();
	const { tagStore, imageProcessor } = app.device.adapters;
	for (let index = 0; index < fileCount; index += 1) {
		app.device.addFile(`${MUSIC_PATH}/${index}.mp3`, Uint8Array.of(index));
	}
	const readMetadata = vi.spyOn(tagStore, 'readMetadata').mockImplementation(async (file) => {
		const bytes = new Uint8Array(coverSizeBytes);
		bytes.set(await file.readBytes(0, 1));
		return {
			tags: EMPTY_FILE_TAGS,
			cover: { bytes, mimeType: 'image/jpeg' },
			isDamaged: false,
		};
	});
	const thumbnailResolvers: (() => void)[] = [];
	const saveThumbnail = vi
		.spyOn(imageProcessor, 'saveThumbnail')
		.mockImplementation(
			(bytes) =>
				new Promise((resolve) => thumbnailResolvers.push(() => resolve(`art-${bytes[0]}`)))
		);

	function completeThumbnailsInReverse() {
		saveThumbnail.mockImplementation(async (bytes) => `art-${bytes[0]}`);
		thumbnailResolvers.reverse().forEach((resolveThumbnail) => resolveThumbnail());
	}

	const pendingScan = scanDirectories(app, [MUSIC_PATH]);
	await vi.waitUntil(() => thumbnailResolvers.length === 3);
	return { app, readMetadata, pendingScan, completeThumbnailsInReverse };
}

describe('a scan with pending thumbnails', () => {
	it.each([
		['parses the other files', 1000, 20],
		['stops parsing at 16 MB of covers and four more files', 3_900_000, 8],
	])('%s', async (_name, coverSizeBytes, expectedFileCount) => {
		const fixture = await createFixture(20, coverSizeBytes);

		const parsedFileCount = fixture.readMetadata.mock.calls.length;
		fixture.completeThumbnailsInReverse();

		expect(parsedFileCount).toBe(expectedFileCount);
		expect(await fixture.pendingScan).toMatchObject({ outcome: 'completed', addedCount: 20 });
	});

	it('gives each track its own cover when they complete out of order', async () => {
		const { app, pendingScan, completeThumbnailsInReverse } = await createFixture(3, 1000);

		completeThumbnailsInReverse();
		await pendingScan;

		const tracks = await Promise.all(
			[0, 1, 2].map((index) => getTrackByPath(app, `${MUSIC_PATH}/${index}.mp3`))
		);
		expect(tracks.map((track) => track?.artPath)).toEqual(['art-0', 'art-1', 'art-2']);
	});
});
