import { expect, it, vi } from 'vitest';

import { toMusicPath } from '@/test/support/file-fixtures';
import { MUSIC_PATH, UNTAGGED_FIXTURE } from '@/test/support/scan-fixture';
import { saveFileTags } from '@/test/support/tag-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';

import { computeAudioHash, runPythonScript } from './external-tools';

function inspectFile(hostPath: string) {
	const tags: object = JSON.parse(runPythonScript('mp3-tag-layouts.py', 'read', hostPath));
	return { tags, audioHash: computeAudioHash(hostPath) };
}

it.each([
	['no tag', 0],
	['ID3v1', 7],
	['APEv2', 3],
	['APEv2 and ID3v1', 10],
	['ID3v2.2', 7],
	['unsynchronised ID3v2.2', 7],
	['ID3v2.2 and APEv2', 10],
	['ID3v2.3 padded with text', 3],
	['an empty ID3v2.4 frame', 3],
])('changes only the edited tags of an MP3 with %s', async (layout, originalTagCount) => {
	// The picture is not an image, so making a thumbnail logs a warning.
	vi.spyOn(console, 'warn').mockImplementation(() => {});
	const app = await startTestApp();
	const hostPath = app.device.getHostPath(toMusicPath('a.mp3'));
	app.device.addFixture(UNTAGGED_FIXTURE, toMusicPath('a.mp3'));
	runPythonScript('mp3-tag-layouts.py', 'write', hostPath, layout);
	const { tags, audioHash } = inspectFile(hostPath);
	expect(Object.keys(tags)).toHaveLength(originalTagCount);
	await scanDirectories(app, [MUSIC_PATH]);

	await saveFileTags(app, 'a.mp3', { title: '雨 Rain', album: null });

	const removedTags = { TALB: undefined, 'APE:Title': undefined, 'APE:Album': undefined };
	expect(inspectFile(hostPath)).toEqual({
		tags: { ...tags, ...removedTags, TIT2: '雨 Rain' },
		audioHash,
	});
});
