import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { UiProvider, type UiProviderProps } from '@/src/components/ui/ui-provider';
import { useActiveTheme } from '@/src/hooks/theme/use-active-theme';

import { SystemBars } from './system-bars';

export function ThemedRoot({
	onReady,
	children,
}: Omit<UiProviderProps, 'theme'>): ReactElement | null {
	const theme = useActiveTheme();
	// Otherwise each icon loads the font after it mounts, and the first screen appears without icons.
	const [isIconFontLoaded, iconFontError] = useFonts(MaterialCommunityIcons.font);
	if (!isIconFontLoaded && !iconFontError) return null;

	return (
		<UiProvider theme={theme} onReady={onReady}>
			<SystemBars />
			{children}
		</UiProvider>
	);
}
