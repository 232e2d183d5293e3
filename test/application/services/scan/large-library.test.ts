import { describe, expect, it, vi } from 'vitest';

import { INTERNAL_ROOT } from '@/dev/volume-roots';
import { LIBRARY } from '@/test/support/catalog-fixture';
import { runBackgroundRescan } from '@/test/support/run-background-rescan';
import { MUSIC_PATH } from '@/test/support/scan-fixture';
import { stubAudioFiles } from '@/test/support/stub-audio-files';
import { createSyntheticTracks } from '@/test/support/synthetic-tracks';
import { scanDirectories, startTestApp } from '@/test/support/test-app';

/** Exceeds one page of the comparison, and one transaction of tracks or of albums. */
const TRACK_COUNT = 1100;

async function createScannedApp(trackCount = TRACK_COUNT) {
	const app = await startTestApp();
	const tracks = createSyntheticTracks(trackCount).map((track, index) => ({
		...track,
		album: `Album ${index}`,
	}));
	stubAudioFiles(app.device.adapters, tracks);
	await scanDirectories(app, [MUSIC_PATH]);
	return app;
}

describe('a library of several batches', () => {
	it('has every album summary after its first scan', async () => {
		const { sql } = await createScannedApp();

		const row = await sql.getRow(
			`SELECT count(*) AS albumCount FROM group_summaries WHERE kind = 'album'`
		);

		expect(row).toEqual({ albumCount: 1100 });
	});

	it('is rescanned without opening a file', async () => {
		const { services, device } = await createScannedApp();
		const openFile = vi.spyOn(device.adapters.storage, 'openFile');

		const result = await services.scan.scanLibrary();

		expect(result).toMatchObject({ outcome: 'completed', removedCount: 0 });
		expect(openFile).not.toHaveBeenCalled();
	});

	it('is hidden with its volume and returns with it', async () => {
		const { services, device } = await createScannedApp();

		device.adapters.storage.unmountVolume(INTERNAL_ROOT);
		await services.scan.scanLibrary();
		const unmountedTrackCount = await services.catalog.countTracks(LIBRARY);
		device.adapters.storage.mountVolume(INTERNAL_ROOT);
		await runBackgroundRescan(services.scan);

		expect(unmountedTrackCount).toBe(0);
		expect(await services.catalog.countTracks(LIBRARY)).toBe(1100);
	});
});

describe('a background rescan after a complete scan', () => {
	it('adds new files', async () => {
		const { services, device } = await createScannedApp(1);
		stubAudioFiles(device.adapters, createSyntheticTracks(3));

		const result = await runBackgroundRescan(services.scan);

		expect(result).toMatchObject({ outcome: 'completed', addedCount: 2 });
	});

	it('lists no directory, unlike a manual rescan', async () => {
		const { services, device } = await createScannedApp(1);
		const listDirectory = vi.spyOn(device.adapters.storage, 'listDirectory');

		await runBackgroundRescan(services.scan);
		const backgroundCallCount = listDirectory.mock.calls.length;
		await services.scan.scanLibrary();

		expect(backgroundCallCount).toBe(0);
		expect(listDirectory).toHaveBeenCalledOnce();
	});
});
