import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createPlayingFixture, startPlaybackProcess } from '@/test/support/playback-fixture';

describe('restart', () => {
	it('restores the track and position, paused, without loading the engine', async () => {
		const fixture = await createPlayingFixture(['A', 'B']);
		await fixture.engine.advanceTime(72_000);
		await fixture.playback.pause();

		const { engine, describePlayer } = await startPlaybackProcess(fixture);

		expect(describePlayer()).toBe('B paused at 12000');
		expect(engine.sourceStarts).toEqual([]);
	});

	it('resumes within 5 s of a process exit during playback', async () => {
		const fixture = await createPlayingFixture(['A']);
		await fixture.engine.advanceTime(14_000);
		const { playback, engine } = await startPlaybackProcess(fixture);

		await playback.play();

		expect(engine.state).toMatchObject({ isPlaying: true, positionMs: 10_000 });
	});

	it('restores the modes and the context', async () => {
		const fixture = await createPlayingFixture(['A', 'B']);
		await fixture.playback.toggleShuffle();
		await fixture.playback.cycleRepeatMode();
		await fixture.playback.setAbRange({ startMs: 1000, endMs: 9000 });

		const { playback } = await startPlaybackProcess(fixture);

		expect(playback.store.getState()).toMatchObject({
			isShuffled: true,
			repeatMode: 'all',
			abRange: { startMs: 1000, endMs: 9000 },
			context: { name: 'A, B' },
		});
	});

	it('restores the unshuffled order', async () => {
		const fixture = await createPlayingFixture(['A', 'B', 'C', 'D']);
		await fixture.playback.toggleShuffle();
		await fixture.playback.playNext(fixture.selectTracks('E'));
		const { playback, getQueueTitles } = await startPlaybackProcess(fixture);

		await playback.toggleShuffle();

		expect(getQueueTitles()).toEqual(['A', 'E', 'B', 'C', 'D']);
	});

	it('counts a play that spans a restart', async () => {
		const fixture = await createPlayingFixture(['A']);
		await fixture.engine.advanceTime(20_000);
		const { playback, engine } = await startPlaybackProcess(fixture);

		await playback.play();
		await engine.advanceTime(10_000);

		expect(playback.store.getState().currentTrack).toMatchObject({ playCount: 1 });
	});

	it('writes nothing to the database on a track change', async () => {
		const { playback, sql } = await createPlayingFixture(['A', 'B']);
		const runTransaction = vi.spyOn(sql, 'runTransaction');

		await playback.skipToNext();

		expect(runTransaction).not.toHaveBeenCalled();
	});
});

describe('faults', () => {
	beforeEach(() => {
		vi.spyOn(console, 'warn').mockReturnValue();
	});

	it('does not apply the position of an earlier queue to a later one', async () => {
		const fixture = await createPlayingFixture(['A', 'B']);
		await fixture.engine.advanceTime(20_000);
		const earlierState = fixture.stateStorage.values.get('player')!;
		await fixture.playback.playCollection(fixture.selectTracks('C', 'D'), { startIndex: 1 });
		fixture.stateStorage.values.set('player', earlierState);

		const { describePlayer } = await startPlaybackProcess(fixture);

		expect(describePlayer()).toBe('D paused at 0');
	});

	it('saves a queue that failed to save at the next command', async () => {
		const fixture = await createPlayingFixture(['A']);
		vi.spyOn(fixture.sql, 'runTransaction').mockRejectedValueOnce(new Error('Disk full'));
		await fixture.playback.addToQueue(fixture.selectTracks('B'));
		await fixture.playback.pause();

		const { getQueueTitles } = await startPlaybackProcess(fixture);

		expect(getQueueTitles()).toEqual(['A', 'B']);
	});

	it('keeps the queue when the player state is damaged', async () => {
		const fixture = await createPlayingFixture(['A', 'B']);
		fixture.stateStorage.values.set('player', '{"state":');

		const { describePlayer } = await startPlaybackProcess(fixture);

		expect(describePlayer()).toBe('A paused at 0');
	});

	it.each([
		["UPDATE queue_orders SET item_ids = '[1,'", 'idle'],
		["DELETE FROM tracks WHERE title = 'A'", 'B paused at 0'],
	])('starts after %s', async (statement, expected) => {
		const fixture = await createPlayingFixture(['A', 'B']);
		await fixture.engine.advanceTime(20_000);
		await fixture.sql.runTransaction((transaction) => transaction.runStatement(statement));

		const { describePlayer } = await startPlaybackProcess(fixture);

		expect(describePlayer()).toBe(expected);
	});

	it('does not return a track that the launch found deleted', async () => {
		const fixture = await createPlayingFixture(['A', 'B']);
		await fixture.sql.runTransaction((transaction) =>
			transaction.runStatement("DELETE FROM tracks WHERE title = 'B'")
		);
		const { changes, getQueueTitles } = await startPlaybackProcess(fixture);

		await changes.publish('trackVisibility');

		expect(getQueueTitles()).toEqual(['A']);
	});

	it('clears the record of a deleted track that the stored queue no longer holds', async () => {
		const fixture = await createPlayingFixture(['A', 'B']);
		await fixture.deleteTrack('B');

		await startPlaybackProcess(fixture);

		expect(await fixture.sql.getValues('SELECT id FROM deleted_tracks')).toEqual([]);
	});
});
