import type { Settings } from '@/src/domain/settings';

import { useSetting, useUpdateSettings } from './use-settings';

interface ArtFetchSetting {
	readonly mode: Settings['artFetch'];
	readonly hasAnswered: boolean;
	readonly selectMode: (mode: Settings['artFetch']) => void;
}

export function useArtFetchSetting(): ArtFetchSetting {
	const mode = useSetting('artFetch');
	const hasAnswered = useSetting('hasAnsweredArtFetch');
	const updateSettings = useUpdateSettings();

	return {
		mode,
		hasAnswered,
		selectMode: (artFetch) => updateSettings({ artFetch, hasAnsweredArtFetch: true }),
	};
}
