import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { LabeledSlider } from '@/src/components/ui/labeled-slider';
import { Sheet } from '@/src/components/ui/sheet';
import { MAX_CROSSFADE_SEC } from '@/src/domain/settings';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';

import { formatCrossfade } from './player-labels';

interface CrossfadeSheetProps {
	readonly isVisible: boolean;
	readonly onDismiss: () => void;
}

export function CrossfadeSheet(sheetProps: CrossfadeSheetProps): ReactElement {
	const crossfadeSec = useSetting('crossfadeSec');
	const updateSettings = useUpdateSettings();

	return (
		<Sheet {...sheetProps} title="Crossfade">
			<View style={styles.content}>
				<AppText color="onSurfaceVariant">
					The next song fades in as the current one ends. Very short songs play without a
					fade.
				</AppText>
				<LabeledSlider
					label="Fade length"
					value={crossfadeSec}
					maximumValue={MAX_CROSSFADE_SEC}
					formatValue={formatCrossfade}
					onSlidingComplete={(value) => updateSettings({ crossfadeSec: value })}
				/>
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg },
});
