import { describe, expect, it, vi } from 'vitest';

import {
	createAudioFixture,
	createPlayingFixture,
	createSource,
	muteWarnings,
	PLAY_FROM_START,
	waitUntilIdle,
} from './device-audio-fixture';

const STREAM_URL = 'https://locker.example/rest/stream?id=1&t=secret';
const MIDI_SOURCE = createSource('scale', { uri: 'file:///scale.mid', format: 'mid' });
const DECODING_FAILURE = {
	type: 'failed',
	sourceId: 'corrupt',
	message: 'ERROR_CODE_DECODING_FAILED',
};

describe('loadSource', () => {
	it.each(['file:///100%25%20%231.mp3', 'content://media/external/audio/7', STREAM_URL])(
		'passes %s unchanged',
		async (uri) => {
			const { audioEngine, native } = createAudioFixture();

			await audioEngine.loadSource(createSource('first', { uri }), PLAY_FROM_START);

			expect(native.player.getUrls()).toEqual([uri]);
		}
	);

	it('keeps a stream URL out of the media session metadata', async () => {
		const { audioEngine, native } = createAudioFixture();

		await audioEngine.loadSource(createSource('first', { uri: STREAM_URL }), PLAY_FROM_START);

		expect(native.player.metadata).toEqual({
			title: 'first',
			artist: 'Mara',
			album: 'Low Sun',
			artwork: 'file:///first.jpg',
		});
	});

	it('reports neither a pause nor an event of the replaced source', async () => {
		const { audioEngine, native, events } = await createPlayingFixture();

		const load = audioEngine.loadSource(createSource('second'), PLAY_FROM_START);
		native.player.advanceTime(60_000);
		await load;

		expect(events).toEqual([
			{ type: 'statusChanged', status: 'loading' },
			{ type: 'statusChanged', status: 'playing' },
			{ type: 'progress', sourceId: 'second', positionMs: 0, durationMs: 60_000 },
		]);
	});

	it('reports loading while a stream buffers', async () => {
		const { audioEngine, native, events } = createAudioFixture();
		await audioEngine.loadSource(createSource('first', { uri: STREAM_URL }), PLAY_FROM_START);

		native.player.updateState({ state: 'buffering' });

		expect(events.at(-1)).toEqual({ type: 'statusChanged', status: 'loading' });
	});
});

describe('updateCurrentSource', () => {
	it('changes the metadata and volume at the same position', async () => {
		const { audioEngine, native, advanceTime } = await createPlayingFixture();
		await advanceTime(3000);

		await audioEngine.updateCurrentSource(createSource('Rain', { volume: 0.4 }));

		expect(native.player).toMatchObject({
			positionMs: 3000,
			volume: 0.4,
			metadata: { title: 'Rain' },
		});
	});
});

describe('unplayable source', () => {
	it('fails once, although preloading makes the library retry it', async () => {
		const { audioEngine, getEvents } = createAudioFixture();

		await audioEngine.loadSource(createSource('corrupt'), PLAY_FROM_START);
		await audioEngine.setNextSource(createSource('second'));
		await waitUntilIdle();

		expect(getEvents('failed')).toEqual([DECODING_FAILURE]);
	});

	it('fails again when play retries it', async () => {
		const { audioEngine, getEvents } = createAudioFixture();
		await audioEngine.loadSource(createSource('corrupt'), PLAY_FROM_START);

		await audioEngine.play();

		expect(getEvents('failed')).toEqual([DECODING_FAILURE, DECODING_FAILURE]);
	});

	it('becomes current before it fails when it was preloaded', async () => {
		const { advanceTime, getEvents } = await createPlayingFixture(createSource('corrupt'));

		await advanceTime(60_000);

		expect(getEvents('advanced', 'failed', 'statusChanged')).toEqual([
			{ type: 'advanced', sourceId: 'corrupt' },
			DECODING_FAILURE,
		]);
	});
});

describe('MIDI source', () => {
	it('plays its WAV rendering', async () => {
		const { audioEngine, native } = createAudioFixture();

		await audioEngine.loadSource(MIDI_SOURCE, PLAY_FROM_START);

		expect(native.player.getUrls()).toEqual(['file:///cache/midi/rendered.wav']);
	});

	it('fails when it cannot be rendered', async () => {
		const { audioEngine, native, getEvents } = createAudioFixture();
		muteWarnings();
		native.renderMidi = () => Promise.reject(new Error('Failed to instantiate extractor'));

		await audioEngine.loadSource(MIDI_SOURCE, PLAY_FROM_START);

		expect(getEvents('failed')).toEqual([
			{ type: 'failed', sourceId: 'scale', message: 'MIDI rendering failed' },
		]);
	});

	it('does not pass a stream URL to the renderer', async () => {
		const { audioEngine, native } = createAudioFixture();
		native.renderMidi = vi.fn();

		await audioEngine.loadSource({ ...MIDI_SOURCE, uri: STREAM_URL }, PLAY_FROM_START);

		expect(native.renderMidi).not.toHaveBeenCalled();
	});

	it('does not delay a pause while it renders as the next source', async () => {
		const { audioEngine, native } = await createPlayingFixture();
		native.renderMidi = () => new Promise(() => undefined);

		await Promise.all([audioEngine.setNextSource(MIDI_SOURCE), audioEngine.pause()]);

		expect(native.player.playWhenReady).toBe(false);
	});
});
