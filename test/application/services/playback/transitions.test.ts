import { describe, expect, it } from 'vitest';

import type { FakeAudioEngine } from '@/test/fakes/fake-audio-engine';
import { createPlayingFixture } from '@/test/support/playback-fixture';

const CROSSFADE = { crossfadeSec: 5 };

function describeTransitions({ sourceStarts }: FakeAudioEngine) {
	return sourceStarts
		.slice(1)
		.map(({ source, cause, clockMs }) => `${cause} to ${source.metadata.title} at ${clockMs}`);
}

describe('gapless playback', () => {
	it.each([
		[true, 'gapless to B at 60000'],
		[false, 'load to B at 60000'],
	])('with gapless %s gives a %s', async (gapless, expected) => {
		const { engine, describePlayer } = await createPlayingFixture(['A', 'B'], { gapless });

		await engine.advanceTime(60_000);

		expect(describeTransitions(engine)).toEqual([expected]);
		expect(describePlayer()).toBe('B playing at 0');
	});

	it('loads the next item when the engine advances to a replaced source', async () => {
		const { playback, engine, selectTracks, describePlayer } = await createPlayingFixture([
			'A',
			'B',
		]);
		const { sourceId } = engine.state.nextSource!;
		await playback.playNext(selectTracks('C'));

		await engine.emitEvent({ type: 'advanced', sourceId });

		expect(describePlayer()).toBe('C playing at 0');
	});

	it('ignores the events of a source that the user skipped', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B', 'C']);
		const { sourceId } = engine.state.currentSource!;
		await playback.skipToNext();

		await engine.emitEvent({
			type: 'progress',
			sourceId,
			positionMs: 59_000,
			durationMs: 60_000,
		});
		await engine.emitEvent({ type: 'ended', sourceId });

		expect(describePlayer()).toBe('B playing at 0');
	});
});

describe('crossfade', () => {
	it('starts each track 5 s before the previous one ends', async () => {
		const { engine } = await createPlayingFixture(['A', 'B', 'C'], CROSSFADE);

		await engine.advanceTime(120_000);

		expect(describeTransitions(engine)).toEqual([
			'crossfade to B at 55000',
			'crossfade to C at 110000',
		]);
	});

	it('is skipped into and out of a track shorter than twice its length', async () => {
		const { engine } = await createPlayingFixture(['A', 'Short', 'B'], { crossfadeSec: 6 });

		await engine.advanceTime(80_000);

		expect(describeTransitions(engine)).toEqual([
			'gapless to Short at 60000',
			'gapless to B at 70000',
		]);
	});

	it('fades into and out of a track of exactly twice its length', async () => {
		const { engine } = await createPlayingFixture(['A', 'Short', 'B'], CROSSFADE);

		await engine.advanceTime(80_000);

		expect(describeTransitions(engine)).toEqual([
			'crossfade to Short at 55000',
			'crossfade to B at 60250',
		]);
	});

	it('covers the same part of the track at double speed', async () => {
		const { engine } = await createPlayingFixture(['A', 'B'], {
			...CROSSFADE,
			playbackSpeed: 2,
		});

		await engine.advanceTime(27_500);

		expect(engine.state.fadeRemainingMs).toBe(2500);
	});

	it('is delayed by a pause after its preparation', async () => {
		const { playback, engine } = await createPlayingFixture(['A', 'B'], CROSSFADE);
		await engine.advanceTime(54_000);

		await playback.pause();
		await engine.advanceTime(10_000);
		await playback.play();
		await engine.advanceTime(2000);

		expect(describeTransitions(engine)).toEqual(['crossfade to B at 65000']);
	});

	it.each([
		[50_000, 'crossfade to B at 59000'],
		[57_000, 'gapless to B at 57000'],
	])('after a seek to %i gives a %s', async (positionMs, expected) => {
		const { playback, engine } = await createPlayingFixture(['A', 'B'], CROSSFADE);
		await engine.advanceTime(54_000);

		await playback.seekTo(positionMs);
		await engine.advanceTime(10_000);

		expect(describeTransitions(engine)).toEqual([expected]);
	});

	it('skips the incoming track when Next is pressed during the fade', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(
			['A', 'B', 'C'],
			CROSSFADE
		);
		await engine.advanceTime(56_000);

		await playback.skipToNext();

		expect(describePlayer()).toBe('C playing at 0');
	});

	it('fades into a track that was queued after its preparation', async () => {
		const { playback, engine, selectTracks } = await createPlayingFixture(
			['A', 'B'],
			CROSSFADE
		);
		await engine.advanceTime(54_000);

		await playback.playNext(selectTracks('C'));
		await engine.advanceTime(2000);

		expect(describeTransitions(engine)).toEqual(['crossfade to C at 55000']);
	});

	it('releases the second player when the next track is removed', async () => {
		const { playback, engine } = await createPlayingFixture(['A', 'B'], CROSSFADE);
		await engine.advanceTime(54_000);

		await playback.clearQueue();

		expect(engine.state).toMatchObject({ isCrossfadePrepared: false, nextSource: null });
	});

	it('does not fade a repeated track into itself', async () => {
		const { playback, engine } = await createPlayingFixture(['A', 'B'], CROSSFADE);
		await playback.cycleRepeatMode();
		await playback.cycleRepeatMode();

		await engine.advanceTime(61_000);

		expect(describeTransitions(engine)).toEqual(['gapless to A at 60000']);
	});
});
