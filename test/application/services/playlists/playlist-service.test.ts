import { describe, expect, it } from 'vitest';

import {
	createPlaylistFixture,
	getFirstPlaylistTitles,
	getPlaylistContents,
} from '@/test/support/playlist-fixture';

describe('playlists', () => {
	it('lists a new playlist last, with its name trimmed', async () => {
		const app = await createPlaylistFixture();

		await app.playlists.createPlaylist("  Rock 'n' roll; 100% ");

		expect(await getPlaylistContents(app)).toEqual([
			{ name: 'Night drive', titles: ['A', 'B', 'C', 'D'] },
			{ name: "Rock 'n' roll; 100%", titles: [] },
		]);
	});

	it.each([
		['  ', 'Enter a name'],
		['x'.repeat(81), 'Use 80 characters or fewer'],
	])('rejects the name %j', async (name, expectedMessage) => {
		const { playlists, playlist } = await createPlaylistFixture();

		await expect(playlists.renamePlaylist(playlist.id, name)).rejects.toThrow(expectedMessage);
	});

	it('counts an emoji as one character of a name', async () => {
		const { playlists } = await createPlaylistFixture();

		const { name } = await playlists.createPlaylist('🎵'.repeat(80));

		expect(name).toBe('🎵'.repeat(80));
	});

	it('makes a renamed playlist searchable by its new name', async () => {
		const { playlists, playlist, services } = await createPlaylistFixture();

		await playlists.renamePlaylist(playlist.id, 'Été');

		expect(await services.catalog.countSearchResults('playlists', 'ete')).toBe(1);
	});

	it('moves a playlist', async () => {
		const { playlists } = await createPlaylistFixture();
		await playlists.createPlaylist('Second');
		const { id } = await playlists.createPlaylist('Third');

		await playlists.movePlaylist(id, 0);

		expect((await playlists.getPlaylists()).map(({ name }) => name)).toEqual([
			'Third',
			'Night drive',
			'Second',
		]);
	});

	it('keeps the tracks of a deleted playlist', async () => {
		const { playlists, playlist, services } = await createPlaylistFixture();

		await playlists.deletePlaylist(playlist.id);

		expect(await playlists.getPlaylists()).toEqual([]);
		expect(await services.catalog.countTracks({ kind: 'library' })).toBe(4);
	});
});

describe('playlist entries', () => {
	it('finds which tracks an addition would not duplicate', async () => {
		const { playlists, playlist, getEntry } = await createPlaylistFixture();
		await playlists.removeEntry(getEntry('B').id);

		const { newTrackIds } = await playlists.planAddition(playlist, { kind: 'library' });

		expect(newTrackIds).toEqual([getEntry('B').track.id]);
	});

	it('skips an added track that no longer exists', async () => {
		const app = await createPlaylistFixture();

		await app.playlists.addTracks(app.playlist.id, ['deleted', app.getEntry('A').track.id]);

		expect(await getFirstPlaylistTitles(app)).toEqual(['A', 'B', 'C', 'D', 'A']);
	});

	it('removes only the added entries on undo', async () => {
		const app = await createPlaylistFixture();
		const undoAddition = await app.playlists.addTracks(app.playlist.id, app.trackIds);

		await undoAddition();

		expect(await getFirstPlaylistTitles(app)).toEqual(['A', 'B', 'C', 'D']);
	});

	it.each([
		['A', 2, ['B', 'C', 'A', 'D']],
		['D', 0, ['D', 'A', 'B', 'C']],
		['B', 1, ['A', 'B', 'C', 'D']],
	])('moves entry %s to index %i', async (title, toIndex, expectedTitles) => {
		const app = await createPlaylistFixture();

		await app.playlists.moveEntry(app.getEntry(title).id, toIndex);

		expect(await getFirstPlaylistTitles(app)).toEqual(expectedTitles);
	});

	it('keeps a hidden entry when another entry moves across it', async () => {
		const app = await createPlaylistFixture();
		await app.hideTrack('B');

		await app.playlists.moveEntry(app.getEntry('A').id, 1);

		expect(await getFirstPlaylistTitles(app)).toEqual(['B', 'C', 'A', 'D']);
	});

	it('counts hidden entries separately from playable ones', async () => {
		const { playlists, playlist, hideTrack } = await createPlaylistFixture();

		await hideTrack('B');

		expect(await playlists.countEntries(playlist.id)).toEqual({
			playableCount: 3,
			hiddenCount: 1,
		});
	});

	it('returns a removed entry to its index on undo', async () => {
		const app = await createPlaylistFixture();
		const undoRemoval = await app.playlists.removeEntry(app.getEntry('B').id);

		await undoRemoval();

		expect(await getFirstPlaylistTitles(app)).toEqual(['A', 'B', 'C', 'D']);
	});

	it('undoes a removal after another entry has taken its position', async () => {
		const app = await createPlaylistFixture();
		const undoRemoval = await app.playlists.removeEntry(app.getEntry('D').id);
		await app.playlists.addTracks(app.playlist.id, [app.getEntry('A').track.id]);

		await undoRemoval();

		expect(await getFirstPlaylistTitles(app)).toEqual(['A', 'B', 'C', 'D', 'A']);
	});
});
