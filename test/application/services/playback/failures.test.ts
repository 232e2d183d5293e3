import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
	createPlaybackFixture,
	createPlayingFixture,
	flushPromises,
} from '@/test/support/playback-fixture';

beforeEach(() => {
	vi.spyOn(console, 'warn').mockReturnValue();
});

describe('unplayable files', () => {
	it('sets status error with a notice, then skips forward', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B', 'C']);
		const statuses: string[] = [];
		playback.store.subscribe(({ status }) => statuses.push(status));
		engine.failUri('B.mp3');

		await engine.advanceTime(61_000);

		expect(statuses).toContain('error');
		expect(playback.store.getState().notice).toEqual({ kind: 'trackFailed', trackTitle: 'B' });
		expect(describePlayer()).toBe('C playing at 1000');
	});

	it('stops after three consecutive failures', async () => {
		const { playback, engine, selectTracks, describePlayer } = await createPlaybackFixture();
		engine.failUri('.mp3');

		await playback.playCollection(selectTracks('A', 'B', 'C', 'D'));
		await engine.waitUntilIdle();

		expect(describePlayer()).toBe('C error at 0');
		expect(playback.store.getState().notice?.kind).toBe('failureLimitReached');
	});

	it('resets the failure count when a track plays', async () => {
		const { engine, describePlayer } = await createPlayingFixture([
			'Short',
			'A',
			'A',
			'Short',
			'A',
			'B',
		]);
		engine.failUri('A.mp3');

		await engine.advanceTime(21_000);

		expect(describePlayer()).toBe('B playing at 1000');
	});

	it('resets the failure count at a skip while paused', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture([...'ABCBDBE']);
		engine.failUri('B.mp3');
		await playback.pause();

		for (let skipCount = 0; skipCount < 3; skipCount += 1) {
			await engine.emitEvent({ type: 'remoteCommand', command: 'next' });
		}

		expect(describePlayer()).toBe('E paused at 0');
	});

	it('does not interrupt the current track for a failed preload', async () => {
		const { engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		const { sourceId } = engine.state.nextSource!;

		await engine.emitEvent({ type: 'failed', sourceId, message: 'Read error' });

		expect(describePlayer()).toBe('A playing at 0');
		expect(engine.state.nextSource).toBeNull();
	});

	it.each([
		['play', 'pause'],
		['loadSource', 'stop'],
	] as const)('rethrows and stays paused when the engine rejects %s', async (method, command) => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A', 'B']);
		await engine.emitEvent({ type: 'remoteCommand', command });
		vi.spyOn(engine, method).mockRejectedValue(new Error('Not in the foreground'));

		await expect(playback.play()).rejects.toThrow('Not in the foreground');

		expect(describePlayer()).toBe('A paused at 0');
	});
});

describe('cloud tracks', () => {
	it('plays the stream URL of the locker', async () => {
		const { engine } = await createPlayingFixture(['Cloud']);

		expect(engine.state.currentSource?.uri).toBe('https://locker.test/locker:1');
	});

	it('skips them offline without counting failures', async () => {
		const { engine, networkMonitor, describePlayer } = await createPlayingFixture([
			'A',
			'Cloud',
			'Cloud',
			'Cloud',
			'B',
		]);

		networkMonitor.setConnectionType('offline');
		await flushPromises();
		await engine.advanceTime(61_000);

		expect(describePlayer()).toBe('B playing at 1000');
	});

	it('keeps the queue and gives a notice when one is chosen offline', async () => {
		const { playback, networkMonitor, selectTracks, getQueueTitles } =
			await createPlayingFixture(['A']);
		networkMonitor.setConnectionType('offline');

		await playback.playCollection(selectTracks('Cloud'));

		expect(getQueueTitles()).toEqual(['A']);
		expect(playback.store.getState().notice).toEqual({ kind: 'offline', trackTitle: 'Cloud' });
	});

	it('skips one whose stream URL is unavailable', async () => {
		const { playback, locker, selectTracks, describePlayer } = await createPlaybackFixture();
		vi.spyOn(locker, 'getStreamUrl').mockRejectedValue(new Error('No credential'));

		await playback.playCollection(selectTracks('Cloud', 'A'));

		expect(describePlayer()).toBe('A playing at 0');
	});
});
