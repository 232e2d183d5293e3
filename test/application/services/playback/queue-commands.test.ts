import { describe, expect, it } from 'vitest';

import { createBlacklistService } from '@/src/application/services/blacklist/blacklist-service';
import { createPlaybackFixture, createPlayingFixture } from '@/test/support/playback-fixture';

describe('queue commands', () => {
	it('shows the first track added to an empty queue, paused', async () => {
		const { playback, selectTracks, describePlayer } = await createPlaybackFixture();

		await playback.addToQueue(selectTracks('A', 'B'));

		expect(describePlayer()).toBe('A paused at 0');
	});

	it('plays a Play next track next under shuffle', async () => {
		const { playback, engine, selectTracks, describePlayer } = await createPlayingFixture([
			'A',
			'B',
			'C',
			'D',
		]);
		await playback.toggleShuffle();

		await playback.playNext(selectTracks('E'));
		await engine.advanceTime(60_000);

		expect(describePlayer()).toBe('E playing at 0');
	});

	it('restores the order without a reload when shuffle is turned off', async () => {
		const { playback, engine, selectTracks, getQueueTitles } = await createPlaybackFixture();
		await playback.playCollection(selectTracks('A', 'B', 'C', 'D'), { isShuffled: true });

		await playback.toggleShuffle();

		expect(getQueueTitles()).toEqual(['A', 'B', 'C', 'D']);
		expect(engine.sourceStarts).toHaveLength(1);
	});

	it('preloads the item that was moved after the current one', async () => {
		const { playback, engine, getItemId } = await createPlayingFixture(['A', 'B', 'C']);

		await playback.moveQueueItem(await getItemId(2), 1);

		expect(engine.state.nextSource?.metadata.title).toBe('C');
	});

	it('plays the chosen one of two items of the same track', async () => {
		const { playback, getItemId } = await createPlayingFixture(['A', 'B', 'A']);

		await playback.playQueueItem(await getItemId(2));

		expect(playback.store.getState().currentIndex).toBe(2);
	});

	it('ignores an item id of a replaced queue', async () => {
		const { playback, selectTracks, getItemId, describePlayer } = await createPlayingFixture([
			'A',
			'B',
		]);
		const staleItemId = await getItemId(1);
		await playback.playCollection(selectTracks('C', 'D'));

		await playback.playQueueItem(staleItemId);

		expect(describePlayer()).toBe('C playing at 0');
	});

	it('keeps the queue when the collection is empty', async () => {
		const { playback, selectTracks, getQueueTitles } = await createPlayingFixture(['A']);

		await playback.playCollection(selectTracks(), { isShuffled: true });

		expect(getQueueTitles()).toEqual(['A']);
	});

	it.each([
		['no context for an added item', 1, undefined],
		['the context of the played collection after an added item', 2, 'A, B'],
	])('publishes %s', async (_description, index, expectedName) => {
		const { playback, selectTracks, getItemId } = await createPlayingFixture(['A', 'B']);
		await playback.playNext(selectTracks('C'));

		await playback.playQueueItem(await getItemId(index));

		expect(playback.store.getState().context?.name).toBe(expectedName);
	});

	it.each([
		[0, 'B playing at 0'],
		[1, 'A paused at 0'],
	])('gives, on removing the current item at index %i, %s', async (index, expected) => {
		const { playback, getItemId, describePlayer } = await createPlayingFixture(['A', 'B']);
		await playback.playQueueItem(await getItemId(index));

		await playback.removeQueueItem(await getItemId(index));

		expect(describePlayer()).toBe(expected);
	});

	it('keeps only the current item on Clear', async () => {
		const { playback, getQueueTitles } = await createPlayingFixture(['A', 'B', 'C']);
		await playback.skipToNext();

		await playback.clearQueue();

		expect(getQueueTitles()).toEqual(['B']);
	});

	it('does not return an item that was blacklisted before Clear', async () => {
		const fixture = await createPlayingFixture(['A', 'B', 'C']);
		const blacklist = createBlacklistService(fixture);
		const entryIds = await blacklist.hideCollection(fixture.selectTracks('B').collection);
		await fixture.playback.clearQueue();

		await blacklist.removeEntries(entryIds);

		expect(fixture.getQueueTitles()).toEqual(['A']);
	});

	it('stops on Clear when the current item is the only one', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A']);

		await playback.clearQueue();

		expect(describePlayer()).toBe('idle');
		expect(engine.state.currentSource).toBeNull();
	});
});

describe('Undo', () => {
	it('reinserts a removed item and keeps later additions', async () => {
		const { playback, selectTracks, getItemId, getQueueTitles } = await createPlayingFixture([
			'A',
			'B',
			'C',
		]);
		const undo = await playback.removeQueueItem(await getItemId(1));
		await playback.addToQueue(selectTracks('D'));

		await undo();

		expect(getQueueTitles()).toEqual(['A', 'B', 'C', 'D']);
	});

	it('resumes a removed current item at its position', async () => {
		const { playback, engine, describePlayer } = await createPlayingFixture(['A']);
		await engine.advanceTime(7000);
		const undo = await playback.clearQueue();

		await undo();

		expect(describePlayer()).toBe('A playing at 7000');
	});

	it('does not reinsert a track that was deleted after Clear', async () => {
		const { playback, deleteTrack, getQueueTitles } = await createPlayingFixture([
			'A',
			'B',
			'C',
		]);
		const undo = await playback.clearQueue();
		await deleteTrack('B');

		await undo();

		expect(getQueueTitles()).toEqual(['A', 'C']);
	});

	it('restores a replaced queue that the user had added to', async () => {
		const { playback, engine, selectTracks, getQueueTitles, describePlayer } =
			await createPlayingFixture(['A']);
		await playback.addToQueue(selectTracks('B'));
		await engine.advanceTime(7000);
		const { undo } = await playback.playCollection(selectTracks('C'));

		await undo?.();

		expect(getQueueTitles()).toEqual(['A', 'B']);
		expect(describePlayer()).toBe('A playing at 7000');
	});

	it('is not offered for a queue that the user did not add to', async () => {
		const { playback, selectTracks } = await createPlayingFixture(['A']);

		const result = await playback.playCollection(selectTracks('C'));

		expect(result).toEqual({ trackCount: 1, undo: null });
	});
});

describe('queue reads', () => {
	it('returns the requested window with the availability of each row', async () => {
		const { playback, updateTrack } = await createPlayingFixture(['A', 'B', 'A', 'C']);
		await updateTrack('B', 'is_available = 0', 'trackVisibility');

		const rows = await playback.getQueueRows({ offset: 1, limit: 2 });

		expect(rows).toMatchObject([
			{ index: 1, track: { title: 'B' }, isAvailable: false },
			{ index: 2, track: { title: 'A' }, isAvailable: true },
		]);
	});

	it('sums the durations after the current item', async () => {
		const { playback, selectTracks } = await createPlayingFixture(['A', 'B', 'C']);
		await playback.addToQueue(selectTracks('Short'));
		await playback.skipToNext();

		expect(await playback.getUpcomingDurationMs()).toBe(70_000);
	});
});
