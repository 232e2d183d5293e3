import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '@/lib/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';

interface LabeledSliderProps {
	readonly label: string;
	readonly value: number;
	readonly minimumValue?: number;
	readonly maximumValue: number;
	readonly step?: number;
	readonly formatValue?: (value: number) => string;
	readonly onValueChange?: (value: number) => void;
	readonly onSlidingComplete?: (value: number) => void;
	readonly isDisabled?: boolean;
}

export function LabeledSlider({
	label,
	value,
	minimumValue = 0,
	maximumValue,
	step = 1,
	formatValue = String,
	onValueChange,
	onSlidingComplete,
	isDisabled,
}: LabeledSliderProps): ReactElement {
	const { colors } = useAppTheme();
	const [dragValue, setDragValue] = useState<number | null>(null);
	const valueText = formatValue(dragValue ?? value);

	const handleValueChange = (nextValue: number): void => {
		onValueChange?.(nextValue);
		// TalkBack and arrow keys change the value without starting or completing a drag.
		if (dragValue === null) onSlidingComplete?.(nextValue);
		else setDragValue(nextValue);
	};

	const handleSlidingComplete = (nextValue: number): void => {
		setDragValue(null);
		onSlidingComplete?.(nextValue);
	};

	return (
		<View style={isDisabled && styles.disabled}>
			<View style={styles.labels}>
				<AppText variant="titleMedium" style={styles.label}>
					{label}
				</AppText>
				<AppText color="onSurfaceVariant" isTabular>
					{valueText}
				</AppText>
			</View>
			<Slider
				accessibilityLabel={label}
				accessibilityValue={{ text: valueText }}
				disabled={isDisabled}
				value={value}
				minimumValue={minimumValue}
				maximumValue={maximumValue}
				step={step}
				thumbSize={20}
				thumbTintColor={colors.primary}
				minimumTrackTintColor={colors.primary}
				maximumTrackTintColor={colors.outlineVariant}
				onSlidingStart={setDragValue}
				onValueChange={handleValueChange}
				onSlidingComplete={handleSlidingComplete}
				style={styles.slider}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	label: { flex: 1 },
	// The style applies to a wrapper view; in a row, the native slider stretches to its height.
	slider: { flexDirection: 'row', height: TOUCH_TARGET_SIZE, marginTop: -SPACING.sm },
	disabled: { opacity: DISABLED_OPACITY },
});
