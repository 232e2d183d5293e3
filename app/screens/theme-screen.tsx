import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { SwatchGrid } from '@/src/components/theme/swatch-grid';
import { THEME_MODE_OPTIONS } from '@/src/components/theme/theme-modes';
import { ThemePreview } from '@/src/components/theme/theme-preview';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';
import { SegmentedButtons } from '@/src/components/ui/segmented-buttons';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsSwitchRow } from '@/src/components/ui/settings-switch-row';
import { useThemeSettings } from '@/src/hooks/theme/use-theme-settings';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';
import { useWindowClass } from '@/src/hooks/use-window-class';

export function ThemeScreen(): ReactElement {
	const { colorIndex, colorName, mode, setColorIndex, setMode } = useThemeSettings();
	const isArtColorEnabled = useSetting('isArtColorEnabled');
	const updateSettings = useUpdateSettings();
	const { isTwoPane } = useWindowClass();

	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Theme" />
			<ScreenScrollView>
				<View style={[styles.picker, isTwoPane && styles.pickerRow]}>
					<View style={isTwoPane && styles.column}>
						<ThemePreview colorName={colorName} />
					</View>
					<View style={[styles.controls, isTwoPane && styles.column]}>
						<SegmentedButtons
							options={THEME_MODE_OPTIONS}
							value={mode}
							onChange={setMode}
						/>
						<SwatchGrid selectedIndex={colorIndex} onSelect={setColorIndex} />
					</View>
				</View>
				<SettingsGroup>
					<SettingsSwitchRow
						title="Colour from album art"
						subtitle="On Now playing and album pages"
						isOn={isArtColorEnabled}
						onChange={(isOn) => updateSettings({ isArtColorEnabled: isOn })}
					/>
				</SettingsGroup>
			</ScreenScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	picker: {
		gap: SPACING.lg,
		paddingHorizontal: SPACING.md,
		paddingTop: SPACING.sm,
		paddingBottom: SPACING.lg,
	},
	pickerRow: { flexDirection: 'row' },
	column: { flex: 1 },
	controls: { gap: SPACING.lg },
});
