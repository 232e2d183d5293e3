import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getSearchMask } from '@/src/domain/catalog/search-mask';

function canContain(searchText: string, query: string) {
	return (getSearchMask(query) & ~getSearchMask(searchText)) === 0;
}

describe('getSearchMask', () => {
	it('admits any parts of a text, in any order', () => {
		const texts = fc.array(fc.string({ unit: 'grapheme', maxLength: 4 }));

		const property = fc.property(texts, (parts) => {
			expect(canContain(parts.join(''), [...parts].reverse().join(' '))).toBe(true);
		});

		fc.assert(property, { seed: 31 });
	});

	it('rejects a word that shares no character pair with the text', () => {
		expect(canContain('afterglow\nmarlow drive\nlow sun', 'saxophone')).toBe(false);
	});
});
