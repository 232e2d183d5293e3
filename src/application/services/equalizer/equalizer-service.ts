import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '@/src/application/coalesce-calls';
import type { ServiceContext } from '@/src/application/service-context';
import type { PlaybackService } from '@/src/application/services/playback/playback-service';
import {
	deleteEqProfile,
	getEqProfile,
	saveEqProfile,
} from '@/src/database/equalizer/eq-profile-repository';
import { FLAT_EQ_SETTINGS } from '@/src/domain/equalizer/eq-presets';
import type { EffectSupport, EqSettings } from '@/src/domain/equalizer/eq-settings';
import {
	getActiveScope,
	getActiveSettings,
	hasAnyEffect,
	type EqScope,
	type EqualizerState,
} from '@/src/domain/equalizer/equalizer-state';
import { logError } from '@/src/domain/log-error';
import type { UndoAction } from '@/src/domain/undo-action';

/** Applies the current track's profile, or else the global one, while the master switch is on. */
export interface EqualizerService {
	readonly store: StoreApi<EqualizerState>;
	start(): Promise<void>;
	/** Chooses the profile to edit. Unsaved changes carry over to it. */
	selectScope(scope: EqScope): Promise<void>;
	/** Makes `update` audible without saving it. */
	previewSettings(update: Partial<EqSettings>): Promise<void>;
	/** Saves the active settings as the profile of the active scope. */
	saveSettings(): Promise<void>;
	/** Discards unsaved changes and the selected scope. */
	revertSettings(): Promise<void>;
	/** Returns the current track to the global profile. */
	deleteTrackProfile(): Promise<UndoAction>;
}

type EqualizerDependencies = Pick<
	ServiceContext,
	'sql' | 'changes' | 'settingsStore' | 'audioEffects'
> & {
	readonly playback: Pick<PlaybackService, 'store'>;
};

const NO_EDITS = { selectedScope: null, draftSettings: null };
const NO_SUPPORT: EffectSupport = {
	hasEqualizer: false,
	hasBassBoost: false,
	hasVirtualizer: false,
	hasReverb: false,
};
const INITIAL_STATE: EqualizerState = {
	...NO_EDITS,
	support: null,
	trackId: null,
	globalSettings: FLAT_EQ_SETTINGS,
	trackSettings: null,
};

function logEffectsError(error: unknown): void {
	logError('Updating the audio effects failed', error);
}

export function createEqualizerService(dependencies: EqualizerDependencies): EqualizerService {
	const { sql, changes, settingsStore, audioEffects, playback } = dependencies;
	const store = createStore(() => INITIAL_STATE);
	const profileMutex = new Mutex();
	/** Null while the effects are released, and undefined before the first update. */
	let appliedSettings: EqSettings | null | undefined;

	const updateEffects = coalesceCalls(async () => {
		const state = store.getState();
		const isEnabled = settingsStore.getState().eqMasterEnabled && hasAnyEffect(state.support);
		const settings = isEnabled ? getActiveSettings(state) : null;
		if (settings === appliedSettings) return;
		await (settings ? audioEffects.applySettings(settings) : audioEffects.releaseEffects());
		appliedSettings = settings;
	});

	async function updateState(update: Partial<EqualizerState>): Promise<void> {
		store.setState(update);
		await updateEffects();
	}

	async function loadProfiles(): Promise<void> {
		await profileMutex.runExclusive(async () => {
			const trackId = playback.store.getState().currentTrack?.id ?? null;
			const globalSettings = (await getEqProfile(sql, null)) ?? FLAT_EQ_SETTINGS;
			const trackSettings = trackId === null ? null : await getEqProfile(sql, trackId);
			const state = store.getState();
			// A track change discards unsaved changes, except those to the global profile.
			const hasGlobalDraft =
				state.draftSettings !== null && getActiveScope(state) === 'global';
			const edits = trackId === state.trackId || hasGlobalDraft ? {} : NO_EDITS;
			store.setState({ trackId, globalSettings, trackSettings, ...edits });
		});
		await updateEffects();
	}

	async function saveProfile(trackId: string | null, settings: EqSettings): Promise<void> {
		await sql.runTransaction((transaction) => saveEqProfile(transaction, trackId, settings));
		await changes.publish('eqProfiles');
	}

	return {
		store,
		async start() {
			const support = await audioEffects.getSupport().catch(logEffectsError);
			store.setState({ support: support ?? NO_SUPPORT });
			changes.subscribe((topics) =>
				topics.includes('eqProfiles') ? loadProfiles() : undefined
			);
			settingsStore.subscribe(() => updateEffects().catch(logEffectsError));
			playback.store.subscribe(({ currentTrack }, previous) => {
				if (currentTrack?.id !== previous.currentTrack?.id)
					loadProfiles().catch(logEffectsError);
			});
			await loadProfiles().catch(logEffectsError);
		},
		async selectScope(selectedScope) {
			if (selectedScope === 'track' && store.getState().trackId === null) return;
			await updateState({ selectedScope });
		},
		previewSettings(update) {
			const state = store.getState();
			return updateState({
				selectedScope: getActiveScope(state),
				draftSettings: { ...getActiveSettings(state), ...update },
			});
		},
		async saveSettings() {
			const state = store.getState();
			const trackId = getActiveScope(state) === 'track' ? state.trackId : null;
			await saveProfile(trackId, getActiveSettings(state));
			if (store.getState().draftSettings === state.draftSettings)
				await updateState({ draftSettings: null });
		},
		revertSettings: () => updateState(NO_EDITS),
		async deleteTrackProfile() {
			const { trackId, trackSettings } = store.getState();
			if (trackId === null || trackSettings === null) return async () => {};
			await sql.runTransaction((transaction) => deleteEqProfile(transaction, trackId));
			await changes.publish('eqProfiles');
			await updateState(NO_EDITS);
			return () => saveProfile(trackId, trackSettings);
		},
	};
}
