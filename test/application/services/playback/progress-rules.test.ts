import { describe, expect, it } from 'vitest';

import { createPlayingFixture } from '@/test/support/playback-fixture';

describe('A-B repeat', () => {
	it('loops between the positions of two presses', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A']);
		await engine.advanceTime(10_000);
		await playback.markAbPoint();
		await engine.advanceTime(5000);

		await playback.markAbPoint();
		await engine.advanceTime(16_100);

		expect(describePlayer()).toBe('A playing at 11000');
	});

	it('refuses a B within a second of A and keeps A', async () => {
		const { playback, engine } = await createPlayingFixture(['A']);
		await playback.markAbPoint();
		await engine.advanceTime(750);

		const error = await playback.markAbPoint();

		expect(error).toBe('tooShort');
		expect(playback.store.getState().abRange).toEqual({ startMs: 0, endMs: null });
	});

	it('moves to A when the entered range excludes the position', async () => {
		const { playback, engine } = await createPlayingFixture(['A']);

		await playback.setAbRange({ startMs: 20_000, endMs: 30_000 });

		expect(engine.state.positionMs).toBe(20_000);
	});

	it('loops when B is the end of the track, despite a crossfade', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B'], {
			crossfadeSec: 5,
		});
		await playback.setAbRange({ startMs: 50_000, endMs: 60_000 });

		await engine.advanceTime(21_000);

		expect(describePlayer()).toBe('A playing at 51000');
	});

	it.each([
		[19_999, null],
		[25_000, { startMs: 20_000, endMs: 30_000 }],
		[30_001, null],
	])('after a seek to %i has the range %j', async (positionMs, expected) => {
		const { playback } = await createPlayingFixture(['A']);
		await playback.setAbRange({ startMs: 20_000, endMs: 30_000 });

		await playback.seekTo(positionMs);

		expect(playback.store.getState().abRange).toEqual(expected);
	});

	it.each(['skipToNext', 'markAbPoint'] as const)('is cleared by %s', async (command) => {
		const { playback } = await createPlayingFixture(['A', 'B']);
		await playback.setAbRange({ startMs: 0, endMs: 30_000 });

		await playback[command]();

		expect(playback.store.getState().abRange).toBeNull();
	});
});

describe('play counts', () => {
	it.each([
		[29_750, 0],
		[30_000, 1],
	])('after %i ms of a 60 s track is %i', async (elapsedMs, playCount) => {
		const { engine, catalog, getTrackId } = await createPlayingFixture(['A']);

		await engine.advanceTime(elapsedMs);

		expect(await catalog.getTrack(getTrackId('A'))).toMatchObject({ playCount });
	});

	it('counts nothing for a seek forward', async () => {
		const { playback, engine, catalog, getTrackId } = await createPlayingFixture(['A']);

		await playback.seekTo(40_000);
		await engine.advanceTime(20_000);

		expect(await catalog.getTrack(getTrackId('A'))).toMatchObject({
			playCount: 0,
			lastPlayedAt: null,
		});
	});

	it('counts an A-B loop once', async () => {
		const { playback, engine, catalog, getTrackId } = await createPlayingFixture(['A']);
		await playback.setAbRange({ startMs: 0, endMs: 10_000 });

		await engine.advanceTime(130_000);

		expect(await catalog.getTrack(getTrackId('A'))).toMatchObject({ playCount: 1 });
	});

	it('counts a second play after Previous restarts the track', async () => {
		const { playback, engine, catalog, getTrackId } = await createPlayingFixture(['A']);
		await engine.advanceTime(50_000);

		await playback.skipToPrevious();
		await engine.advanceTime(50_000);

		expect(await catalog.getTrack(getTrackId('A'))).toMatchObject({ playCount: 2 });
	});

	it('counts each repetition of a repeated track', async () => {
		const { playback, engine, catalog, getTrackId } = await createPlayingFixture(['A']);
		await playback.cycleRepeatMode();

		await engine.advanceTime(180_000);

		expect(await catalog.getTrack(getTrackId('A'))).toMatchObject({ playCount: 3 });
	});
});

describe('sleep timer', () => {
	it.each([
		[1, 'A paused at 20000'],
		[2, 'A paused at 40000'],
	])('pauses after 20 s of wall-clock time at speed %i', async (playbackSpeed, expected) => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A'], {
			playbackSpeed,
		});
		await playback.setSleepTimer({ kind: 'duration', remainingMs: 20_000 });

		await engine.advanceTime(200_000);

		expect(describePlayer()).toBe(expected);
		expect(playback.sleepTimerStore.getState().sleepTimer).toBeNull();
	});

	it('keeps running across a track change', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		await playback.setSleepTimer({ kind: 'duration', remainingMs: 20_000 });
		await engine.advanceTime(15_000);

		await playback.skipToNext();
		await engine.advanceTime(15_000);

		expect(describePlayer()).toBe('B paused at 5000');
	});

	it('plays the whole track, without a crossfade, for the end-of-track timer', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B'], {
			crossfadeSec: 5,
		});
		await playback.setSleepTimer({ kind: 'endOfTrack' });

		await engine.advanceTime(70_000);

		expect(describePlayer()).toBe('B paused at 0');
		expect(engine.sourceStarts[1]).toMatchObject({ cause: 'load', clockMs: 60_000 });
	});

	it.each([30_000, 60_000])('treats a B of %i as the end of the track', async (endMs) => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		await playback.setAbRange({ startMs: 20_000, endMs });
		await playback.setSleepTimer({ kind: 'endOfTrack' });

		await engine.advanceTime(70_000);

		expect(describePlayer()).toBe('A paused at 20000');
	});

	it('continues playback after the timer is cancelled', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		await playback.setSleepTimer({ kind: 'endOfTrack' });

		await playback.setSleepTimer(null);
		await engine.advanceTime(61_000);

		expect(describePlayer()).toBe('B playing at 1000');
	});
});
