import { describe, expect, it } from 'vitest';

import { isSameCollection } from '@/src/domain/browse/collection-identity';

describe('isSameCollection', () => {
	it('ignores property order', () => {
		expect(
			isSameCollection(
				{ kind: 'genre', genreKey: 'folk' },
				{ genreKey: 'folk', kind: 'genre' }
			)
		).toBe(true);
	});

	it('distinguishes an artist from the album artist with the same key', () => {
		expect(
			isSameCollection(
				{ kind: 'artist', artistKey: 'moss' },
				{ kind: 'albumArtist', artistKey: 'moss' }
			)
		).toBe(false);
	});
});
