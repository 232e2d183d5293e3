import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { getAppTheme, type AppTheme } from '@/lib/theme/app-theme';
import { getThemeSeed, isDarkThemeId } from '@/lib/theme/theme-id';
import { useSetting } from '@/src/hooks/use-settings';

/** Returns the theme that the settings and the system's mode select. */
export function useActiveTheme(): AppTheme {
	const themeId = useSetting('themeId');
	const isSystemModeEnabled = useSetting('isSystemModeEnabled');
	const isSystemDark = useColorScheme() === 'dark';
	const isDark = isSystemModeEnabled ? isSystemDark : isDarkThemeId(themeId);
	const seedColor = getThemeSeed(themeId).color;

	return useMemo(() => getAppTheme(seedColor, isDark), [seedColor, isDark]);
}
