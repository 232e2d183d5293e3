import { describe, expect, it, vi } from 'vitest';

import { CancellationError } from '@/src/domain/cancellation-error';
import { abortOnStatement } from '@/test/support/abort-on-statement';
import {
	createPlaylistFixture,
	createTitledSeeds,
	getPlaylistContents,
	getSavedText,
	setPickedText,
} from '@/test/support/playlist-fixture';
import { SEED_DIRECTORY } from '@/test/support/seed-tracks';
import { readFixture } from '@/test/support/test-device';

describe('exportPlaylist', () => {
	it('writes a file that imports back identically', async () => {
		const app = await createPlaylistFixture([
			{ title: 'Two\nlines', uri: `${SEED_DIRECTORY}/#1 100%20.mp3` },
			{ title: 'Hidden' },
			{ title: 'Cloud', uri: 'locker:42' },
		]);
		await app.playlists.addTracks(app.playlist.id, [app.getEntry('Two\nlines').track.id]);
		await app.playlists.renamePlaylist(app.playlist.id, 'AC/DC: #1?');
		await app.hideTrack('Hidden');

		await app.playlists.exportPlaylist(app.playlist.id);
		setPickedText(app, getSavedText(app));
		await app.playlists.importPlaylist();

		const expected = {
			name: 'AC/DC: #1?',
			titles: ['Two\nlines', 'Hidden', 'Cloud', 'Two\nlines'],
		};
		expect(await getPlaylistContents(app)).toEqual([expected, expected]);
	});

	it('writes an empty playlist that imports as one', async () => {
		const app = await createPlaylistFixture([]);

		await app.playlists.exportPlaylist(app.playlist.id);
		setPickedText(app, getSavedText(app));

		expect(await app.playlists.importPlaylist()).toMatchObject({
			playlist: { name: 'Night drive' },
			trackIds: [],
		});
	});
});

describe('importPlaylist', () => {
	it('resolves with null when the picker is cancelled', async () => {
		const { playlists } = await createPlaylistFixture();

		expect(await playlists.importPlaylist()).toBeNull();
	});

	it('names the playlist after the first 80 characters of the file name', async () => {
		const app = await createPlaylistFixture();
		setPickedText(app, 'A.mp3', `${'x'.repeat(90)}.m3u`);

		const result = await app.playlists.importPlaylist();

		expect(result?.playlist?.name).toBe('x'.repeat(80));
	});

	it('creates no playlist when no entry resolves', async () => {
		const app = await createPlaylistFixture();
		setPickedText(app, 'deleted.mp3');

		await app.playlists.importPlaylist();

		expect(await app.playlists.getPlaylists()).toHaveLength(1);
	});

	it.each([
		['matching', 'FROM tracks'],
		['the write', 'INSERT INTO playlist_entries'],
	])('creates no playlist when cancelled during %s', async (_phase, sqlFragment) => {
		const app = await createPlaylistFixture();
		setPickedText(app, 'A.mp3');
		const signal = abortOnStatement(app, sqlFragment);

		await expect(app.playlists.importPlaylist(signal)).rejects.toThrow(CancellationError);

		expect(await app.playlists.getPlaylists()).toHaveLength(1);
	});

	it('keeps the order of a file that spans several batches', async () => {
		const titles = Array.from({ length: 1200 }, (_, index) => `Track ${index}`);
		const app = await createPlaylistFixture(createTitledSeeds(...titles));
		const expectedTitles = [...titles].reverse();
		setPickedText(app, expectedTitles.map((title) => `${title}.mp3`).join('\n'));

		await app.playlists.importPlaylist();

		expect((await getPlaylistContents(app))[1]?.titles).toEqual(expectedTitles);
	});

	it('refuses a file over 10 MB without reading it', async () => {
		const { playlists, device } = await createPlaylistFixture();
		const readBytes = vi.fn();
		device.adapters.filePicker.setPickedFile(new Uint8Array(), {
			sizeBytes: 10_000_001,
			readBytes,
		});

		await expect(playlists.importPlaylist()).rejects.toThrow(
			'This file is larger than the 10 MB limit.'
		);
		expect(readBytes).not.toHaveBeenCalled();
	});

	it('accepts a file of exactly 10 MB', async () => {
		const app = await createPlaylistFixture();
		setPickedText(app, 'A.mp3'.padEnd(10_000_000));

		const result = await app.playlists.importPlaylist();

		expect(result?.trackIds).toHaveLength(1);
	});

	it.each([
		['Latin-1', Buffer.from('A.mp3\nCafé.mp3', 'latin1')],
		['UTF-16', Buffer.from('\uFEFFA.mp3', 'utf16le')],
		['UTF-16 without a byte order mark', Buffer.from('A.mp3', 'utf16le')],
		['audio', readFixture('formats/tone.mp3')],
	])('names the required encoding for a file in %s', async (_encoding, bytes) => {
		const { playlists, device } = await createPlaylistFixture();
		device.adapters.filePicker.setPickedFile(bytes);

		await expect(playlists.importPlaylist()).rejects.toThrow("This file isn't UTF-8 text.");
	});
});
