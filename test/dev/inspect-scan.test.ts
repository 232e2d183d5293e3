import { beforeAll, describe, expect, it } from 'vitest';

import { inspectScan, type ScanReport } from '@/dev/inspect/scan';
import { INTERNAL_ROOT } from '@/dev/volume-roots';
import expected from '@/test/fixtures/expected.json';
import { createTestDevice, FIXTURE_LIBRARY_DIRECTORY } from '@/test/support/test-device';

describe('inspect scan', () => {
	let report: ScanReport;

	beforeAll(async () => {
		report = await inspectScan(FIXTURE_LIBRARY_DIRECTORY);
	});

	it('lists every audio file except dot files and those under .nomedia', () => {
		expect(report.tracks.map(({ path }) => path).sort()).toEqual(
			Object.keys(expected.tracks).sort()
		);
	});

	it.each(Object.entries(expected.tracks))(
		'interprets the tags of %s',
		(path, expectedFields) => {
			expect(report.tracks.find((track) => track.path === path)).toMatchObject({
				path,
				...expectedFields,
			});
		}
	);

	it.each(expected.albums)(
		'groups and orders the album $title by $albumArtist',
		(expectedAlbum) => {
			expect(report.albums).toContainEqual(expectedAlbum);
		}
	);

	it('sorts artists without regard to case, accents and a leading "The"', () => {
		expect(report.artists.filter((name) => expected.artistOrder.includes(name))).toEqual(
			expected.artistOrder
		);
	});

	it.each(expected.excludedArtists)('has no artist named "%s"', (name) => {
		expect(report.artists).not.toContain(name);
	});

	it('reports an empty file', async () => {
		const device = createTestDevice();
		device.addFile(`${INTERNAL_ROOT}/a.mp3`, '');

		const { problems } = await inspectScan(device.getHostPath(INTERNAL_ROOT));

		expect(problems).toEqual([{ path: 'a.mp3', reason: 'empty' }]);
	});

	it('rejects a path that is not a directory', async () => {
		await expect(inspectScan('package.json')).rejects.toThrow(
			'package.json is not a directory'
		);
	});
});
