import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { getAppTheme } from '@/lib/theme/app-theme';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useArtSeedColor } from '@/src/hooks/theme/use-art-seed-color';

interface ArtworkThemeProviderProps {
	readonly artPath: string | null | undefined;
	readonly children: ReactNode;
}

/** Seeds the theme of `children` from a cover, keeping the current light or dark mode. */
export function ArtworkThemeProvider({
	artPath = null,
	children,
}: ArtworkThemeProviderProps): ReactElement {
	const parentTheme = useAppTheme();
	const seedColor = useArtSeedColor(artPath);
	const theme = useMemo(
		() => (seedColor === null ? parentTheme : getAppTheme(seedColor, parentTheme.dark)),
		[seedColor, parentTheme]
	);

	return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
