import {
	NavigationContainer,
	type LinkingOptions,
	type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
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
	readonly navigationRef?: Ref<NavigationContainerRef<ReactNavigation.RootParamList>>;
	readonly linking?: LinkingOptions<ReactNavigation.RootParamList>;
	readonly onReady?: () => void;
	readonly children: ReactNode;
}

/** The navigation container is above the overlay host, so sheets and dialogs can navigate. */
export function UiProvider({
	theme,
	navigationRef,
	linking,
	onReady,
	children,
}: UiProviderProps): ReactElement {
	const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

	return (
		<GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<KeyboardProvider>
					<NavigationContainer
						ref={navigationRef}
						theme={navigationTheme}
						linking={linking}
						onReady={onReady}
					>
						<PaperProvider theme={theme}>
							<OverlayHost>{children}</OverlayHost>
							<ToastHost />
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
