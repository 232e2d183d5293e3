import { describe, expect, it } from 'vitest';

import { getTrackByPath, MUSIC_PATH, UNTAGGED_FIXTURE } from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';
import { readFixture } from '@/test/support/test-device';

const UTF8_ENCODING = '\x03';

async function scanFile(fileName: string, bytes: Uint8Array) {
	const app = await startTestApp();
	app.device.addFile(`${MUSIC_PATH}/${fileName}`, bytes);
	const { problems } = await scanDirectories(app, [MUSIC_PATH]);
	return {
		reasons: problems.map(({ reason }) => reason),
		track: await getTrackByPath(app, `${MUSIC_PATH}/${fileName}`),
	};
}

/** Returns an MP3 file whose ID3v2.4 tag has one text frame of under 100 ASCII characters. */
function createId3File(frameId: string, values: string[]) {
	const encodeSize = (text: string) => `\0\0\0${String.fromCharCode(text.length)}`;
	const body = UTF8_ENCODING + values.join('\0');
	const frame = `${frameId}${encodeSize(body)}\0\0${body}`;
	const tag = `ID3\x04\0\0${encodeSize(frame)}${frame}`;
	return Buffer.concat([Buffer.from(tag), readFixture(UNTAGGED_FIXTURE)]);
}

describe('a truncated file', () => {
	it.each(['mp3', 'flac', 'ogg', 'opus', 'm4a', 'wav'])(
		'is reported for format %s',
		async (format) => {
			const bytes = readFixture(`formats/tone.${format}`);

			const { reasons } = await scanFile(
				`a.${format}`,
				bytes.subarray(0, bytes.length * 0.8)
			);

			expect(reasons).toEqual(['damaged']);
		}
	);

	it('is reported when a FLAC file ends before its first frame', async () => {
		const { reasons } = await scanFile(
			'a.flac',
			readFixture('formats/tone.flac').subarray(0, 60)
		);

		expect(reasons).toEqual(['damaged']);
	});
});

describe('a multi-value tag', () => {
	it.each([
		['TIT2', ['One', 'Two'], { title: 'One' }],
		['TCON', [' ', 'Jazz'], { genre: 'Jazz' }],
	])('gives the first nonblank value of %s', async (frameId, values, expected) => {
		const { track } = await scanFile('a.mp3', createId3File(frameId, values));

		expect(track).toMatchObject(expected);
	});
});
