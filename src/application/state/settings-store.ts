import type { StateStorage } from 'zustand/middleware';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/src/domain/settings';

import { createPersistedStore, type PersistedStore } from './persisted-store';

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(stateStorage: StateStorage): SettingsStore {
	return createPersistedStore({
		storageKey: 'settings',
		stateStorage,
		schema: settingsSchema,
		defaultState: DEFAULT_SETTINGS,
	});
}
