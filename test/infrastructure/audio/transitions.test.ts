import { describe, expect, it } from 'vitest';

import {
	createPlayingFixture,
	createSource,
	PLAY_FROM_START,
	waitUntilIdle,
} from './device-audio-fixture';

const SECOND_SOURCE = createSource('second', { volume: 0.5 });

describe('gapless transition', () => {
	it('advances once with no change of status', async () => {
		const { advanceTime, getEvents } = await createPlayingFixture(SECOND_SOURCE);

		await advanceTime(62_000);

		expect(getEvents('advanced', 'ended', 'statusChanged')).toEqual([
			{ type: 'advanced', sourceId: 'second' },
		]);
	});

	it('keeps only the current and next tracks in the native queue', async () => {
		const { audioEngine, native, advanceTime } = await createPlayingFixture(SECOND_SOURCE);
		await advanceTime(60_000);

		await audioEngine.setNextSource(createSource('third'));
		await audioEngine.setNextSource(createSource('fourth'));
		await waitUntilIdle();

		expect(native.player.getUrls()).toEqual(['file:///second.mp3', 'file:///fourth.mp3']);
	});

	it('applies the volume and metadata of the next source', async () => {
		const { native, advanceTime } = await createPlayingFixture(SECOND_SOURCE);

		await advanceTime(60_000);

		expect(native.player).toMatchObject({
			volume: 0.5,
			metadata: { title: 'second', artwork: 'file:///second.jpg' },
		});
	});

	it('reports the end once when there is no next source', async () => {
		const { native, advanceTime, getEvents } = await createPlayingFixture();

		await advanceTime(60_000);
		native.player.emitSnapshot();

		expect(getEvents('advanced', 'ended', 'statusChanged')).toEqual([
			{ type: 'ended', sourceId: 'first' },
		]);
	});

	it('ends instead of playing a source that was removed at the instant of the transition', async () => {
		const { audioEngine, native, events } = await createPlayingFixture(SECOND_SOURCE);

		const removal = audioEngine.setNextSource(null);
		native.player.advanceTime(60_000);
		await removal;
		await waitUntilIdle();

		expect(events).toEqual([{ type: 'ended', sourceId: 'first' }]);
		expect(native.player.playWhenReady).toBe(false);
	});
});

describe('crossfade', () => {
	async function createFadingFixture() {
		const fixture = await createPlayingFixture(SECOND_SOURCE);
		await fixture.audioEngine.prepareCrossfade();
		await fixture.audioEngine.startCrossfade(5000);
		return fixture;
	}

	it('advances while the outgoing source continues on the second player', async () => {
		const { native, getEvents } = await createFadingFixture();

		expect(getEvents('advanced', 'statusChanged')).toEqual([
			{ type: 'advanced', sourceId: 'second' },
		]);
		expect(native.player.outgoingPlayer).toEqual({
			url: 'file:///first.mp3',
			remainingFadeMs: 5000,
		});
	});

	it('does not advance when the second player is not ready', async () => {
		const { audioEngine, getEvents } = await createPlayingFixture(SECOND_SOURCE);

		await audioEngine.startCrossfade(5000);

		expect(getEvents('advanced')).toEqual([]);
	});

	it('continues when the next source is set', async () => {
		const { audioEngine, native } = await createFadingFixture();

		await audioEngine.setNextSource(createSource('third'));
		await waitUntilIdle();

		expect(native.player.outgoingPlayer?.remainingFadeMs).toBe(5000);
	});

	it('is cancelled by a seek', async () => {
		const { audioEngine, native } = await createFadingFixture();

		await audioEngine.seekTo(30_000);

		expect(native.player.outgoingPlayer).toBeNull();
	});

	it('is cancelled by a load', async () => {
		const { audioEngine, native } = await createFadingFixture();

		await audioEngine.loadSource(createSource('third'), PLAY_FROM_START);

		expect(native.player.outgoingPlayer).toBeNull();
	});
});

describe('seek', () => {
	it('reports no position from before the seek', async () => {
		const { audioEngine, native, events } = await createPlayingFixture();

		const seek = audioEngine.seekTo(10_000);
		native.player.advanceTime(40_000);
		await seek;

		expect(events).toEqual([
			{ type: 'progress', sourceId: 'first', positionMs: 10_000, durationMs: 60_000 },
		]);
	});

	it('does not apply to a source that became current after the call', async () => {
		const { audioEngine, native } = await createPlayingFixture(SECOND_SOURCE);

		const seek = audioEngine.seekTo(50_000);
		native.player.advanceTime(60_000);
		await seek;

		expect(native.player.positionMs).toBe(0);
	});

	it('reports the end again after seeking back from it', async () => {
		const { audioEngine, advanceTime, getEvents } = await createPlayingFixture();
		await advanceTime(60_000);

		await audioEngine.seekTo(58_000);
		await advanceTime(2000);

		expect(getEvents('ended')).toHaveLength(2);
	});
});
