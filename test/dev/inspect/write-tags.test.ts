import { describe, expect, it } from 'vitest';

import { inspectWriteTags } from '@/dev/inspect/write-tags';
import { toMusicPath } from '@/test/support/file-fixtures';
import { createTestDevice } from '@/test/support/test-device';

function copyFixture(fileName: string) {
	const device = createTestDevice();
	device.addFixture(`formats/${fileName}`, toMusicPath(fileName));
	return device.getHostPath(toMusicPath(fileName));
}

describe('inspectWriteTags', () => {
	it('reports the saved track', async () => {
		const report = await inspectWriteTags(
			copyFixture('tone.ogg'),
			'{"title":"Rain","album":null}'
		);

		expect(report).toMatchObject({ path: 'tone.ogg', title: 'Rain', album: null });
	});

	it.each([
		['tone.mp3', '{"year":202}', 'Use 1000 to 2100'],
		['tone.mp3', '{"name":"Rain"}', 'Unrecognized key: "name"'],
		['scale.mid', '{"title":"Rain"}', "File can't be modified"],
	])('rejects %s with %s', async (fileName, editsJson, expectedMessage) => {
		await expect(inspectWriteTags(copyFixture(fileName), editsJson)).rejects.toThrow(
			expectedMessage
		);
	});
});
