import { describe, expect, it, vi } from 'vitest';

import { mediaLibrary } from './android-mocks';

import { createDeviceFileStorage } from '@/src/infrastructure/storage/device-file-storage';
import { androidState, fakeStorageModule, PRIMARY_ROOT } from '@/test/fakes/fake-android-storage';

const MUSIC = `${PRIMARY_ROOT}/Music`;
const BYTES = new Uint8Array([1, 2, 3, 4]);
const { SpindleStorage } = fakeStorageModule;
const storage = createDeviceFileStorage();

function addFile(name: string) {
	androidState.entries.set(`${MUSIC}/${name}`, BYTES);
	return `${MUSIC}/${name}`;
}

function listNames() {
	return [...androidState.entries.keys()].slice(1).map((path) => path.slice(MUSIC.length + 1));
}

describe('getFileInfo', () => {
	it('truncates the modification time to seconds', async () => {
		expect(await storage.getFileInfo(addFile('a.mp3'))).toMatchObject({
			sizeBytes: 4,
			modifiedAt: 1000,
		});
	});

	it('returns null for an absent file', async () => {
		expect(await storage.getFileInfo(`${MUSIC}/a.mp3`)).toBeNull();
	});

	it('does not report a file on an unmounted volume as absent', async () => {
		androidState.volumeState = 'unmounted';

		await expect(storage.getFileInfo(addFile('a.mp3'))).rejects.toMatchObject({
			code: 'volumeUnmounted',
		});
	});

	it('does not report a file as absent without the read permission', async () => {
		mediaLibrary.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

		await expect(storage.getFileInfo(`${MUSIC}/a.mp3`)).rejects.toMatchObject({
			code: 'accessDenied',
		});
	});

	it('does not report a file as absent when the provider returns no cursor', async () => {
		vi.spyOn(SpindleStorage, 'getDocument').mockResolvedValue(null);

		expect(await storage.getFileInfo(addFile('a.mp3'))).not.toBeNull();
	});
});

describe('reading', () => {
	it.each(['100% #1.mp3', 'video.mp4'])('reads a byte range of %s', async (name) => {
		const file = await storage.openFile(addFile(name));

		expect(await file.readBytes(2, 10)).toEqual(new Uint8Array([3, 4]));
	});

	it('limits a read to the bytes that the file has', async () => {
		const readDescriptor = vi.spyOn(SpindleStorage, 'readDescriptor');
		const file = await storage.openFile(addFile('a.mp3'));

		await file.readBytes(1, 2_000_000_000);

		expect(readDescriptor.mock.calls).toEqual([[1, 1, 3]]);
	});

	it('closes the descriptor after a failed read', async () => {
		vi.spyOn(SpindleStorage, 'readDescriptor').mockRejectedValue(new Error('EIO'));

		await expect(storage.readFile(addFile('a.mp3'))).rejects.toThrow();

		expect(androidState.openDescriptors.size).toBe(0);
	});

	it.each([
		['mounted', 'notFound'],
		['unmounted', 'volumeUnmounted'],
	])('reports ENOENT in volume state %s as %s', async (volumeState, code) => {
		androidState.volumeState = volumeState;

		await expect(storage.openFile(`${MUSIC}/a.mp3`)).rejects.toMatchObject({ code });
	});

	it('plays audio by path', () => {
		expect(storage.getFileUri(addFile('#1.mp3'))).toBe(`file://${MUSIC}/%231.mp3`);
	});

	it('plays a video container through the tree grant', () => {
		expect(storage.getFileUri(addFile('a.mp4'))).toMatch(
			/^content:.*\/document\/primary%3AMusic%2Fa\.mp4$/
		);
	});

	it('lists only audio files without a tree grant', async () => {
		addFile('folder.jpg');
		const path = addFile('a.mp3');
		androidState.treeUris = [];

		expect(await storage.listDirectory(MUSIC)).toMatchObject([{ path }]);
	});

	it('rejects a short read instead of padding it', async () => {
		vi.spyOn(SpindleStorage, 'readDescriptor').mockResolvedValue(new Uint8Array(2));

		await expect(storage.readFile(addFile('a.mp3'))).rejects.toMatchObject({
			code: 'ioFailure',
		});
	});
});

describe('writing', () => {
	it('writes and syncs a file of several chunks under its exact name', async () => {
		const path = `${MUSIC}/.spindle-1.new`;
		const bytes = Buffer.alloc(5_000_000, 'seven b');

		await storage.writeFile(path, bytes);

		expect(bytes.equals(await storage.readFile(path))).toBe(true);
		expect(androidState.syncedSizes.get(path)).toBe(5_000_000);
	});

	it('copies a file that is not readable by path', async () => {
		await storage.copyFile(addFile('folder.jpg'), `${MUSIC}/cover.jpg`);

		expect(androidState.entries.get(`${MUSIC}/cover.jpg`)).toEqual(BYTES);
	});

	it('does not overwrite a name that differs in case', async () => {
		await expect(storage.copyFile(addFile('a.mp3'), `${MUSIC}/A.mp3`)).rejects.toMatchObject({
			code: 'alreadyExists',
		});
	});

	it('creates a directory', async () => {
		await storage.createDirectory(`${MUSIC}/Café #1`);

		expect(listNames()).toEqual(['Café #1']);
	});

	it('removes a directory whose name the provider altered', async () => {
		await expect(storage.createDirectory(`${MUSIC}/Why?`)).rejects.toThrow();

		expect(listNames()).toEqual([]);
	});

	it('renames a file', async () => {
		await storage.renameEntry(addFile('a.mp3'), 'b.mp3');

		expect(listNames()).toEqual(['b.mp3']);
	});

	it.each([
		['a.mp3', 'Why?.mp3'],
		['Why?.mp3', '.backup'],
	])('keeps the name %s when a rename to %s is not reversible', async (name, newName) => {
		await expect(storage.renameEntry(addFile(name), newName)).rejects.toThrow();

		expect(listNames()).toEqual([name]);
	});

	it('deletes a file', async () => {
		await storage.deleteEntry(addFile('a.mp3'));

		expect(listNames()).toEqual([]);
	});

	it('does not delete a directory that holds only a dot file', async () => {
		addFile('.sync');

		await expect(storage.deleteEntry(MUSIC)).rejects.toThrow();

		expect(listNames()).toEqual(['.sync']);
	});

	it.each([
		['Podcasts', 'accessDenied'],
		['Download', 'restrictedLocation'],
	])('rejects a write in %s with %s', async (name, code) => {
		await expect(
			storage.writeFile(`${PRIMARY_ROOT}/${name}/a.mp3`, BYTES)
		).rejects.toMatchObject({ code });
	});

	it.each([
		['java.io.IOException: write failed: ENOSPC (No space left on device)', 'diskFull'],
		['java.io.FileNotFoundException: open failed: EROFS', 'readOnly'],
		['java.io.FileNotFoundException: open failed: EACCES', 'accessDenied'],
		['java.lang.SecurityException: Permission Denial', 'accessDenied'],
		['java.io.SyncFailedException: sync failed', 'ioFailure'],
	])('translates "%s" to %s', async (message, code) => {
		vi.spyOn(SpindleStorage, 'copyDocument').mockRejectedValue(new Error(message));

		await expect(storage.copyFile(addFile('a.mp3'), `${MUSIC}/b.mp3`)).rejects.toMatchObject({
			code,
		});
	});
});
