import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
	createPlayingFixture,
	startPlaybackProcess,
	type PlaybackFixture,
} from '@/test/support/playback-fixture';

const TITLES = ['A', 'B', 'C', 'D', 'Short'];

type Operation = (fixture: PlaybackFixture, title: string, value: number) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
	replaceQueue: ({ playback, selectTracks }, title) =>
		playback.playCollection(selectTracks(title, 'E')),
	playNext: ({ playback, selectTracks }, title) => playback.playNext(selectTracks(title)),
	addToQueue: ({ playback, selectTracks }, title) => playback.addToQueue(selectTracks(title)),
	playItem: ({ playback }, _title, itemId) => playback.playQueueItem(itemId),
	moveItem: ({ playback }, _title, itemId) => playback.moveQueueItem(itemId, 1),
	removeItem: ({ playback }, _title, itemId) => playback.removeQueueItem(itemId),
	clearAndUndo: async ({ playback }) => (await playback.clearQueue())(),
	skipToNext: ({ playback }) => playback.skipToNext(),
	skipToPrevious: ({ playback }) => playback.skipToPrevious(),
	togglePlayback: ({ playback }) => playback.togglePlayback(),
	cycleRepeatMode: ({ playback }) => playback.cycleRepeatMode(),
	markAbPoint: ({ playback }) => playback.markAbPoint(),
	seekTo: ({ playback }, _title, value) => playback.seekTo(value * 6000),
	advanceTime: ({ engine }, _title, value) => engine.advanceTime(value * 9000),
	deleteTrack: ({ deleteTrack }, title) => deleteTrack(title),
	toggleAvailability: ({ updateTrack }, title) =>
		updateTrack(title, 'is_available = 1 - is_available', 'trackVisibility'),
	rewriteFile: ({ updateTrack }, title) => updateTrack(title, 'size_bytes = size_bytes + 1'),
};

const stepArbitrary = fc.tuple(
	fc.constantFrom(...Object.keys(OPERATIONS)),
	fc.constantFrom(...TITLES),
	fc.nat(9)
);

function assertAfterEachStep(assertInvariant: (fixture: PlaybackFixture) => Promise<void> | void) {
	return fc.assert(
		fc.asyncProperty(
			fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
			async (steps) => {
				const fixture = await createPlayingFixture(TITLES, { crossfadeSec: 5 });
				for (const [name, title, value] of steps) {
					await OPERATIONS[name]!(fixture, title, value);
					await assertInvariant(fixture);
				}
			}
		),
		{ seed: 3, numRuns: 40 }
	);
}

describe('any sequence of operations', () => {
	it('keeps the published state equal to what the engine plays', () =>
		assertAfterEachStep(({ playback, engine, describePlayer }) => {
			const { isPlaying, currentSource, positionMs } = engine.state;
			expect(playback.store.getState().status === 'playing').toBe(isPlaying);
			if (!isPlaying) return;
			expect(describePlayer()).toBe(
				`${currentSource?.metadata.title} playing at ${positionMs}`
			);
		}));

	it('leaves the same queue and current item for the next process', () =>
		assertAfterEachStep(async (fixture) => {
			const { playback, getQueueTitles } = await startPlaybackProcess(fixture);
			expect(getQueueTitles()).toEqual(fixture.getQueueTitles());
			expect(playback.store.getState().currentItemId).toBe(
				fixture.playback.store.getState().currentItemId
			);
		}));
});
