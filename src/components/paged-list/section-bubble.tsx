import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATION_MS } from '@/lib/theme/motion';
import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { triggerTickHaptic } from '@/src/components/ui/haptics';
import { useSectionLabel, type SectionSource } from '@/src/hooks/browse/use-section-label';

const BUBBLE_SIZE = 56;

interface SectionBubbleProps {
	readonly source: SectionSource;
	readonly index: number;
}

export function SectionBubble({ source, index }: SectionBubbleProps): ReactElement | null {
	const { colors } = useAppTheme();
	const label = useSectionLabel(source, index);

	useEffect(() => {
		if (label !== null) triggerTickHaptic();
	}, [label]);

	if (label === null) return null;

	return (
		<Animated.View
			testID="section-bubble"
			entering={FadeIn.duration(DURATION_MS.short)}
			style={[styles.bubble, { backgroundColor: colors.primary }]}
		>
			<AppText
				variant="emphasisMedium"
				color="onPrimary"
				numberOfLines={1}
				maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
			>
				{label}
			</AppText>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	bubble: {
		minWidth: BUBBLE_SIZE,
		height: BUBBLE_SIZE,
		alignItems: 'center',
		justifyContent: 'center',
		marginRight: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.sheet,
		borderBottomRightRadius: RADIUS.thumbnail,
		boxShadow: SHADOW.floating,
		pointerEvents: 'none',
	},
});
