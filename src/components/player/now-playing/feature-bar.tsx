import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import type { AbRange } from '@/src/domain/playback/ab-range';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { usePlayerState } from '@/src/hooks/player/use-player-state';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';
import { useWindowClass } from '@/src/hooks/use-window-class';

interface ButtonLabels {
	readonly label: string;
	readonly accessibilityLabel?: string;
}

interface FeatureButtonProps extends ButtonLabels {
	readonly icon: IconName;
	readonly isSelected?: boolean;
	readonly onPress: () => void;
}

function FeatureButton({
	icon,
	label,
	accessibilityLabel = label,
	isSelected,
	onPress,
}: FeatureButtonProps): ReactElement {
	const { colors } = useAppTheme();
	const contentColor = isSelected ? 'onTertiaryContainer' : 'onSurfaceVariant';

	return (
		<Touchable
			accessibilityLabel={accessibilityLabel}
			aria-selected={isSelected}
			onPress={onPress}
			style={[styles.button, isSelected && { backgroundColor: colors.tertiaryContainer }]}
		>
			<Icon name={icon} size={22} color={contentColor} />
			<AppText
				variant="labelMedium"
				color={contentColor}
				numberOfLines={1}
				maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

function getAbButtonLabels(abRange: AbRange | null): ButtonLabels {
	if (abRange === null) return { label: 'A-B', accessibilityLabel: 'A-B repeat: set A' };
	if (abRange.endMs === null) return { label: 'Set B', accessibilityLabel: 'A-B repeat: set B' };
	return { label: 'A-B', accessibilityLabel: 'A-B repeat: clear' };
}

export function FeatureBar(): ReactElement {
	const { colors } = useAppTheme();
	const navigation = useAppNavigation();
	const abRange = usePlayerState((state) => state.abRange);
	const { markAbPoint } = usePlayerControls();
	const { isCompactHeight } = useWindowClass();

	return (
		<View
			style={[
				styles.bar,
				!isCompactHeight && styles.paddedBar,
				{ backgroundColor: colors.surfaceContainer },
			]}
		>
			<FeatureButton
				{...getAbButtonLabels(abRange)}
				icon="repeat-variant"
				isSelected={abRange !== null}
				onPress={markAbPoint}
			/>
			<FeatureButton
				icon="text"
				label="Lyrics"
				onPress={() => navigation.navigate('Lyrics')}
			/>
			<FeatureButton
				icon="tune-vertical"
				label="Equalizer"
				onPress={() => navigation.navigate('Equalizer')}
			/>
			<FeatureButton
				icon="playlist-music"
				label="Queue"
				onPress={() => navigation.navigate('Queue')}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', borderRadius: RADIUS.full },
	paddedBar: { minHeight: TOUCH_TARGET_SIZE + SPACING.md, padding: SPACING.xs },
	button: {
		flex: 1,
		minHeight: TOUCH_TARGET_SIZE,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.full,
	},
});
