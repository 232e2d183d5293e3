import type { ReactElement } from 'react';

import { SettingsList } from '@/src/components/settings/settings-list';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';

export function SettingsScreen(): ReactElement {
	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Settings" />
			<ScreenScrollView>
				<SettingsList />
			</ScreenScrollView>
		</Screen>
	);
}
