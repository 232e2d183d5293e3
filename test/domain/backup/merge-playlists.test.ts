import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mergePlaylists } from '@/src/domain/backup/merge-playlists';

function createPlaylist(id: string, name: string, letters: string) {
	return { id, name, createdAt: 0, trackUris: [...letters] };
}

describe('mergePlaylists', () => {
	it.each([
		['inserts missing entries at their former indexes', 'abca', 'ac', 'abca'],
		['appends missing entries to a reordered playlist', 'abca', 'cxa', 'cxaba'],
	])('%s', (_description, backupLetters, currentLetters, expectedLetters) => {
		const [change] = mergePlaylists(
			[createPlaylist('1', 'Mix', backupLetters)],
			[createPlaylist('1', 'Mix', currentLetters)]
		);

		expect(change?.trackUris.join('')).toBe(expectedLetters);
	});

	it('keeps the name of a playlist renamed since the backup', () => {
		const changes = mergePlaylists(
			[createPlaylist('1', 'Old', 'a')],
			[createPlaylist('1', 'New', '')]
		);

		expect(changes).toMatchObject([{ name: 'New', isNew: false }]);
	});

	it('merges only the first of two same-named playlists into an existing one', () => {
		const changes = mergePlaylists(
			[createPlaylist('1', 'Mix', 'a'), createPlaylist('2', 'Mix', 'b')],
			[createPlaylist('3', 'mix', '')]
		);

		expect(changes).toMatchObject([
			{ id: '3', trackUris: ['a'] },
			{ id: '2', trackUris: ['b'], isNew: true },
		]);
	});

	it('is idempotent', () => {
		const playlistArbitrary = fc
			.string({ unit: fc.constantFrom(...'abcd') })
			.map((letters) => createPlaylist('1', 'Mix', letters));

		fc.assert(
			fc.property(playlistArbitrary, playlistArbitrary, (backup, current) => {
				const [merged = current] = mergePlaylists([backup], [current]);

				expect(mergePlaylists([backup], [merged])).toEqual([]);
			}),
			{ seed: 6 }
		);
	});
});
