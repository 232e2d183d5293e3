import fs from 'node:fs';

import { updateBuffer } from 'music-metadata';
import { describe, expect, it, vi } from 'vitest';

import { StorageError } from '@/src/domain/storage';
import { concatenateBytes } from '@/src/domain/tags/bytes';
import { createMusicMetadataTagStore } from '@/src/infrastructure/tags/music-metadata-tag-store';
import { readFixture } from '@/test/support/test-device';

const tagStore = createMusicMetadataTagStore();

function createMemoryFile(bytes: Uint8Array) {
	return {
		sizeBytes: bytes.length,
		readBytes: vi.fn(async (offset: number, length: number) =>
			bytes.slice(offset, offset + length)
		),
		close: () => {},
	};
}

/** Reads an MP3 whose ID3v2.3 tag has one Latin-1 frame with a `body` of under 118 bytes. */
function readSingleFrame(frameId: string, body: string) {
	const frame = `${frameId}\0\0\0${String.fromCharCode(body.length + 1)}\0\0\0${body}`;
	const tag = `ID3\x03\0\0\0\0\0${String.fromCharCode(frame.length)}${frame}`;
	const bytes = Buffer.concat([
		Buffer.from(tag, 'latin1'),
		readFixture('tags/untagged song.mp3'),
	]);
	return readTags(new Uint8Array(bytes), 'mp3');
}

async function readTags(bytes: Uint8Array, format: string) {
	return (await tagStore.readMetadata(createMemoryFile(bytes), format, null)).tags;
}

describe('tag conversion', () => {
	it('keeps the timestamps of LRC text', async () => {
		const { lyrics } = await readSingleFrame('USLT', 'eng\0[00:01.50]Rain\n[00:03.00]Sun');

		expect(lyrics).toBe('[00:01.50]Rain\n[00:03.00]Sun');
	});

	it('converts a SYLT frame to LRC text', async () => {
		const { lyrics } = await readSingleFrame('SYLT', 'eng\x02\x01\0Rain falls\0\0\0\x05\xDC');

		expect(lyrics).toBe('[00:01.500]Rain falls');
	});

	it.each(['2011', '2011-05-12', '20110512', '12/05/2011', 'May 2011'])(
		'takes the year from the date "%s"',
		async (date) => {
			expect((await readSingleFrame('TYER', date)).year).toBe(2011);
		}
	);

	it('takes the year from a Vorbis YEAR comment', async () => {
		const bytes = await updateBuffer(readFixture('formats/tone.flac'), {
			native: { DATE: null, YEAR: '1999' },
		});

		expect((await readTags(bytes, 'flac')).year).toBe(1999);
	});

	it('reads a track number with a leading zero', async () => {
		expect((await readSingleFrame('TRCK', '03')).trackNumber).toBe(3);
	});

	it.each([
		['REPLAYGAIN_TRACK_GAIN', '-4.50 dB', { trackGainDb: -4.5 }],
		['replaygain_album_gain', '+1.25 dB', { albumGainDb: 1.25 }],
		['REPLAYGAIN_TRACK_PEAK', '0.5', { trackPeak: 0.5 }],
		['REPLAYGAIN_ALBUM_PEAK', '0.75', { albumPeak: 0.75 }],
	])('reads %s', async (name, value, expectedTags) => {
		expect(await readSingleFrame('TXXX', `${name}\0${value}`)).toMatchObject(expectedTags);
	});

	it('returns each value of a multi-value artist tag', async () => {
		const { artists } = await readTags(readFixture('tags/two-artists.flac'), 'flac');

		expect(artists).toEqual(['Mara', 'Moss']);
	});
});

describe.each([
	['mp3', 'TXXX:USLT'],
	['mp3', 'TXXX:lyrics-eng'],
	['mp3', 'TXXX:UNSYNCEDLYRICS'],
	['flac', 'lyrics-eng'],
	['opus', 'lyrics-XXX'],
])('lyrics in a %s file with the tag %s', (format, tagId) => {
	const createBytes = () =>
		updateBuffer(readFixture(`formats/tone.${format}`), {
			lyrics: null,
			native: { [tagId]: 'Rain / Sun\nSnow' },
		});

	it('are read', async () => {
		expect((await readTags(await createBytes(), format)).lyrics).toBe('Rain / Sun\nSnow');
	});

	it('can be removed', async () => {
		const bytes = await tagStore.applyTagEdits(await createBytes(), format, { lyrics: null });

		expect((await readTags(bytes, format)).lyrics).toBeNull();
	});
});

describe('readMetadata', () => {
	it('reads an MP3 file with a 300 KB cover with three storage calls', async () => {
		const taggedBytes = await updateBuffer(readFixture('formats/tone.mp3'), {
			picture: [{ format: 'image/jpeg', data: new Uint8Array(300_000) }],
		});
		const file = createMemoryFile(concatenateBytes([taggedBytes, new Uint8Array(1_000_000)]));

		await tagStore.readMetadata(file, 'mp3', null);

		expect(file.readBytes).toHaveBeenCalledTimes(3);
	});

	it('reads a small Ogg file with one storage call', async () => {
		const file = createMemoryFile(readFixture('formats/tone.ogg'));

		await tagStore.readMetadata(file, 'ogg', null);

		expect(file.readBytes).toHaveBeenCalledTimes(1);
	});

	it.each(['mp3', 'flac', 'ogg', 'opus', 'm4a', 'aac', 'wav'])(
		'accepts a whole %s file',
		async (format) => {
			const file = createMemoryFile(readFixture(`formats/tone.${format}`));

			const metadata = await tagStore.readMetadata(file, format, 2000);

			expect(metadata).toMatchObject({ isDamaged: false, hasPartialFrame: false });
			expect(metadata.tags.durationMs).toBeCloseTo(2000, -3);
		}
	);

	it.each(['ogg', 'opus', 'wav'])('detects a truncated %s file', async (format) => {
		const bytes = readFixture(`formats/tone.${format}`);
		const file = createMemoryFile(bytes.subarray(0, Math.floor(bytes.length / 2)));

		expect((await tagStore.readMetadata(file, format, null)).isDamaged).toBe(true);
	});

	it('detects a long truncated Ogg file whose duration is known', async () => {
		const bytes = new Uint8Array(fs.readFileSync('dev/sample-library/clips/102s.ogg'));
		const file = createMemoryFile(bytes.subarray(0, -10_000));

		expect((await tagStore.readMetadata(file, 'ogg', 98_000)).isDamaged).toBe(true);
	});

	it('accepts a WAV file whose sizes are unset', async () => {
		const bytes = readFixture('formats/tone.wav').slice();
		const dataSizeOffset = Buffer.from(bytes).indexOf('data') + 4;
		bytes.fill(0xff, 4, 8).fill(0xff, dataSizeOffset, dataSizeOffset + 4);

		const { isDamaged } = await tagStore.readMetadata(createMemoryFile(bytes), 'wav', null);

		expect(isDamaged).toBe(false);
	});

	it.each(['mp3', 'aac'])('detects a partial last frame in an %s file', async (format) => {
		const file = createMemoryFile(readFixture(`formats/tone.${format}`).subarray(0, -3));

		const metadata = await tagStore.readMetadata(file, format, 2000);

		expect(metadata).toMatchObject({ isDamaged: false, hasPartialFrame: true });
	});

	it('rejects with the storage error when a read fails', async () => {
		const file = createMemoryFile(readFixture('formats/tone.flac'));
		file.readBytes.mockRejectedValue(new StorageError('ioFailure', '/tone.flac'));

		await expect(tagStore.readMetadata(file, 'flac', null)).rejects.toBeInstanceOf(
			StorageError
		);
	});
});
