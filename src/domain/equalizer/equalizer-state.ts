import type { EffectSupport, EqSettings } from './eq-settings';

export type EqScope = 'global' | 'track';

export interface EqualizerState {
	/** Null until `getSupport` resolves. */
	readonly support: EffectSupport | null;
	/** The current library track. Without one, the `track` scope is unavailable. */
	readonly trackId: string | null;
	readonly globalSettings: EqSettings;
	/** The saved profile of `trackId`, if it has one. */
	readonly trackSettings: EqSettings | null;
	/** The scope chosen in the editor; null selects the scope of the profile in effect. */
	readonly selectedScope: EqScope | null;
	/** Unsaved changes, which are audible until saved or reverted. */
	readonly draftSettings: EqSettings | null;
}

export function getActiveScope(state: EqualizerState): EqScope {
	return state.selectedScope ?? (state.trackSettings ? 'track' : 'global');
}

/** Returns the settings that the editor shows and the listener hears. */
export function getActiveSettings(state: EqualizerState): EqSettings {
	const trackSettings = getActiveScope(state) === 'track' ? state.trackSettings : null;
	return state.draftSettings ?? trackSettings ?? state.globalSettings;
}

/** Returns true when saving would change or create a profile. */
export function hasUnsavedChanges(state: EqualizerState): boolean {
	const isNewTrackProfile = getActiveScope(state) === 'track' && state.trackSettings === null;
	return state.draftSettings !== null || isNewTrackProfile;
}

export function hasAnyEffect(support: EffectSupport | null): boolean {
	return support !== null && Object.values(support).includes(true);
}
