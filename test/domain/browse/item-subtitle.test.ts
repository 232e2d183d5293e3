import { describe, expect, it } from 'vitest';

import { formatDirectoryLocation } from '@/src/domain/browse/item-subtitle';

describe('formatDirectoryLocation', () => {
	it.each([
		['/storage/emulated/0/Music/Albums/Low Sun', 'Music/Albums'],
		['/storage/1A2B-3C4D/FLAC/Unsorted', 'FLAC'],
		['/storage/emulated/0/Music', ''],
		['/storage/emulated/0', ''],
	])('returns the parent of %s relative to its volume', (path, expectedLocation) => {
		expect(formatDirectoryLocation(path)).toBe(expectedLocation);
	});
});
