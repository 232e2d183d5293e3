import { describe, expect, it, vi } from 'vitest';

import { startAppWithTags, type TaggedFiles } from '@/test/support/tag-fixture';
import { readFixture } from '@/test/support/test-device';

async function loadSelection(files: TaggedFiles) {
	const { services } = await startAppWithTags(files);
	return services.tags.loadSelection({ kind: 'library' });
}

describe('loadSelection', () => {
	it('omits the fallback title and album artist', async () => {
		const selection = await loadSelection({
			'a.mp3': { title: null, artist: 'Mara', albumArtist: null, compilation: true },
		});

		expect(selection?.sharedTexts).toMatchObject({
			title: '',
			artist: 'Mara',
			albumArtist: '',
		});
	});

	it.each(['mp3', 'flac', 'm4a'])('returns LRC lyrics in %s as stored', async (format) => {
		const lyrics = '[offset:+200]\n[00:01.25][00:09.50]Chorus';

		const selection = await loadSelection({ [`a.${format}`]: { lyrics } });

		expect(selection?.sharedTexts.lyrics).toBe('[offset:+200]\n[00:01.25][00:09.50]Chorus');
	});

	it('separates shared values from mixed fields', async () => {
		const selection = await loadSelection({
			'a.mp3': { artist: 'Mara', albumArtist: null, album: 'Pines', year: 2020 },
			'b.mp3': { artist: 'Moss', albumArtist: null, album: 'Pines', year: null },
		});

		expect(selection).toMatchObject({
			mixedFields: ['artist', 'year'],
			sharedTexts: { artist: '', album: 'Pines', year: '' },
		});
	});

	it('opens a batch that contains a damaged file', async () => {
		vi.spyOn(console, 'warn').mockImplementation(() => {});

		const selection = await loadSelection({ 'a.flac': Uint8Array.of(1, 2, 3), 'b.mp3': {} });

		expect(selection?.samplePath).toMatch(/b\.mp3$/);
	});

	it('rejects a MIDI file', async () => {
		const selection = loadSelection({ 'a.mid': readFixture('formats/scale.mid') });

		await expect(selection).rejects.toThrow("MIDI files can't hold tags.");
	});
});
