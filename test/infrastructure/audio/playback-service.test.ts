import { describe, expect, it } from 'vitest';

import { BackgroundStartError } from '@/src/application/ports/audio-engine';
import type { Settings } from '@/src/domain/settings';
import { SEED_DIRECTORY, seedTracks } from '@/test/support/seed-tracks';
import { startTestApp } from '@/test/support/test-app';
import { createTestDevice } from '@/test/support/test-device';

import { createAudioFixture, muteWarnings, waitUntilIdle } from './device-audio-fixture';

/** The real services on the device adapters, with one 60-second track for each title. */
async function createServiceFixture(titles: string[], settings: Partial<Settings> = {}) {
	const { audioEngine, audioEffects, native, advanceTime } = createAudioFixture();
	const { services, sql } = await startTestApp(createTestDevice(), { audioEngine, audioEffects });
	const seeds = titles.map((title) => ({
		title,
		uri: `${SEED_DIRECTORY}/${title}.mp3`,
		durationMs: 60_000,
	}));
	const collection = { kind: 'tracks', trackIds: await seedTracks(sql, seeds) } as const;
	services.settingsStore.setState(settings);

	function getPlayback() {
		const { currentTrack, status } = services.playback.store.getState();
		const { positionMs } = services.playback.progressStore.getState();
		return { title: currentTrack?.title, status, positionMs };
	}

	async function playTracks() {
		await services.playback.playCollection({ collection, name: 'Songs' });
		await waitUntilIdle();
	}

	return { ...services, native, advanceTime, getPlayback, playTracks };
}

describe('playback service on the device adapters', () => {
	it.each([true, false])('plays through the queue with gapless %s', async (gapless) => {
		const { playTracks, advanceTime, getPlayback } = await createServiceFixture(
			['A', 'B', 'C'],
			{ gapless }
		);
		await playTracks();

		await advanceTime(121_000);

		expect(getPlayback()).toEqual({ title: 'C', status: 'playing', positionMs: 1000 });
	});

	it('starts the next track 5 s before the end with a 5 s crossfade', async () => {
		const { playTracks, advanceTime, getPlayback, native } = await createServiceFixture(
			['A', 'B', 'C'],
			{ crossfadeSec: 5 }
		);
		await playTracks();

		await advanceTime(57_000);

		expect(getPlayback()).toEqual({ title: 'B', status: 'playing', positionMs: 2000 });
		expect(native.player.outgoingPlayer?.remainingFadeMs).toBe(3000);
	});

	it.each([
		{ startMs: 10_000, endMs: 20_000, expectedMs: 13_000 },
		{ startMs: 50_000, endMs: 60_000, expectedMs: 53_000 },
	])('repeats the A-B range from $startMs to $endMs ms', async ({ expectedMs, ...abRange }) => {
		const { playTracks, advanceTime, getPlayback, playback } = await createServiceFixture([
			'A',
			'B',
		]);
		await playTracks();
		await playback.seekTo(abRange.startMs);
		await playback.setAbRange(abRange);

		await advanceTime(33_000);

		expect(getPlayback()).toEqual({ title: 'A', status: 'playing', positionMs: expectedMs });
	});

	it('skips an unplayable track', async () => {
		muteWarnings();
		const { playTracks, advanceTime, getPlayback } = await createServiceFixture([
			'A',
			'corrupt',
			'C',
		]);
		await playTracks();

		await advanceTime(61_000);

		expect(getPlayback()).toEqual({ title: 'C', status: 'playing', positionMs: 1000 });
	});

	it('stops after three unplayable tracks', async () => {
		muteWarnings();
		const { playTracks, getPlayback } = await createServiceFixture([
			'corrupt1',
			'corrupt2',
			'corrupt3',
			'D',
		]);

		await playTracks();

		expect(getPlayback()).toEqual({ title: 'corrupt3', status: 'error', positionMs: 0 });
	});

	it('skips on the headset Next button', async () => {
		const { playTracks, getPlayback, native } = await createServiceFixture(['A', 'B']);
		await playTracks();

		native.emitter.emit('remote-next');
		await waitUntilIdle();

		expect(getPlayback()).toEqual({ title: 'B', status: 'playing', positionMs: 0 });
	});

	it('resumes at the same position after the native service was destroyed', async () => {
		const { playTracks, advanceTime, getPlayback, native, playback } =
			await createServiceFixture(['A']);
		await playTracks();
		await advanceTime(20_000);
		native.destroyService();

		await playback.togglePlayback();
		await advanceTime(1000);

		expect(getPlayback()).toEqual({ title: 'A', status: 'playing', positionMs: 21_000 });
	});

	it('stays paused on the requested track when started from the background', async () => {
		const { playTracks, getPlayback, native } = await createServiceFixture(['A', 'B']);
		native.isForeground = false;

		await expect(playTracks()).rejects.toBeInstanceOf(BackgroundStartError);

		expect(getPlayback()).toEqual({ title: 'A', status: 'paused', positionMs: 0 });
	});

	it('replaces a track profile with the global settings at the transition', async () => {
		const { playTracks, advanceTime, native, equalizer } = await createServiceFixture(
			['A', 'B'],
			{ eqMasterEnabled: true }
		);
		await playTracks();
		equalizer.selectScope('track');
		equalizer.previewSettings({ bandsDb: [6, 0, 0, 0, 0, 0, 0] });
		await equalizer.saveSettings();
		await waitUntilIdle();
		const firstGainDb = native.player.effects?.dynamicsGainsDb[0];

		await advanceTime(61_000);

		expect([firstGainDb, native.player.effects?.dynamicsGainsDb[0]]).toEqual([6, 0]);
	});
});
