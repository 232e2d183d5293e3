import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '@/lib/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface SegmentedButtonsProps<Value> {
	readonly options: readonly { readonly value: Value; readonly label: string }[];
	readonly value: Value;
	readonly onChange: (value: Value) => void;
	readonly isDisabled?: boolean;
}

export function SegmentedButtons<Value>({
	options,
	value,
	onChange,
	isDisabled,
}: SegmentedButtonsProps<Value>): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View
			accessibilityRole="radiogroup"
			style={[styles.group, { borderColor: colors.outline }, isDisabled && styles.disabled]}
		>
			{options.map((option, index) => {
				const isSelected = option.value === value;
				const contentColor = isSelected ? 'onSecondaryContainer' : 'onSurface';
				return (
					<Touchable
						key={option.label}
						accessibilityRole="radio"
						accessibilityLabel={option.label}
						aria-checked={isSelected}
						disabled={isDisabled}
						onPress={() => onChange(option.value)}
						style={[
							styles.segment,
							index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
							isSelected && { backgroundColor: colors.secondaryContainer },
						]}
					>
						{isSelected && <Icon name="check" size={18} color={contentColor} />}
						<AppText
							variant="labelLarge"
							color={contentColor}
							isCentered
							maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
							style={styles.label}
						>
							{option.label}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.full, overflow: 'hidden' },
	segment: {
		flex: 1,
		minHeight: TOUCH_TARGET_SIZE,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xs,
		paddingHorizontal: SPACING.xs,
	},
	label: { flexShrink: 1 },
	disabled: { opacity: DISABLED_OPACITY },
});
