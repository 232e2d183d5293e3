import { describe, expect, it } from 'vitest';

import { createPlayingFixture, startPlaybackProcess } from '@/test/support/playback-fixture';

async function createInterruptedFixture() {
	const fixture = await createPlayingFixture(['A', 'B']);
	await fixture.engine.advanceTime(7000);
	await fixture.playback.playExternalSource({
		uri: 'content://messages/attachment%201',
		title: 'Voice note',
		artist: null,
		album: null,
		artPath: null,
		durationMs: 20_000,
		format: 'ogg',
		embeddedLyrics: null,
	});
	return fixture;
}

describe('external source', () => {
	it('plays the URI unchanged and keeps the queue', async () => {
		const { engine, getQueueTitles, describePlayer } = await createInterruptedFixture();

		expect(engine.state.currentSource?.uri).toBe('content://messages/attachment%201');
		expect(describePlayer()).toBe('Voice note playing at 0');
		expect(getQueueTitles()).toEqual(['A', 'B']);
	});

	it('returns to the interrupted position, paused, at its end', async () => {
		const { engine, describePlayer } = await createInterruptedFixture();

		await engine.advanceTime(30_000);

		expect(describePlayer()).toBe('A paused at 7000');
	});

	it('resumes the queue on Next', async () => {
		const { playback, describePlayer } = await createInterruptedFixture();

		await playback.skipToNext();

		expect(describePlayer()).toBe('A playing at 7000');
	});

	it('keeps playing when the interrupted track is deleted', async () => {
		const { deleteTrack, describePlayer } = await createInterruptedFixture();

		await deleteTrack('A');

		expect(describePlayer()).toBe('Voice note playing at 0');
	});

	it('is not restored after a restart', async () => {
		const fixture = await createInterruptedFixture();
		await fixture.engine.advanceTime(15_000);

		const { describePlayer } = await startPlaybackProcess(fixture);

		expect(describePlayer()).toBe('A paused at 7000');
	});
});
