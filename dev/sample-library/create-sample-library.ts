import { updateBuffer, type IPicture } from 'music-metadata';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { SampleAlbum, SampleFile } from './catalogue/types';
import { SAMPLE_VOLUMES } from './catalogue/volumes';
import { listAlbumFiles } from './list-album-files';

const CLIPS_DIRECTORY = join(__dirname, 'clips');
const COVERS_DIRECTORY = join(__dirname, 'covers');

/** Writes the catalogue under `storageDirectory`, overwriting files that have the same path. */
export async function createSampleLibrary(storageDirectory: string): Promise<void> {
	for (const volume of SAMPLE_VOLUMES) {
		const volumeDirectory = join(storageDirectory, volume.path);
		for (const album of volume.albums) {
			await writeAlbum(volumeDirectory, album);
		}
		await writeAudioFiles(volumeDirectory, volume.standaloneFiles);
	}
}

async function writeAlbum(volumeDirectory: string, album: SampleAlbum): Promise<void> {
	await writeAudioFiles(volumeDirectory, listAlbumFiles(album));
	if (album.directoryCoverName) {
		const coverPath = join(volumeDirectory, album.directory, 'cover.jpg');
		await cp(join(COVERS_DIRECTORY, album.directoryCoverName), coverPath);
	}
}

async function writeAudioFiles(
	volumeDirectory: string,
	files: readonly SampleFile[]
): Promise<void> {
	for (const file of files) {
		const outputPath = join(volumeDirectory, file.path);
		await mkdir(dirname(outputPath), { recursive: true });
		await writeFile(outputPath, await createAudioBytes(file));
	}
}

async function createAudioBytes(file: SampleFile): Promise<Uint8Array> {
	const clipBytes = await readFile(join(CLIPS_DIRECTORY, file.clipName));
	if (!file.tags) {
		return clipBytes;
	}
	const picture = file.embeddedCoverName ? [await readCover(file.embeddedCoverName)] : null;
	return updateBuffer(clipBytes, { ...file.tags, picture });
}

async function readCover(coverName: string): Promise<IPicture> {
	const data = await readFile(join(COVERS_DIRECTORY, coverName));
	return { format: 'image/jpeg', type: 'Cover (front)', data };
}
