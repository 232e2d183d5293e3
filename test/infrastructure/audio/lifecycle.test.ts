import { describe, expect, it } from 'vitest';

import { BackgroundStartError } from '@/src/application/ports/audio-engine';

import {
	createAudioFixture,
	createPlayingFixture,
	createSource,
	PLAY_FROM_START,
	waitUntilIdle,
} from './device-audio-fixture';

describe('player setup', () => {
	it('starts no service for settings or a paused source', async () => {
		const { audioEngine, native } = createAudioFixture();

		await audioEngine.setSpeed(1.5);
		await audioEngine.loadSource(createSource('first'), {
			positionMs: 9000,
			shouldPlay: false,
		});
		await audioEngine.setNextSource(createSource('second'));
		await audioEngine.seekTo(12_000);

		expect(native.isServiceRunning).toBe(false);
	});

	it('applies earlier commands at the first play', async () => {
		const { audioEngine, native } = createAudioFixture();
		await audioEngine.setSpeed(1.5);
		await audioEngine.setProgressInterval(100);
		await audioEngine.loadSource(createSource('first'), {
			positionMs: 9000,
			shouldPlay: false,
		});

		await audioEngine.play();

		expect(native.player).toMatchObject({
			speed: 1.5,
			snapshotIntervalMs: 100,
			positionMs: 9000,
			playWhenReady: true,
		});
	});

	it('rejects with BackgroundStartError and reports a pause in the background', async () => {
		const { audioEngine, native, events } = createAudioFixture();
		native.isForeground = false;

		const result = audioEngine.loadSource(createSource('first'), PLAY_FROM_START);

		await expect(result).rejects.toBeInstanceOf(BackgroundStartError);
		expect(events.at(-1)).toEqual({ type: 'statusChanged', status: 'paused' });
	});

	it('retries a refused setup at the next play', async () => {
		const { audioEngine, native } = createAudioFixture();
		native.isForeground = false;
		await Promise.allSettled([audioEngine.loadSource(createSource('first'), PLAY_FROM_START)]);
		native.isForeground = true;

		await audioEngine.play();

		expect(native.player).toMatchObject({ state: 'ready', playWhenReady: true });
	});

	it('uses a service that is already running', async () => {
		const { audioEngine, native } = createAudioFixture();
		native.isServiceRunning = true;

		await audioEngine.loadSource(createSource('first'), PLAY_FROM_START);

		expect(native.player.getUrls()).toEqual(['file:///first.mp3']);
	});
});

describe('service destruction', () => {
	it('reports a pause', async () => {
		const { native, events } = await createPlayingFixture();

		native.destroyService();

		expect(events).toEqual([{ type: 'statusChanged', status: 'paused' }]);
	});

	it('restores the sources, position and settings at the next play', async () => {
		const { audioEngine, native, advanceTime } = await createPlayingFixture(
			createSource('second')
		);
		await audioEngine.setLockScreenControlsEnabled(false);
		await advanceTime(20_000);
		native.destroyService();

		await audioEngine.play();
		await waitUntilIdle();

		expect(native.player.getUrls()).toEqual(['file:///first.mp3', 'file:///second.mp3']);
		expect(native.player).toMatchObject({
			positionMs: 20_000,
			playWhenReady: true,
			hasLockScreenControls: false,
		});
	});
});

describe('command order', () => {
	it('empties the native queue on stop without an event', async () => {
		const { audioEngine, native, events } = await createPlayingFixture(createSource('second'));

		await audioEngine.stop();

		expect(native.player.tracks).toEqual([]);
		expect(events).toEqual([]);
	});

	it('runs overlapping commands in call order', async () => {
		const { audioEngine, native } = await createPlayingFixture();

		await Promise.all([
			audioEngine.stop(),
			audioEngine.loadSource(createSource('second'), PLAY_FROM_START),
			audioEngine.loadSource(createSource('third'), PLAY_FROM_START),
			audioEngine.setNextSource(createSource('fourth')),
			audioEngine.seekTo(5000),
			audioEngine.pause(),
		]);
		await waitUntilIdle();

		expect(native.player.getUrls()).toEqual(['file:///third.mp3', 'file:///fourth.mp3']);
		expect(native.player).toMatchObject({ positionMs: 5000, playWhenReady: false });
	});
});
