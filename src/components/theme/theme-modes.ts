import type { ThemeMode } from '@/src/hooks/theme/use-theme-settings';

export const THEME_MODE_LABELS: Record<ThemeMode, string> = {
	light: 'Light',
	dark: 'Dark',
	system: 'System',
};

export const THEME_MODE_OPTIONS = (['light', 'dark', 'system'] as const).map((mode) => ({
	value: mode,
	label: THEME_MODE_LABELS[mode],
}));
