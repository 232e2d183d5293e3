import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { Chip } from '@/src/components/ui/chip';
import { ChipRow } from '@/src/components/ui/chip-row';
import { LabeledSlider } from '@/src/components/ui/labeled-slider';
import { Sheet } from '@/src/components/ui/sheet';
import { MAX_PLAYBACK_SPEED, MIN_PLAYBACK_SPEED } from '@/src/domain/settings';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';

import { formatSpeed } from './player-labels';

const SPEED_STEP = 0.05;
const SPEED_PRESETS = [0.75, 1, 1.25, 1.5, 2];

interface SpeedSheetProps {
	readonly isVisible: boolean;
	readonly onDismiss: () => void;
}

export function SpeedSheet(sheetProps: SpeedSheetProps): ReactElement {
	const playbackSpeed = useSetting('playbackSpeed');
	const updateSettings = useUpdateSettings();

	// The native slider accumulates steps in floating point and reports values such as 1.0000001.
	const handleChange = (speed: number): void =>
		updateSettings({ playbackSpeed: Number(speed.toFixed(2)) });

	return (
		<Sheet {...sheetProps} title="Playback speed">
			<View style={styles.slider}>
				<LabeledSlider
					label="Speed"
					value={playbackSpeed}
					minimumValue={MIN_PLAYBACK_SPEED}
					maximumValue={MAX_PLAYBACK_SPEED}
					step={SPEED_STEP}
					formatValue={formatSpeed}
					onSlidingComplete={handleChange}
				/>
			</View>
			<ChipRow>
				{SPEED_PRESETS.map((speed) => (
					<Chip
						key={speed}
						label={formatSpeed(speed)}
						isSelected={speed === playbackSpeed}
						onPress={() => handleChange(speed)}
					/>
				))}
			</ChipRow>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	slider: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
