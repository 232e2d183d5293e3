import fs from 'node:fs';

import { updateBuffer } from 'music-metadata';
import { describe, expect, it, vi } from 'vitest';

import { flushPromises } from '@/test/support/playback-fixture';
import { startQueuedApp } from '@/test/support/queued-app';
import { readFixture } from '@/test/support/test-device';

const URI = 'content://downloads/12';

async function playExternalFile(name: string, bytes: Uint8Array) {
	const app = await startQueuedApp();
	app.device.adapters.linkSource.addFile(URI, name, bytes);
	await app.services.links.playLink({ kind: 'externalFile', uri: URI });
	return { ...app, currentTrack: app.services.playback.store.getState().currentTrack };
}

describe('link delivery', () => {
	it('delivers the launch link only to the first subscriber', async () => {
		const { services, device } = await startQueuedApp();
		const listener = vi.fn();
		device.adapters.linkSource.sendUrl('spindle://play');

		const unsubscribe = services.links.subscribe(listener);
		await flushPromises();
		unsubscribe();
		services.links.subscribe(listener);
		await flushPromises();

		expect(listener.mock.calls).toEqual([[{ kind: 'play' }]]);
	});

	it('delivers the same link again when it is sent again', async () => {
		const { services, device } = await startQueuedApp();
		const listener = vi.fn();
		services.links.subscribe(listener);

		device.adapters.linkSource.sendUrl(URI);
		device.adapters.linkSource.sendUrl(URI);
		await flushPromises();

		expect(listener).toHaveBeenCalledTimes(2);
	});
});

describe('external files', () => {
	it('plays the URI unchanged', async () => {
		const { device } = await playExternalFile('a.flac', readFixture('formats/tone.flac'));

		expect(device.adapters.audioEngine.state).toMatchObject({
			currentSource: { uri: URI },
			isPlaying: true,
		});
	});

	it.each(['a.mp3', 'attachment'])('reads the tags and art of a file named %s', async (name) => {
		const data = new Uint8Array(fs.readFileSync('assets/first-run/low-sun.jpg'));
		const bytes = await updateBuffer(readFixture('formats/tone.mp3'), {
			title: 'Window Seat',
			artist: 'Nilo Fenn',
			artists: null,
			picture: [{ format: 'image/jpeg', type: 'Cover (front)', data }],
		});

		const { currentTrack } = await playExternalFile(name, bytes);

		expect(currentTrack).toMatchObject({
			id: null,
			title: 'Window Seat',
			artist: 'Nilo Fenn',
			artPath: expect.stringMatching(/\.jpg$/),
		});
	});

	it('adds the file to neither the library nor the queue', async () => {
		const { services, trackIds } = await playExternalFile(
			'a.mp3',
			readFixture('formats/tone.mp3')
		);

		expect(await services.catalog.countTracks({ kind: 'library' })).toBe(3);
		expect(services.playback.getQueueTrackIds()).toEqual(trackIds);
	});

	it.each([
		['Voice note.flac', new Uint8Array([1, 2, 3])],
		['Voice note.mid', new Uint8Array([1, 2, 3])],
		['Voice note.mp3', new Uint8Array()],
	])('takes the title from the name %s when no tag is readable', async (name, bytes) => {
		const { currentTrack } = await playExternalFile(name, bytes);

		expect(currentTrack).toMatchObject({ title: 'Voice note', artist: null, artPath: null });
	});

	it('keeps the current track when the file cannot be opened', async () => {
		const { services } = await startQueuedApp();

		await expect(services.links.playLink({ kind: 'externalFile', uri: URI })).rejects.toThrow(
			URI
		);

		expect(services.playback.store.getState()).toMatchObject({
			status: 'playing',
			currentTrack: { title: 'Alpha' },
		});
	});
});
