import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { getAppTheme } from '@/lib/theme/app-theme';
import { getThemeSeed } from '@/lib/theme/theme-id';
import { ErrorState } from '@/src/components/ui/error-state';
import { Screen } from '@/src/components/ui/screen';
import { UiProvider } from '@/src/components/ui/ui-provider';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';

import { SystemBars } from './system-bars';

interface StartupErrorScreenProps {
	readonly error: unknown;
	readonly onRetry: () => void;
}

/** Renders without services, and therefore in the default theme. */
export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
	const isDark = useColorScheme() === 'dark';
	const theme = getAppTheme(getThemeSeed(DEFAULT_SETTINGS.themeId).color, isDark);

	return (
		<UiProvider theme={theme}>
			<SystemBars />
			<Screen>
				<ErrorState
					title="Can't open your library"
					error={error}
					advice="Nothing was deleted. Check that your phone has free space, then try again."
					onRetry={onRetry}
				/>
			</Screen>
		</UiProvider>
	);
}
