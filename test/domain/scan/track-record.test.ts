import { describe, expect, it } from 'vitest';

import { createTrackRecord, EMPTY_FILE_TAGS, NO_ART } from '@/src/domain/scan/track-record';
import type { FileTags } from '@/src/domain/tags/file-tags';

function createRecord(tags: Partial<FileTags>) {
	return createTrackRecord(
		{ ...EMPTY_FILE_TAGS, ...tags },
		{
			uri: '/music/01. Rain.mp3',
			source: 'local',
			format: 'mp3',
			sizeBytes: 1,
			fileModifiedAt: 0,
			...NO_ART,
		}
	);
}

describe('createTrackRecord', () => {
	it('uses the file name for a blank title', () => {
		expect(createRecord({ title: '  ' }).title).toBe('01. Rain');
	});

	it.each([0, -3, 1.5, NaN, 20_110_512])('discards the unusable number %d', (value) => {
		const record = createRecord({ year: value, trackNumber: value, discNumber: value });

		expect(record).toMatchObject({ year: null, trackNumber: null, discNumber: null });
	});

	it.each([
		['Moss; Mara', ['Moss', 'Mara']],
		['Moss feat. Mara', ['Moss', 'Mara']],
		['Moss Ft. Mara', ['Moss', 'Mara']],
		['Moss;moss;', ['Moss']],
		['AM/FM', ['AM/FM']],
		['Earth, Wind & Rain', ['Earth, Wind & Rain']],
	])('lists the credit "%s" under %j and still shows all of it', (credit, expectedNames) => {
		const record = createRecord({ artists: [credit] });

		expect(record.artists.map(({ name }) => name)).toEqual(expectedNames);
		expect(record.artist).toBe(credit);
	});

	it('lists a track without an artist under the empty key', () => {
		expect(createRecord({}).artists).toMatchObject([{ name: null, artistKey: '' }]);
	});

	it('prefers the album artist tag to the compilation flag', () => {
		expect(createRecord({ albumArtist: 'DJ Fen', isCompilation: true }).albumArtist).toBe(
			'DJ Fen'
		);
	});

	it('falls back to the first artist for the album artist', () => {
		expect(createRecord({ artists: ['Moss feat. Mara'] }).albumArtist).toBe('Moss');
	});
});
