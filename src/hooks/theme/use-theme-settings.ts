import { getColorIndex, getThemeSeed, isDarkThemeId, toThemeId } from '@/lib/theme/theme-id';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';

export type ThemeMode = 'light' | 'dark' | 'system';

export interface ThemeSettings {
	readonly colorIndex: number;
	readonly colorName: string;
	readonly mode: ThemeMode;
	readonly setColorIndex: (colorIndex: number) => void;
	readonly setMode: (mode: ThemeMode) => void;
}

export function useThemeSettings(): ThemeSettings {
	const themeId = useSetting('themeId');
	const isSystemModeEnabled = useSetting('isSystemModeEnabled');
	const updateSettings = useUpdateSettings();
	const colorIndex = getColorIndex(themeId);
	const isDark = isDarkThemeId(themeId);
	const fixedMode = isDark ? 'dark' : 'light';

	return {
		colorIndex,
		colorName: getThemeSeed(themeId).name,
		mode: isSystemModeEnabled ? 'system' : fixedMode,
		setColorIndex: (nextColorIndex) =>
			updateSettings({ themeId: toThemeId(nextColorIndex, isDark) }),
		setMode: (mode) =>
			updateSettings({
				themeId: toThemeId(colorIndex, mode === 'dark'),
				isSystemModeEnabled: mode === 'system',
			}),
	};
}
