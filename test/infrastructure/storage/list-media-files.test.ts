import { describe, expect, it, vi } from 'vitest';

import { mediaLibrary } from './android-mocks';

import { createDeviceFileStorage } from '@/src/infrastructure/storage/device-file-storage';
import {
	androidState,
	fakeStorageModule,
	MUSIC_TREE_URI,
	PRIMARY_ROOT,
} from '@/test/fakes/fake-android-storage';

const MUSIC = `${PRIMARY_ROOT}/Music`;
const VIDEO_PATH = `${MUSIC}/Live/a.3GP`;
const { SpindleStorage } = fakeStorageModule;

function addLiveFiles(...names: string[]) {
	androidState.entries.set(`${MUSIC}/Live`, null);
	for (const name of names) androidState.entries.set(`${MUSIC}/Live/${name}`, new Uint8Array(1));
}

/** Creates a new adapter for each call, as a launch does. */
async function listPaths() {
	const files = await createDeviceFileStorage().listMediaFiles();
	return files.map(({ path }) => path);
}

describe('listMediaFiles', () => {
	it('converts an asset without decoding its path', async () => {
		const asset = { uri: `file://${MUSIC}/a%20.mp3`, modificationTime: 2000, duration: 1.5 };
		mediaLibrary.getAssetsAsync.mockResolvedValue({ assets: [asset], hasNextPage: false });

		expect(await createDeviceFileStorage().listMediaFiles()).toEqual([
			{ path: `${MUSIC}/a%20.mp3`, modifiedAt: 2000, durationMs: 1500 },
		]);
	});

	it('reads every page of the media index', async () => {
		mediaLibrary.getAssetsAsync.mockImplementation(async ({ after }) =>
			after === '1'
				? { assets: [{ uri: `file://${MUSIC}/b.mp3` }], hasNextPage: false }
				: { assets: [{ uri: `file://${MUSIC}/a.mp3` }], hasNextPage: true, endCursor: '1' }
		);

		expect(await listPaths()).toEqual([`${MUSIC}/a.mp3`, `${MUSIC}/b.mp3`]);
	});

	it('adds the video containers in granted trees', async () => {
		addLiveFiles('folder.jpg', 'a.3GP');

		expect(await listPaths()).toEqual([VIDEO_PATH]);
	});

	it('prefers the indexed entry of a video container', async () => {
		addLiveFiles('a.3GP');
		mediaLibrary.getAssetsAsync.mockResolvedValue({
			assets: [{ uri: `file://${VIDEO_PATH}`, duration: 1.5 }],
			hasNextPage: false,
		});

		expect(await createDeviceFileStorage().listMediaFiles()).toMatchObject([
			{ durationMs: 1500 },
		]);
	});

	it('skips a directory with a .nomedia file', async () => {
		addLiveFiles('.nomedia', 'a.3GP');

		expect(await listPaths()).toEqual([]);
	});

	it('lists each directory of nested trees once over two launches', async () => {
		addLiveFiles('a.3GP');
		androidState.treeUris.push(`${MUSIC_TREE_URI}%2FLive`);
		const listDocuments = vi.spyOn(SpindleStorage, 'listDocuments');
		await listPaths();

		expect(await listPaths()).toEqual([VIDEO_PATH]);
		expect(listDocuments).toHaveBeenCalledTimes(2);
	});

	it('finds a file that changed the time of its directory', async () => {
		await listPaths();
		addLiveFiles('a.3GP');
		androidState.modifiedAt = 9000;

		expect(await listPaths()).toEqual([VIDEO_PATH]);
	});

	it('finds a file added within the 2 s resolution of FAT', async () => {
		vi.spyOn(Date, 'now').mockReturnValue(3000);
		await listPaths();
		addLiveFiles('a.3GP');

		expect(await listPaths()).toEqual([VIDEO_PATH]);
	});

	it('finds a file that left the time of its directory unchanged after a week', async () => {
		const getTime = vi.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 0, 1));
		await listPaths();
		addLiveFiles('a.3GP');
		getTime.mockReturnValue(Date.UTC(2026, 0, 8));

		expect(await listPaths()).toEqual([VIDEO_PATH]);
	});

	it('ignores a truncated cache file', async () => {
		vi.spyOn(console, 'warn').mockReturnValue();
		addLiveFiles('a.3GP');
		androidState.entries.set('/data/cache/video-container-listings-1.json', Buffer.from('[{'));

		expect(await listPaths()).toEqual([VIDEO_PATH]);
	});
});
