import { describe, expect, it } from 'vitest';

import { createRecordingAudioEffects } from '@/dev/fakes/recording-audio-effects';
import { createEqualizerService } from '@/src/application/services/equalizer/equalizer-service';
import { getEqProfile, saveEqProfile } from '@/src/database/equalizer/eq-profile-repository';
import { FLAT_EQ_SETTINGS } from '@/src/domain/equalizer/eq-presets';
import type { EqSettings } from '@/src/domain/equalizer/eq-settings';
import { hasUnsavedChanges, type EqScope } from '@/src/domain/equalizer/equalizer-state';
import { createPlayingFixture, flushPromises } from '@/test/support/playback-fixture';

async function createEqualizerFixture({ isSupported = true } = {}) {
	const fixture = await createPlayingFixture(['A', 'B', 'A'], { eqMasterEnabled: true });
	const audioEffects = createRecordingAudioEffects({ isSupported });
	const equalizer = createEqualizerService({ ...fixture, audioEffects });
	await equalizer.start();

	return {
		...fixture,
		audioEffects,
		equalizer,
		getBassBoost: () => audioEffects.getAppliedSettings()?.bassBoost,
		async saveBassBoost(scope: EqScope, bassBoost: number) {
			await equalizer.selectScope(scope);
			await equalizer.previewSettings({ bassBoost });
			await equalizer.saveSettings();
			await equalizer.revertSettings();
		},
		async skipTrack() {
			await fixture.playback.skipToNext();
			await flushPromises();
		},
	};
}

describe('equalizer service', () => {
	it('applies the saved profile again when a preview is reverted', async () => {
		const { equalizer, getBassBoost } = await createEqualizerFixture();
		await equalizer.previewSettings({ bassBoost: 400 });

		await equalizer.revertSettings();

		expect(getBassBoost()).toBe(0);
	});

	it('applies only the last of several concurrent previews', async () => {
		const { equalizer, audioEffects } = await createEqualizerFixture();

		await Promise.all(
			[100, 200, 300].map((bassBoost) => equalizer.previewSettings({ bassBoost }))
		);

		expect(audioEffects.calls.slice(1)).toMatchObject([{ settings: { bassBoost: 300 } }]);
	});

	it('saves every field over the earlier profile', async () => {
		const { equalizer, sql, saveBassBoost } = await createEqualizerFixture();
		const settings: EqSettings = {
			bandsDb: [6, 4, 0, -2, 1, 3.5, 5],
			bassBoost: 420,
			virtualizer: 150,
			reverbPreset: 'plate',
		};
		await saveBassBoost('global', 100);
		await equalizer.previewSettings(settings);

		await equalizer.saveSettings();

		expect(await getEqProfile(sql, null)).toEqual(settings);
		expect(hasUnsavedChanges(equalizer.store.getState())).toBe(false);
	});

	it('applies a track profile to that track only', async () => {
		const { saveBassBoost, skipTrack, getBassBoost } = await createEqualizerFixture();
		await saveBassBoost('track', 600);
		await saveBassBoost('global', 100);

		await skipTrack();
		const otherTrackBassBoost = getBassBoost();
		await skipTrack();

		expect([otherTrackBassBoost, getBassBoost()]).toEqual([100, 600]);
	});

	it('returns a track to the global profile', async () => {
		const { equalizer, saveBassBoost, getBassBoost } = await createEqualizerFixture();
		await saveBassBoost('global', 100);
		await saveBassBoost('track', 600);

		await equalizer.deleteTrackProfile();

		expect(getBassBoost()).toBe(100);
	});

	it('restores a deleted track profile on undo', async () => {
		const { equalizer, saveBassBoost, getBassBoost } = await createEqualizerFixture();
		await saveBassBoost('track', 600);
		const undoDeletion = await equalizer.deleteTrackProfile();

		await undoDeletion();

		expect(getBassBoost()).toBe(600);
	});

	it.each([
		['track', 0],
		['global', 400],
	] as const)(
		'gives the next track, after an unsaved %s change, bass boost %i',
		async (scope, expected) => {
			const { equalizer, skipTrack, getBassBoost } = await createEqualizerFixture();
			await equalizer.selectScope(scope);
			await equalizer.previewSettings({ bassBoost: 400 });

			await skipTrack();

			expect(getBassBoost()).toBe(expected);
		}
	);

	it('attaches nothing after the master switch is turned off', async () => {
		const { audioEffects, updateSettings, saveBassBoost, skipTrack } =
			await createEqualizerFixture();

		await updateSettings({ eqMasterEnabled: false });
		await saveBassBoost('global', 100);
		await skipTrack();

		expect(audioEffects.calls.slice(1)).toEqual([{ method: 'releaseEffects' }]);
	});

	it('attaches nothing on a device without effects', async () => {
		const { audioEffects } = await createEqualizerFixture({ isSupported: false });

		expect(audioEffects.calls).toEqual([{ method: 'releaseEffects' }]);
	});

	it('follows a profile that another service has written', async () => {
		const { sql, changes, getBassBoost } = await createEqualizerFixture();
		await sql.runTransaction((transaction) =>
			saveEqProfile(transaction, null, { ...FLAT_EQ_SETTINGS, bassBoost: 700 })
		);

		await changes.publish('eqProfiles');

		expect(getBassBoost()).toBe(700);
	});
});
