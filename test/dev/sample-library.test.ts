import { parseFile } from 'music-metadata';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createSampleLibrary } from '@/dev/sample-library/create-sample-library';

describe('createSampleLibrary', () => {
	let storageDirectory: string;

	beforeAll(async () => {
		storageDirectory = await mkdtemp(join(tmpdir(), 'spindle-sample-library-'));
		await createSampleLibrary(storageDirectory);
	});

	afterAll(() => rm(storageDirectory, { recursive: true }));

	it('writes 100 audio files', async () => {
		const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });

		const audioFiles = entries.filter((entry) => entry.isFile() && entry.name !== 'cover.jpg');

		expect(audioFiles).toHaveLength(100);
	});

	it('tags a track with its album, disc number, track number and cover', async () => {
		const trackPath = 'storage/1A2B-3C4D/FLAC/Vektor Park/Night Signal/2-01 Dead Air.flac';

		const { common } = await parseFile(join(storageDirectory, trackPath));

		expect(common).toMatchObject({
			title: 'Dead Air',
			artist: 'Vektor Park',
			album: 'Night Signal',
			year: 2023,
			discNumber: 2,
			trackNumber: 1,
			picture: [{ format: 'image/jpeg' }],
		});
	});
});
