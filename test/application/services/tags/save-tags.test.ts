import fs from 'node:fs';

import { describe, expect, it } from 'vitest';

import { TAG_FIELDS } from '@/src/domain/tags/tag-fields';
import { getAlbumKey } from '@/src/domain/text-keys';
import { getTitlesByPath, readDiskFile } from '@/test/support/file-fixtures';
import { saveFileTags, startAppWithTags } from '@/test/support/tag-fixture';

const LIBRARY = { kind: 'library' } as const;
const COVER = {
	bytes: new Uint8Array(fs.readFileSync('assets/first-run/low-sun.jpg')),
	mimeType: 'image/jpeg',
};
const TAGS = {
	title: '雨',
	artist: 'AM/FM; Мара',
	albumArtist: 'AM/FM',
	album: 'Café',
	genre: 'Rock (Live)',
	year: 2021,
	trackNumber: 300,
	discNumber: 2,
};

describe.each(['mp3', 'flac', 'ogg', 'opus', 'm4a', 'mp4', '3gp', 'aac', 'wav'])('%s', (format) => {
	const fileName = `a.${format}`;
	const edits = { ...TAGS, lyrics: 'First\n\nSecond', cover: COVER };

	it('indexes every saved field', async () => {
		const app = await startAppWithTags({ [fileName]: {} });

		const { track } = await saveFileTags(app, fileName, edits);

		expect(track).toMatchObject({
			...TAGS,
			embeddedLyrics: 'First\n\nSecond',
			artSource: 'embedded',
		});
	});

	it('clears every field, leaving the file name as the title', async () => {
		const app = await startAppWithTags({ [fileName]: { originalDate: '1970' } });
		const clearFields = (fields: string[]) =>
			Object.fromEntries(fields.map((field) => [field, null]));
		await saveFileTags(app, fileName, edits);

		const { track } = await saveFileTags(app, fileName, clearFields([...TAG_FIELDS, 'cover']));

		expect(track).toMatchObject({
			...clearFields(Object.keys(TAGS)),
			title: 'a',
			embeddedLyrics: null,
			artSource: 'none',
		});
	});
});

describe('removing the cover', () => {
	it('does not make the back cover the art', async () => {
		const picture = ['Cover (front)', 'Cover (back)'].map((type) => ({
			type,
			format: COVER.mimeType,
			data: COVER.bytes,
		}));
		const app = await startAppWithTags({ 'a.flac': { picture } });

		const { track } = await saveFileTags(app, 'a.flac', { cover: null });

		expect(track?.artSource).toBe('none');
	});
});

describe('a batch', () => {
	it('keeps the full date of a file that already has the year', async () => {
		const app = await startAppWithTags({
			'a.flac': { date: '2020-05-17' },
			'b.flac': { date: '1999-05-17' },
		});

		await app.services.tags.saveTags(await app.services.catalog.getTrackIds(LIBRARY), {
			year: 2020,
		});

		const dates = ['a.flac', 'b.flac'].map(
			(name) => /DATE=([\d-]+)/.exec(readDiskFile(app, name).toString())?.[1]
		);
		expect(dates).toEqual(['2020-05-17', '2020']);
	});

	it('stops after the current file when cancelled', async () => {
		const app = await startAppWithTags({ 'a.mp3': { title: 'A' }, 'b.mp3': { title: 'B' } });
		const controller = new AbortController();
		const options = { signal: controller.signal, onProgress: () => controller.abort() };

		const result = await app.services.tags.saveTags(
			await app.services.catalog.getTrackIds(LIBRARY),
			{ title: 'Rain' },
			options
		);

		expect(result).toMatchObject({ completedCount: 1, isCancelled: true });
		expect(await getTitlesByPath(app)).toEqual({ 'a.mp3': 'Rain', 'b.mp3': 'B' });
	});
});

describe('the playing track', () => {
	it('plays on under its new title', async () => {
		const app = await startAppWithTags({ 'a.mp3': { title: 'Untitled' } });
		const { playback } = app.services;
		const { audioEngine } = app.device.adapters;
		await playback.playCollection({ collection: LIBRARY, name: 'Songs' });
		await audioEngine.advanceTime(1000);

		await saveFileTags(app, 'a.mp3', { title: 'Rain', cover: COVER });

		expect(audioEngine.sourceStarts).toHaveLength(1);
		expect(audioEngine.state).toMatchObject({ isPlaying: true, positionMs: 1000 });
		expect(playback.store.getState().currentTrack?.title).toBe('Rain');
	});
});

describe('the blacklist', () => {
	it('reports a track that a retag hides', async () => {
		const app = await startAppWithTags({
			'a.mp3': { artist: 'Mara' },
			'b.mp3': { artist: 'Moss' },
		});
		await app.services.blacklist.hideCollection({ kind: 'artist', artistKey: 'moss' });

		const result = await saveFileTags(app, 'a.mp3', { artist: 'Moss' });

		expect(result.hiddenTrackCount).toBe(1);
	});

	it('still hides a track whose album a retag turns into a compilation', async () => {
		const app = await startAppWithTags({
			'a.mp3': { artist: 'Mara', albumArtist: null, album: 'Mix' },
			'b.mp3': { artist: 'Moss', albumArtist: null, album: 'Mix' },
			'c.mp3': { artist: 'Juno', albumArtist: null, album: 'Other' },
		});
		await app.services.blacklist.hideCollection({
			kind: 'album',
			albumKey: getAlbumKey('Mara', 'Mix'),
		});

		const { track } = await saveFileTags(app, 'c.mp3', { album: 'Mix' });

		expect(track?.albumArtist).toBe('Various Artists');
		expect(await app.services.catalog.countTracks(LIBRARY)).toBe(2);
	});
});
