import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';
import { TYPOGRAPHY, type TextVariant } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';

/** Scaled further, a single word of a heading would be wider than a phone. */
const HEADING_MAX_FONT_SCALE = 1.7;
const HEADING_MIN_FONT_SIZE = 20;

interface AppTextProps extends TextProps {
	readonly variant?: TextVariant;
	readonly color?: ColorRole;
	/** Gives digits equal widths, so that a changing time does not shift. */
	readonly isTabular?: boolean;
	readonly isCentered?: boolean;
}

export function AppText({
	variant = 'bodyMedium',
	color = 'onSurface',
	isTabular,
	isCentered,
	style,
	...textProps
}: AppTextProps): ReactElement {
	const { colors } = useAppTheme();
	const isHeading = TYPOGRAPHY[variant].fontSize >= HEADING_MIN_FONT_SIZE;

	return (
		<Text
			maxFontSizeMultiplier={isHeading ? HEADING_MAX_FONT_SCALE : undefined}
			{...textProps}
			style={[
				TYPOGRAPHY[variant],
				{ color: colors[color] },
				isTabular && styles.tabular,
				isCentered ? styles.centered : styles.start,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	tabular: { fontVariant: ['tabular-nums'] },
	centered: { textAlign: 'center' },
	// Keeps a right-to-left title aligned with the other lines of its row.
	start: { textAlign: 'left' },
});
