import { describe, expect, it } from 'vitest';

import type { EqSettings } from '@/src/domain/equalizer/eq-settings';

import {
	createAudioFixture,
	createPlayingFixture,
	createSource,
	muteWarnings,
	PLAY_FROM_START,
} from './device-audio-fixture';

const SETTINGS: EqSettings = {
	bandsDb: [15, 6, 0, 0, -3, -3, 4],
	bassBoost: 400,
	virtualizer: 250,
	reverbPreset: 'largeHall',
};

/** For bands at 60, 230, 910, 3600 and 14000 Hz, limited to 12 dB. */
const EXPECTED_FALLBACK_LEVELS = [1200, 362, 0, -300, 300];

describe('device audio effects', () => {
	it('applies seven bands through DynamicsProcessing', async () => {
		const { audioEffects, native } = await createPlayingFixture();

		await audioEffects.applySettings(SETTINGS);

		expect(native.player.effects).toEqual({
			dynamicsCutoffsHz: [100, 253, 632, 1581, 3969, 10040, 20000],
			dynamicsGainsDb: [15, 6, 0, 0, -3, -3, 4],
			equalizerLevelsMillibel: [],
			bassBoost: 400,
			virtualizer: 250,
			reverbPreset: 5,
		});
	});

	it('interpolates onto the device bands without DynamicsProcessing', async () => {
		const { audioEffects, native } = await createPlayingFixture();
		native.capabilities = { ...native.capabilities, hasDynamicsProcessing: false };

		await audioEffects.applySettings(SETTINGS);

		expect(native.player.effects).toMatchObject({
			dynamicsGainsDb: [],
			equalizerLevelsMillibel: EXPECTED_FALLBACK_LEVELS,
		});
	});

	it('falls back to Equalizer when DynamicsProcessing rejects its parameters', async () => {
		const { audioEffects, native } = await createPlayingFixture();
		muteWarnings();
		native.isDynamicsProcessingFaulty = true;

		await audioEffects.applySettings(SETTINGS);

		expect(native.player.effects?.equalizerLevelsMillibel).toEqual(EXPECTED_FALLBACK_LEVELS);
	});

	it('omits the effects that the device lacks', async () => {
		const { audioEffects, native } = await createPlayingFixture();
		native.capabilities = { ...native.capabilities, hasVirtualizer: false, hasReverb: false };

		await audioEffects.applySettings(SETTINGS);

		expect(native.player.effects).toMatchObject({
			bassBoost: 400,
			virtualizer: 0,
			reverbPreset: 0,
		});
	});

	it('reports support for each effect', async () => {
		const { audioEffects, native } = createAudioFixture();
		native.capabilities = {
			...native.capabilities,
			hasDynamicsProcessing: false,
			equalizer: null,
			hasReverb: false,
		};

		const support = await audioEffects.getSupport();

		expect(support).toEqual({
			hasEqualizer: false,
			hasBassBoost: true,
			hasVirtualizer: true,
			hasReverb: false,
		});
	});

	it('attaches earlier settings when the player starts', async () => {
		const { audioEngine, audioEffects, native } = createAudioFixture();
		await audioEffects.applySettings(SETTINGS);

		await audioEngine.loadSource(createSource('first'), PLAY_FROM_START);

		expect(native.player.effects?.bassBoost).toBe(400);
	});

	it('leaves nothing attached when a release overlaps an update', async () => {
		const { audioEffects, native } = await createPlayingFixture();

		await Promise.all([audioEffects.applySettings(SETTINGS), audioEffects.releaseEffects()]);

		expect(native.player.effects).toBeNull();
	});
});
