import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
	findDocumentPath,
	findDocumentUri,
	isTreeGrantRestricted,
	toDocumentId,
} from '@/src/infrastructure/storage/document-uri';

const TREE_URI = 'content://com.android.externalstorage.documents/tree';
const PRIMARY_ROOT = '/storage/emulated/0';
const CARD_ROOT = '/storage/1A2B-3C4D';

describe('toDocumentId', () => {
	it.each([
		[PRIMARY_ROOT, 'primary:'],
		['/storage/emulated/10/Music', 'primary:Music'],
		[`${CARD_ROOT}/FLAC/a.flac`, '1A2B-3C4D:FLAC/a.flac'],
		['/data/user/0/a.mp3', null],
	])('maps %s to %s', (path, expectedId) => {
		expect(toDocumentId(path)).toBe(expectedId);
	});
});

describe('findDocumentUri', () => {
	it('uses the outermost tree', () => {
		const treeUris = [`${TREE_URI}/primary%3AMusic%2FLive`, `${TREE_URI}/primary%3AMusic`];

		expect(findDocumentUri(`${PRIMARY_ROOT}/Music/Live`, treeUris)).toBe(
			`${TREE_URI}/primary%3AMusic/document/primary%3AMusic%2FLive`
		);
	});

	it.each([`${PRIMARY_ROOT}/Musicals`, `${CARD_ROOT}/Music`, PRIMARY_ROOT])(
		'finds no tree for %s in a grant of Music',
		(path) => {
			expect(findDocumentUri(path, [`${TREE_URI}/primary%3AMusic`])).toBeNull();
		}
	);

	it.each(['home%3A', 'home%3AMusic'])(
		'finds a path in Documents under the tree %s',
		(treeId) => {
			expect(
				findDocumentUri(`${PRIMARY_ROOT}/Documents/Music`, [`${TREE_URI}/${treeId}`])
			).toBe(`${TREE_URI}/${treeId}/document/primary%3ADocuments%2FMusic`);
		}
	);

	it('is inverted by findDocumentPath for any name', () => {
		const names = fc
			.string({ unit: 'grapheme', minLength: 1 })
			.filter((name) => !name.includes('/'));

		fc.assert(
			fc.property(names, (name) => {
				const path = `${CARD_ROOT}/${name}`;
				const uri = findDocumentUri(path, [`${TREE_URI}/1A2B-3C4D%3A`]);
				expect(findDocumentPath(uri ?? '', [PRIMARY_ROOT, CARD_ROOT])).toBe(path);
			}),
			{ seed: 1 }
		);
	});
});

describe('isTreeGrantRestricted', () => {
	it.each([
		[PRIMARY_ROOT, 29, false],
		[PRIMARY_ROOT, 30, true],
		[`${PRIMARY_ROOT}/download`, 30, true],
		[`${PRIMARY_ROOT}/Download/Album`, 30, false],
		[`${CARD_ROOT}/Android/data/app`, 30, true],
		[`${PRIMARY_ROOT}/Android/media`, 30, false],
	])('for %s at API level %i is %s', (path, apiLevel, expectedResult) => {
		expect(isTreeGrantRestricted(path, apiLevel)).toBe(expectedResult);
	});
});
