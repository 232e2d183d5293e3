import type { ReactElement } from 'react';

import { UiProvider, type UiProviderProps } from '@/src/components/ui/ui-provider';
import { useActiveTheme } from '@/src/hooks/theme/use-active-theme';

import { SystemBars } from './system-bars';

export function ThemedRoot({
	children,
	...navigationProps
}: Omit<UiProviderProps, 'theme'>): ReactElement {
	const theme = useActiveTheme();

	return (
		<UiProvider {...navigationProps} theme={theme}>
			<SystemBars />
			{children}
		</UiProvider>
	);
}
