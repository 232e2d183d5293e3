import type { ReactElement } from 'react';

import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';

export function PrivacyStatement(): ReactElement {
	return (
		<SettingsGroup title="Privacy">
			<SettingsRow
				icon="shield-check-outline"
				title="Spindle collects no data"
				subtitle="There is no account, advertising, analytics or crash reporting."
			/>
			<SettingsRow
				icon="cellphone-lock"
				title="Your listening stays here"
				subtitle="Playlists, ratings and play counts leave this device only in files that you export."
			/>
			<SettingsRow
				icon="wifi-off"
				title="Offline unless you choose"
				subtitle="Fetch missing art sends album and artist names to look up covers. An online locker contacts the address you enter. Both are off until you turn them on."
			/>
		</SettingsGroup>
	);
}
