import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppTheme } from '@/lib/theme/app-theme';
import { toNavigationTheme } from '@/lib/theme/navigation-theme';

import { OverlayHost } from './overlay';
import { ToastHost } from './toast-host';

export interface UiProviderProps {
	readonly theme: AppTheme;
	readonly onReady?: () => void;
	readonly children: ReactNode;
}

/** The navigation container is above the overlay host, so sheets and dialogs can navigate. */
export function UiProvider({ theme, onReady, children }: UiProviderProps): ReactElement {
	const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

	return (
		<GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<KeyboardProvider>
					<NavigationContainer theme={navigationTheme} onReady={onReady}>
						<PaperProvider theme={theme}>
							<OverlayHost>
								{children}
								<ToastHost />
							</OverlayHost>
						</PaperProvider>
					</NavigationContainer>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1 },
});
