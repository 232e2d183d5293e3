import { describe, expect, it } from 'vitest';

import { createBlacklistService } from '@/src/application/services/blacklist/blacklist-service';
import { createPlayingFixture } from '@/test/support/playback-fixture';

describe('deleted and hidden tracks', () => {
	it('skips to the next track when the playing one is deleted', async () => {
		const { deleteTrack, getQueueTitles, describePlayer } = await createPlayingFixture([
			'A',
			'B',
			'A',
		]);

		await deleteTrack('A');

		expect(getQueueTitles()).toEqual(['B']);
		expect(describePlayer()).toBe('B playing at 0');
	});

	it('stops when only unavailable tracks follow the deleted one', async () => {
		const fixture = await createPlayingFixture(['A', 'B', 'Short']);
		fixture.sdCard.isMounted = false;
		await fixture.playback.skipToNext();

		await fixture.deleteTrack('B');

		expect(fixture.describePlayer()).toBe('A paused at 0');
	});

	it('removes a blacklisted track from the queue and the preload', async () => {
		const fixture = await createPlayingFixture(['A', 'B', 'C']);

		await createBlacklistService(fixture).hideCollection(fixture.selectTracks('B').collection);

		expect(fixture.getQueueTitles()).toEqual(['A', 'C']);
		expect(fixture.engine.state.nextSource?.metadata.title).toBe('C');
	});

	it('returns the items of a track that is taken off the blacklist', async () => {
		const fixture = await createPlayingFixture(['A', 'B', 'C', 'D', 'B']);
		const blacklist = createBlacklistService(fixture);
		const entryIds = await blacklist.hideCollection(fixture.selectTracks('B').collection);
		await blacklist.hideCollection(fixture.selectTracks('C').collection);

		await blacklist.removeEntries(entryIds);

		expect(fixture.getQueueTitles()).toEqual(['A', 'B', 'D', 'B']);
	});
});

describe('unavailable tracks', () => {
	it('skips the playing track and keeps it queued', async () => {
		const { updateTrack, getQueueTitles, describePlayer } = await createPlayingFixture([
			'A',
			'B',
		]);

		await updateTrack('A', 'is_available = 0', 'trackVisibility');

		expect(getQueueTitles()).toEqual(['A', 'B']);
		expect(describePlayer()).toBe('B playing at 0');
	});

	it('skips those of an ejected volume before a scan has marked them', async () => {
		const { playback, sdCard, describePlayer } = await createPlayingFixture([
			'A',
			'Short',
			'B',
		]);
		sdCard.isMounted = false;

		await playback.skipToNext();

		expect(describePlayer()).toBe('B playing at 0');
	});

	it('skips hundreds of them at once', async () => {
		const titles = ['A', ...Array<string>(450).fill('B'), 'C'];
		const { engine, updateTrack, describePlayer } = await createPlayingFixture(titles);
		await updateTrack('B', 'is_available = 0', 'trackVisibility');

		await engine.advanceTime(60_000);

		expect(describePlayer()).toBe('C playing at 0');
	});

	it('resumes at the same position when the volume returns', async () => {
		const { playback, engine, updateTrack } = await createPlayingFixture(['A']);
		await engine.advanceTime(8000);
		await updateTrack('A', 'is_available = 0', 'trackVisibility');
		await engine.advanceTime(8000);

		await updateTrack('A', 'is_available = 1', 'trackVisibility');
		await playback.play();

		expect(engine.state).toMatchObject({ isPlaying: true, positionMs: 8000 });
	});
});

describe('changed files', () => {
	it('shows saved tags without a reload', async () => {
		const { engine, updateTrack, describePlayer } = await createPlayingFixture(['A']);
		await engine.advanceTime(8000);

		await updateTrack('A', "title = 'Rain', size_bytes = 1");

		expect(describePlayer()).toBe('Rain playing at 8000');
		expect(engine.state.currentSource?.metadata.title).toBe('Rain');
		expect(engine.sourceStarts).toHaveLength(1);
	});

	it.each([
		['size_bytes = 1', 'file:///music/A.mp3'],
		["uri = '/music/moved/A.mp3'", 'file:///music/moved/A.mp3'],
	])('reopens the file for a seek after %s', async (assignment, uri) => {
		const { playback, engine, updateTrack } = await createPlayingFixture(['A']);
		await updateTrack('A', assignment);

		await playback.seekTo(20_000);

		expect(engine.sourceStarts[1]).toMatchObject({ source: { uri }, positionMs: 20_000 });
	});

	it('reopens a moved file that fails, without a notice', async () => {
		const { playback, engine, updateTrack, describePlayer } = await createPlayingFixture([
			'A',
			'B',
		]);
		const { sourceId } = engine.state.currentSource!;
		await engine.advanceTime(8000);
		await updateTrack('A', "uri = '/music/moved/A.mp3'");

		await engine.emitEvent({ type: 'failed', sourceId, message: 'File not found' });

		expect(describePlayer()).toBe('A playing at 8000');
		expect(playback.store.getState().notice).toBeNull();
	});

	it('preloads the new path of a moved next track', async () => {
		const { engine, updateTrack } = await createPlayingFixture(['A', 'B']);

		await updateTrack('B', "uri = '/music/moved/B.mp3'");

		expect(engine.state.nextSource?.uri).toBe('file:///music/moved/B.mp3');
	});

	it('shows a changed rating', async () => {
		const { playback, catalog, getTrackId } = await createPlayingFixture(['A']);

		await catalog.setRating(getTrackId('A'), 4);

		expect(playback.store.getState().currentTrack).toMatchObject({ rating: 4 });
	});
});
