import { beforeEach, describe, expect, it, vi } from 'vitest';

import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { toMusicPath } from '@/test/support/file-fixtures';
import { MUSIC_PATH } from '@/test/support/scan-fixture';
import { saveFileTags } from '@/test/support/tag-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';

import { computeAudioHash, runPythonScript } from './external-tools';

const LYRICS = '[offset:+200]\n[00:01.25]Первая строка\n[00:01.80]二行目';
const EDITS = {
	title: '雨 Дождь 🌧',
	artist: 'AC/DC',
	albumArtist: 'فيروز',
	album: 'Café',
	genre: 'Folk/Rock',
	year: 2021,
	trackNumber: 7,
	discNumber: 2,
	lyrics: LYRICS,
	cover: { bytes: new TextEncoder().encode('new image'), mimeType: 'image/png' },
};

const ID3 = {
	textTagNames: ['TIT2', 'TPE1', 'TPE2', 'TALB', 'TCON', 'TDRC', 'USLT::XXX'],
	expectedNumbers: { TRCK: '7/12', TPOS: '2/2' },
};
const VORBIS = {
	textTagNames: ['title', 'artist', 'albumartist', 'album', 'genre', 'date', 'lyrics'],
	expectedNumbers: { tracknumber: '7', discnumber: '2' },
};
const MP4 = {
	textTagNames: ['©nam', '©ART', 'aART', '©alb', '©gen', '©day', '©lyr'],
	expectedNumbers: { trkn: '7/12', disk: '2/2' },
};
/** In the order of `textTagNames`. */
const EXPECTED_TEXTS = ['雨 Дождь 🌧', 'AC/DC', 'فيروز', 'Café', 'Folk/Rock', '2021', LYRICS];

const FORMATS = [
	...['mp3', 'aac', 'wav'].flatMap((format) =>
		['3', '4'].map((id3Version) => ({
			...ID3,
			format,
			id3Version,
			name: `${format} with ID3v2.${id3Version}`,
		}))
	),
	...['flac', 'ogg', 'opus'].map((format) => ({
		...VORBIS,
		format,
		id3Version: '0',
		name: format,
	})),
	...['m4a', 'mp4', '3gp'].map((format) => ({ ...MP4, format, id3Version: '0', name: format })),
];

/** Returns mutagen's tags, and as `audioHash` a hash of the samples that ffmpeg decodes. */
function inspectFile(hostPath: string): Record<string, string> {
	const tags = JSON.parse(runPythonScript('mutagen-tags.py', 'read', hostPath));
	return { ...tags, audioHash: computeAudioHash(hostPath) };
}

beforeEach(() => {
	// The pictures are text, so making a thumbnail logs a warning.
	vi.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each(FORMATS)('$name', ({ format, id3Version, textTagNames, expectedNumbers }) => {
	async function editMutagenFile(edits: TagEdits) {
		const app = await startTestApp();
		const fileName = `tone.${format}`;
		const hostPath = app.device.getHostPath(toMusicPath(fileName));
		app.device.addFixture(`formats/${fileName}`, toMusicPath(fileName));
		runPythonScript('mutagen-tags.py', 'write', hostPath, id3Version);
		const original = inspectFile(hostPath);
		await scanDirectories(app, [MUSIC_PATH]);

		expect((await saveFileTags(app, fileName, edits)).failures).toEqual([]);
		return { original, updated: inspectFile(hostPath) };
	}

	function toTextTags(texts: readonly (string | undefined)[]) {
		return Object.fromEntries(texts.map((text, index) => [textTagNames[index], text]));
	}

	it('writes every field, and keeps the other tags and the audio', async () => {
		const { original, updated } = await editMutagenFile(EDITS);

		expect(updated).toEqual({
			...original,
			...toTextTags(EXPECTED_TEXTS),
			...expectedNumbers,
			pictures: 'back image; new image',
		});
	});

	it('changes nothing but an edited title', async () => {
		const { original, updated } = await editMutagenFile({ title: 'Rain' });

		expect(updated).toEqual({ ...original, ...toTextTags(['Rain']) });
	});

	it('removes cleared tags', async () => {
		const { original, updated } = await editMutagenFile({
			title: null,
			artist: null,
			albumArtist: null,
			album: null,
			genre: null,
			year: null,
			lyrics: null,
			cover: null,
		});

		expect(updated).toEqual({
			...original,
			...toTextTags(textTagNames.map(() => undefined)),
			pictures: 'back image',
		});
	});
});
