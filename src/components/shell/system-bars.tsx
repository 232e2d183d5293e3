import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useAppTheme } from '@/lib/theme/use-app-theme';
import { logError } from '@/src/domain/log-error';

/** Applies the theme to the status bar, the navigation bar and the window background. */
export function SystemBars(): ReactElement {
	const { dark, colors } = useAppTheme();
	// Both bars take the color of their icons, despite the comment on `NavigationBarStyle`.
	const iconStyle = dark ? 'light' : 'dark';

	useEffect(() => {
		setBackgroundColorAsync(colors.background).catch((error: unknown) =>
			logError('setBackgroundColorAsync failed', error)
		);
	}, [colors.background]);

	return (
		<>
			<StatusBar style={iconStyle} />
			<NavigationBar style={iconStyle} />
		</>
	);
}
