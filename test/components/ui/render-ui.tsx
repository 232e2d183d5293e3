import { renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { getAppTheme } from '@/lib/theme/app-theme';
import { UiProvider } from '@/src/components/ui/ui-provider';

export function renderUi(children: ReactNode) {
	return renderAsync(<UiProvider theme={getAppTheme('#5b7dec', false)}>{children}</UiProvider>);
}
