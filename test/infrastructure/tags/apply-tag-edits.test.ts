import { parseBuffer, updateBuffer } from 'music-metadata';
import { describe, expect, it } from 'vitest';

import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { applyTagEdits } from '@/src/infrastructure/tags/apply-tag-edits';
import { readFixture } from '@/test/support/test-device';

// Files are assembled as Latin-1 strings, in which each character is one byte.
const ID3V1_FILE = Buffer.from(readFixture('tags/id3v1.mp3')).toString('latin1');
const AUDIO = ID3V1_FILE.slice(0, -128);
const ID3V1_TRAILER = `TAG${['Old title', 'Old artist', 'Old album'].map((text) => text.padEnd(30, '\0')).join('')}1999${'A comment'.padEnd(29, '\0')}\x03\x11`;

function encodeInteger(value: number, length: number, base = 256) {
	const digits = Array.from({ length }, (_, index) => Math.floor(value / base ** index) % base);
	return String.fromCharCode(...digits.reverse());
}

function createId3Tag(
	version: 2 | 3,
	frames: Record<string, string>,
	{ isUnsynchronised = false, padding = '' } = {}
) {
	const frameTexts = Object.entries(frames).map(
		([id, body]) =>
			id + encodeInteger(body.length, id.length) + (version === 3 ? '\0\0' : '') + body
	);
	const text = frameTexts.join('') + padding;
	const body = isUnsynchronised ? text.replaceAll('\xff', '\xff\0') : text;
	const header = String.fromCharCode(version, 0, isUnsynchronised ? 0x80 : 0);
	return `ID3${header}${encodeInteger(body.length, 4, 128)}${body}`;
}

function createApeTag(items: Record<string, string>) {
	const encode = (...values: number[]) =>
		Buffer.from(Uint32Array.from(values).buffer).toString('latin1');
	const itemTexts = Object.entries(items).map(
		([key, value]) => `${encode(value.length, 0)}${key}\0${value}`
	);
	const body = itemTexts.join('');
	return `${body}APETAGEX${encode(2000, body.length + 32, itemTexts.length, 0, 0, 0)}`;
}

async function editMp3(contents: string, edits: TagEdits) {
	const bytes = await applyTagEdits(
		new Uint8Array(Buffer.from(contents, 'latin1')),
		'mp3',
		edits
	);
	const metadata = await parseBuffer(bytes, { path: 'a.mp3' }, { id3v23Separator: '' });
	return { ...metadata, contents: Buffer.from(bytes).toString('latin1') };
}

describe('an untagged MP3', () => {
	it('gets an ID3v2.3 tag before unchanged audio', async () => {
		const { native, contents } = await editMp3(AUDIO, { title: 'Rain' });

		expect(native).toEqual({ 'ID3v2.3': [{ id: 'TIT2', value: 'Rain' }] });
		expect(contents.endsWith(AUDIO)).toBe(true);
	});
});

describe('an ID3v1 trailer', () => {
	it('supplies the unedited fields of a new ID3v2 tag', async () => {
		const { contents } = await editMp3(AUDIO + ID3V1_TRAILER, { title: 'Rain' });

		const { common } = await parseBuffer(Buffer.from(contents.slice(0, -128), 'latin1'));
		expect(common).toMatchObject({
			title: 'Rain',
			artist: 'Old artist',
			album: 'Old album',
			year: 1999,
			trackNumber: 3,
			genres: ['Rock'],
			comments: [{ text: 'A comment' }],
		});
	});

	it.each([
		['Café', 'Café'],
		['A title longer than thirty characters', 'A title longer than thirty cha'],
		['Дождь', undefined],
	])('stores the title %s as %s', async (title, expectedValue) => {
		const { native, common } = await editMp3(AUDIO + ID3V1_TRAILER, { title });

		expect(native.ID3v1?.find(({ id }) => id === 'title')?.value).toBe(expectedValue);
		expect(common.title).toBe(title);
	});

	it('loses the cleared fields', async () => {
		const edits = {
			title: null,
			artist: null,
			album: null,
			year: null,
			trackNumber: null,
			genre: null,
		};

		const { native } = await editMp3(AUDIO + ID3V1_TRAILER, edits);

		expect(native.ID3v1).toEqual([{ id: 'comment', value: 'A comment' }]);
	});
});

describe('an APE trailer', () => {
	const apeTag = createApeTag({
		Title: 'APE title',
		Album: 'APE album',
		Year: '1980',
		MP3GAIN_UNDO: '+002,+002,N',
	});
	const contents = createId3Tag(3, { TIT2: '\0Old title' }) + AUDIO + apeTag + ID3V1_TRAILER;

	it('overrides no edited or cleared field', async () => {
		const { common } = await editMp3(contents, { title: 'Rain', album: null, year: null });

		expect([common.title, common.album, common.year]).toEqual(['Rain', undefined, undefined]);
	});

	it('keeps its other items', async () => {
		const { native } = await editMp3(contents, { title: 'Rain' });

		expect(native.APEv2?.map(({ id }) => id)).toEqual(['Album', 'Year', 'MP3GAIN_UNDO']);
	});
});

describe('an ID3v2.2 tag', () => {
	it.each([
		['TP1', 'TPE1', '\0AM/FM'],
		['TRK', 'TRCK', '\x003/12'],
		['TDA', 'TDAT', '\x001705'],
		['COM', 'COMM', '\0engiTunSMPB\0 00000000 00000210'],
		['RVA', 'RVAD', '\x03\x10\x01\x02\x01\x02'],
		['CM1', 'XCM1', 'unknown frame'],
	])('keeps the body of %s in %s', async (id, expectedId, body) => {
		const tag = createId3Tag(2, { TT2: '\0Old title', [id]: body });

		const { contents, common } = await editMp3(tag + AUDIO, { title: 'Rain' });

		expect(contents).toContain(`${expectedId}${encodeInteger(body.length, 4)}\0\0${body}`);
		expect(common.title).toBe('Rain');
	});

	it('keeps its picture and the audio', async () => {
		const tag = createId3Tag(2, { PIC: '\0PNG\x03\0\x01\x02' });

		const { common, contents } = await editMp3(tag + AUDIO, { title: 'Rain' });

		expect(common.picture).toMatchObject([
			{ format: 'image/png', type: 'Cover (front)', data: Uint8Array.of(1, 2) },
		]);
		expect(contents.endsWith(AUDIO)).toBe(true);
	});
});

describe('an irregular ID3v2.3 tag', () => {
	const frames = { TIT2: '\0Old title', TPE1: '\0Queensr\xffche' };

	it.each([
		['unsynchronisation', createId3Tag(3, frames, { isUnsynchronised: true })],
		['an empty frame', createId3Tag(3, { TCOP: '', ...frames })],
		['nonzero padding', createId3Tag(3, frames, { padding: '\0\0stale' })],
	])('is edited despite %s', async (_name, tag) => {
		const { common } = await editMp3(tag + AUDIO, { title: 'Rain' });

		expect(common).toMatchObject({ title: 'Rain', artist: 'Queensrÿche' });
	});

	it('is refused when a frame exceeds it', async () => {
		const tag = createId3Tag(3, frames, { padding: 'TALB\0\0\x01\0\0\0cut' });

		await expect(editMp3(tag + AUDIO, { title: 'Rain' })).rejects.toThrow('exceeds its tag');
	});
});

describe('Vorbis comments', () => {
	it('lose the aliases of cleared fields', async () => {
		const aliases = {
			YEAR: '1999',
			ARTISTS: 'Old',
			'ALBUM ARTIST': 'Old',
			UNSYNCEDLYRICS: 'Old',
		};
		const bytes = await updateBuffer(readFixture('formats/tone.flac'), { native: aliases });
		const edits = { year: null, artist: null, albumArtist: null, lyrics: null };

		const { native } = await parseBuffer(await applyTagEdits(bytes, 'flac', edits));

		expect(native.vorbis?.filter(({ id }) => id in aliases)).toEqual([]);
	});
});
