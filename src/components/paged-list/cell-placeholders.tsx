import type { ReactElement } from 'react';
import {
	StyleSheet,
	View,
	type DimensionValue,
	type StyleProp,
	type ViewStyle,
} from 'react-native';

import { COMPACT_ROW_HEIGHT, ROW_HEIGHT, THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import type { TextVariant } from '@/lib/theme/typography';
import { AppText } from '@/src/components/ui/app-text';
import { SkeletonBlock } from '@/src/components/ui/skeleton';

const NO_BREAK_SPACE = '\u00a0';

interface LinePlaceholderProps {
	readonly variant: TextVariant;
	readonly width: DimensionValue;
}

/** The blank text gives the line the height of real text at any font scale. */
function LinePlaceholder({ variant, width }: LinePlaceholderProps): ReactElement {
	return (
		<View style={styles.line}>
			<AppText variant={variant}>{NO_BREAK_SPACE}</AppText>
			<SkeletonBlock width={width} height="60%" style={styles.lineBlock} />
		</View>
	);
}

export function RowPlaceholder({ isCompact }: { readonly isCompact?: boolean }): ReactElement {
	return (
		<View aria-hidden style={[styles.row, isCompact && styles.compactRow]}>
			<SkeletonBlock width={isCompact ? SPACING.xl : THUMBNAIL_SIZE} />
			<View style={styles.rowText}>
				<LinePlaceholder variant="titleMedium" width="62%" />
				{!isCompact && <LinePlaceholder variant="bodyMedium" width="40%" />}
			</View>
		</View>
	);
}

export function CardPlaceholder({ style }: { readonly style: StyleProp<ViewStyle> }): ReactElement {
	return (
		<View aria-hidden style={style}>
			<SkeletonBlock radius={RADIUS.card} style={styles.cardArtwork} />
			<LinePlaceholder variant="titleMedium" width="70%" />
			<LinePlaceholder variant="bodyMedium" width="45%" />
		</View>
	);
}

const styles = StyleSheet.create({
	line: { justifyContent: 'center' },
	lineBlock: { position: 'absolute' },
	row: {
		minHeight: ROW_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: SPACING.lg,
	},
	compactRow: { minHeight: COMPACT_ROW_HEIGHT },
	rowText: { flex: 1, marginLeft: SPACING.lg, paddingVertical: SPACING.xs },
	cardArtwork: { marginBottom: SPACING.sm },
});
