import { describe, expect, it, vi } from 'vitest';

import { imagePicker } from './android-mocks';

import { createDeviceFilePicker } from '@/src/infrastructure/storage/device-file-picker';
import {
	androidState,
	fakeStorageModule,
	MUSIC_TREE_URI,
	PRIMARY_ROOT,
} from '@/test/fakes/fake-android-storage';

const PLAYLIST_PATH = `${PRIMARY_ROOT}/Music/Mix.m3u8`;
const picker = createDeviceFilePicker();

describe('pickFile', () => {
	it('returns the name and path of a file on shared storage', async () => {
		androidState.entries.set(PLAYLIST_PATH, new Uint8Array(3));
		androidState.pickedUri =
			'content://com.android.externalstorage.documents/document/primary%3AMusic%2FMix.m3u8';

		expect(await picker.pickFile()).toMatchObject({
			name: 'Mix.m3u8',
			path: PLAYLIST_PATH,
			sizeBytes: 3,
		});
	});

	it('returns null when cancelled', async () => {
		expect(await picker.pickFile()).toBeNull();
	});
});

describe('pickImage', () => {
	it('reports the type of the re-encoded bytes', async () => {
		androidState.entries.set('/data/cache/1.jpeg', new Uint8Array([0xff, 0xd8]));
		imagePicker.launchImageLibraryAsync.mockResolvedValue({
			assets: [{ uri: 'file:///data/cache/1.jpeg', mimeType: 'image/heic' }],
		});

		expect(await picker.pickImage()).toMatchObject({ mimeType: 'image/jpeg', sizeBytes: 2 });
	});
});

describe('saveTextFile', () => {
	it('returns the name that the provider chose beside an existing file', async () => {
		androidState.entries.set(PLAYLIST_PATH, new Uint8Array(3));
		androidState.pickedUri = MUSIC_TREE_URI;

		expect(await picker.saveTextFile('Mix.m3u8', '#EXTM3U')).toBe('Mix (1).m3u8');
	});

	it('deletes the partial file after a failure', async () => {
		androidState.pickedUri = MUSIC_TREE_URI;
		vi.spyOn(fakeStorageModule.SpindleStorage, 'syncDocument').mockRejectedValue(
			new Error('ENOSPC')
		);

		await expect(picker.saveTextFile('Mix.m3u8', '#EXTM3U')).rejects.toMatchObject({
			code: 'diskFull',
		});

		expect(androidState.entries.has(PLAYLIST_PATH)).toBe(false);
	});
});
