import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { useArtFetchSetting } from '@/src/hooks/use-art-fetch-setting';

import { ART_FETCH_DISCLOSURE, ART_FETCH_OPTIONS } from './art-fetch-options';

const TITLE = 'Fetch missing art';

export function ArtFetchSettingsRow(): ReactElement {
	const { mode, selectMode } = useArtFetchSetting();
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const modeLabel = ART_FETCH_OPTIONS.find(({ value }) => value === mode)?.label;

	return (
		<>
			<SettingsRow
				icon="image-search-outline"
				title={TITLE}
				subtitle={modeLabel}
				onPress={() => setIsSheetVisible(true)}
			/>
			<OptionSheet
				isVisible={isSheetVisible}
				title={TITLE}
				options={ART_FETCH_OPTIONS}
				value={mode}
				onSelect={selectMode}
				onDismiss={() => setIsSheetVisible(false)}
			>
				<AppText color="onSurfaceVariant" style={styles.disclosure}>
					{ART_FETCH_DISCLOSURE}
				</AppText>
			</OptionSheet>
		</>
	);
}

const styles = StyleSheet.create({
	disclosure: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
