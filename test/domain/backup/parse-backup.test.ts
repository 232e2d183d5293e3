import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseBackup } from '@/src/domain/backup/parse-backup';
import { FileValidationError } from '@/src/domain/files/failure-reason';
import { BACKUP_V1_TEXT } from '@/test/support/backup-fixture';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const MAX_NODE_INDEX = 150;

function isParsedOrRefused(text: string) {
	try {
		return parseBackup(text).version === 1;
	} catch (error) {
		return error instanceof FileValidationError;
	}
}

/** Returns the fixture with the value at `nodeIndex`, in depth-first order, replaced. */
function replaceNode(nodeIndex: number, replacement: unknown) {
	let visitedCount = 0;
	return JSON.stringify(JSON.parse(BACKUP_V1_TEXT), (_key, value) =>
		visitedCount++ === nodeIndex ? replacement : value
	);
}

describe('parseBackup', () => {
	it('reads every field of a version 1 backup', () => {
		expect(parseBackup(BACKUP_V1_TEXT)).toEqual(JSON.parse(BACKUP_V1_TEXT));
	});

	it('refuses a newer version regardless of its contents', () => {
		expect(() => parseBackup('{"format":"spindle-backup","version":2}')).toThrow(
			'This backup was made by a newer version of Spindle.'
		);
	});

	it('refuses a truncated file', () => {
		expect(() => parseBackup(BACKUP_V1_TEXT.slice(0, 500))).toThrow(
			"This file is damaged or isn't a Spindle backup."
		);
	});

	it("refuses another app's JSON", () => {
		expect(() => parseBackup('{"version":1}')).toThrow("This file isn't a Spindle backup.");
	});

	it.each([
		['"rating": 5', '"rating": 6', 'tracks.1.rating'],
		['[1, 0, 2, 1, 3]', '[4]', 'playlists'],
		['mjvf2a80k3x12', 'mjvf2a80k3x11', 'playlists'],
		['"Card"', '"phone"', 'libraries'],
		['/FLAC"', '/../data"', 'libraries.1.directories.0'],
		['"crossfadeSec": 5', '"crossfadeSec": 13', 'settings.crossfadeSec'],
	])('names the damaged field when %s becomes %s', (original, damaged, expectedPath) => {
		expect(() => parseBackup(BACKUP_V1_TEXT.replace(original, damaged))).toThrow(
			`This backup is damaged: “${expectedPath}” is missing or invalid.`
		);
	});

	it('gives a result or a validation error for any text', () => {
		const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.json());

		fc.assert(fc.property(textArbitrary, isParsedOrRefused), PROPERTY_OPTIONS);
	});

	it('gives a result or a validation error when any one value is replaced', () => {
		const textArbitrary = fc
			.tuple(fc.nat(MAX_NODE_INDEX), fc.jsonValue())
			.map(([nodeIndex, value]) => replaceNode(nodeIndex, value));

		fc.assert(fc.property(textArbitrary, isParsedOrRefused), PROPERTY_OPTIONS);
	});
});
