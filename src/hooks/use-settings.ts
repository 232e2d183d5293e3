import { useStore } from 'zustand';

import type { Settings } from '@/src/domain/settings';

import { useServices } from './use-services';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
	return useStore(useServices().settingsStore, (settings) => settings[name]);
}

export function useUpdateSettings(): (update: Partial<Settings>) => void {
	return useServices().settingsStore.setState;
}
