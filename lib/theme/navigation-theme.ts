import { DefaultTheme, type Theme } from '@react-navigation/native';

import type { AppTheme } from './app-theme';

export function toNavigationTheme({ dark, colors }: AppTheme): Theme {
	return {
		dark,
		fonts: DefaultTheme.fonts,
		colors: {
			primary: colors.primary,
			background: colors.background,
			card: colors.surfaceContainer,
			text: colors.onSurface,
			border: colors.outlineVariant,
			notification: colors.error,
		},
	};
}
