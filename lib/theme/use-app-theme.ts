import { useTheme } from 'react-native-paper';

import type { AppTheme } from './app-theme';

/** Returns the nearest theme: the user's, or the one seeded by a cover. */
export function useAppTheme(): AppTheme {
	return useTheme<AppTheme>();
}
