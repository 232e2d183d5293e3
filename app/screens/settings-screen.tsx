import type { ReactElement } from 'react';

import { getVersionLabel } from '@/src/components/about/app-version';
import { ArtFetchSettingsRow } from '@/src/components/art-fetch/art-fetch-settings-row';
import { BlacklistSettingsRow } from '@/src/components/blacklist/blacklist-settings-row';
import { LibrariesSettingsRow } from '@/src/components/libraries/libraries-settings-row';
import { LockerSettingsRow } from '@/src/components/locker/locker-settings-row';
import { PlaybackSettingsRows } from '@/src/components/player/playback-settings-rows';
import { RescanSettingsRow } from '@/src/components/scan/rescan-settings-row';
import { THEME_MODE_LABELS } from '@/src/components/theme/theme-modes';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { SettingsSwitchRow } from '@/src/components/ui/settings-switch-row';
import { joinDetails } from '@/src/domain/format';
import { useThemeSettings } from '@/src/hooks/theme/use-theme-settings';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';

function LockScreenExtensionRow(): ReactElement {
	const isEnabled = useSetting('isLockScreenExtensionEnabled');
	const updateSettings = useUpdateSettings();

	return (
		<SettingsSwitchRow
			icon="puzzle-outline"
			title="Lock screen extension"
			subtitle="For DashClock widgets"
			isOn={isEnabled}
			onChange={(isOn) => updateSettings({ isLockScreenExtensionEnabled: isOn })}
		/>
	);
}

export function SettingsScreen(): ReactElement {
	const navigation = useAppNavigation();
	const { colorName, mode } = useThemeSettings();

	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Settings" />
			<ScreenScrollView>
				<SettingsGroup title="Appearance">
					<SettingsRow
						icon="palette-outline"
						title="Theme"
						subtitle={joinDetails([colorName, THEME_MODE_LABELS[mode]])}
						onPress={() => navigation.navigate('Theme')}
					/>
				</SettingsGroup>
				<SettingsGroup title="Playback">
					<PlaybackSettingsRows />
				</SettingsGroup>
				<SettingsGroup title="Library">
					<LibrariesSettingsRow />
					<ArtFetchSettingsRow />
					<BlacklistSettingsRow />
					<RescanSettingsRow />
				</SettingsGroup>
				<SettingsGroup title="Connections">
					<LockerSettingsRow />
					<LockScreenExtensionRow />
				</SettingsGroup>
				<SettingsGroup title="Spindle">
					<SettingsRow
						icon="backup-restore"
						title="Backup"
						subtitle="Playlists, ratings and settings"
						onPress={() => navigation.navigate('Backup')}
					/>
					<SettingsRow
						icon="information-outline"
						title="About"
						subtitle={getVersionLabel()}
						onPress={() => navigation.navigate('About')}
					/>
				</SettingsGroup>
			</ScreenScrollView>
		</Screen>
	);
}
