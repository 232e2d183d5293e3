import { describe, expect, it, vi } from 'vitest';

import { createPlaybackFixture, createPlayingFixture } from '@/test/support/playback-fixture';

describe('transport', () => {
	it('plays a collection from startIndex', async () => {
		const { playback, engine, selectTracks, describePlayer } = await createPlaybackFixture();

		await playback.playCollection(selectTracks('A', 'B', 'C'), { startIndex: 1 });
		await engine.advanceTime(1000);

		expect(describePlayer()).toBe('B playing at 1000');
		expect(engine.state.currentSource?.uri).toBe('file:///music/B.mp3');
	});

	it('keeps the position while paused', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A']);
		await engine.advanceTime(2000);

		await playback.togglePlayback();
		await engine.advanceTime(5000);

		expect(describePlayer()).toBe('A paused at 2000');
	});

	it.each([
		[3000, 'A playing at 0'],
		[3250, 'B playing at 0'],
	])('gives, for Previous after %i ms, %s', async (elapsedMs, expected) => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		await playback.skipToNext();
		await engine.advanceTime(elapsedMs);

		await playback.skipToPrevious();

		expect(describePlayer()).toBe(expected);
	});

	it('applies every skip of a rapid sequence', async () => {
		const { playback, describePlayer } = await createPlayingFixture(['A', 'B', 'C', 'D']);

		await Promise.all([playback.skipToNext(), playback.skipToNext(), playback.skipToNext()]);

		expect(describePlayer()).toBe('D playing at 0');
	});

	it('stays paused after a skip', async () => {
		const { playback, describePlayer } = await createPlayingFixture(['A', 'B']);
		await playback.pause();

		await playback.skipToNext();

		expect(describePlayer()).toBe('B paused at 0');
	});

	it.each([
		['off', 0, 'A paused at 0'],
		['all', 1, 'A playing at 1000'],
		['one', 2, 'B playing at 1000'],
	])('follows repeat %s after the last track', async (_mode, pressCount, expected) => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		for (let count = 0; count < pressCount; count += 1) await playback.cycleRepeatMode();
		await playback.skipToNext();

		await engine.advanceTime(61_000);

		expect(describePlayer()).toBe(expected);
	});

	it('ignores commands while the queue is empty', async () => {
		const { playback, describePlayer } = await createPlaybackFixture();

		await playback.play();
		await playback.skipToNext();
		await playback.skipToPrevious();
		await playback.toggleShuffle();
		await playback.markAbPoint();

		expect(describePlayer()).toBe('idle');
	});

	it('rejects a position that is not a number', async () => {
		const { playback } = await createPlayingFixture(['A']);

		await expect(playback.seekTo(NaN)).rejects.toThrow(RangeError);
	});

	it('does not notify the player store of progress', async () => {
		const { playback, engine } = await createPlayingFixture(['A']);
		const listener = vi.fn();
		playback.store.subscribe(listener);

		await engine.advanceTime(20_000);

		expect(listener).not.toHaveBeenCalled();
	});
});

describe('remote controls', () => {
	it.each([
		['pause', 'A paused at 5000'],
		['stop', 'A paused at 5000'],
		['next', 'B playing at 0'],
		['previous', 'A playing at 0'],
	] as const)('handles %s', async (command, expected) => {
		const { engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		await engine.advanceTime(5000);

		await engine.emitEvent({ type: 'remoteCommand', command });

		expect(describePlayer()).toBe(expected);
	});

	it('resumes at the same position after stop', async () => {
		const { engine } = await createPlayingFixture(['A']);
		await engine.emitEvent({ type: 'remoteSeek', positionMs: 20_000 });
		await engine.emitEvent({ type: 'remoteCommand', command: 'stop' });

		await engine.emitEvent({ type: 'remoteCommand', command: 'play' });

		expect(engine.state).toMatchObject({ isPlaying: true, positionMs: 20_000 });
	});

	it('shows a pause that the engine made itself', async () => {
		const { engine, describePlayer } = await createPlayingFixture(['A']);

		await engine.pause();

		expect(describePlayer()).toBe('A paused at 0');
	});
});

describe('settings', () => {
	it('applies stored settings at the first play', async () => {
		const { engine } = await createPlayingFixture(['A'], {
			playbackSpeed: 2,
			lockscreenControls: false,
		});

		expect(engine.state).toMatchObject({ speed: 2, isLockScreenControlsEnabled: false });
	});

	it('follows settings during playback', async () => {
		const { engine, updateSettings } = await createPlayingFixture(['A']);

		await updateSettings({ playbackSpeed: 0.5, lockscreenControls: false });

		expect(engine.state).toMatchObject({ speed: 0.5, isLockScreenControlsEnabled: false });
	});

	it('applies ReplayGain to the current and the preloaded source', async () => {
		const { engine, updateSettings, updateTrack } = await createPlayingFixture(['A', 'B']);
		await updateTrack('A', 'track_gain_db = -20');
		await updateTrack('B', 'track_gain_db = -6');

		await updateSettings({ replayGainMode: 'track' });

		expect(engine.state.currentSource?.volume).toBeCloseTo(0.1);
		expect(engine.state.nextSource?.volume).toBeCloseTo(0.5);
	});
});
