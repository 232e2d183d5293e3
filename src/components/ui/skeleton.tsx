import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
	StyleSheet,
	View,
	type DimensionValue,
	type StyleProp,
	type ViewStyle,
} from 'react-native';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated';

import { COMPACT_ROW_HEIGHT, ROW_HEIGHT, THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { NO_BREAK_SPACE, type TextVariant } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.45;
const TITLE_WIDTHS = ['62%', '48%', '74%'] as const;

interface SkeletonProps {
	readonly children: ReactNode;
	readonly style?: StyleProp<ViewStyle>;
}

export function Skeleton({ children, style }: SkeletonProps): ReactElement {
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(
			withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)
		);
	}, [opacity]);

	return (
		<Animated.View
			accessible
			accessibilityLabel="Loading"
			aria-busy
			style={[styles.skeleton, style, pulseStyle]}
		>
			{children}
		</Animated.View>
	);
}

interface SkeletonBlockProps {
	readonly width?: DimensionValue;
	/** The block is square without it. */
	readonly height?: DimensionValue;
	readonly radius?: number;
	readonly style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
	width = '100%',
	height,
	radius = RADIUS.thumbnail,
	style,
}: SkeletonBlockProps): ReactElement {
	const backgroundColor = useAppTheme().colors.surfaceContainerHighest;
	const sizeStyle = height === undefined ? { width, aspectRatio: 1 } : { width, height };

	return <View style={[sizeStyle, { backgroundColor, borderRadius: radius }, style]} />;
}

interface LinePlaceholderProps {
	readonly variant: TextVariant;
	readonly width: DimensionValue | undefined;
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

interface RowPlaceholderProps {
	/** Varies the width of the title. */
	readonly index?: number;
	readonly isCompact?: boolean;
}

export function RowPlaceholder({ index = 0, isCompact }: RowPlaceholderProps): ReactElement {
	const titleWidth = TITLE_WIDTHS[index % TITLE_WIDTHS.length];

	return (
		<View aria-hidden style={[styles.row, isCompact && styles.compactRow]}>
			<SkeletonBlock width={isCompact ? SPACING.xl : THUMBNAIL_SIZE} />
			<View style={styles.rowText}>
				<LinePlaceholder variant="titleMedium" width={titleWidth} />
				{!isCompact && <LinePlaceholder variant="bodyMedium" width="36%" />}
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

export function ListSkeleton({ rowCount = 10 }: { readonly rowCount?: number }): ReactElement {
	return (
		<Skeleton>
			{Array.from({ length: rowCount }, (_, index) => (
				<RowPlaceholder key={index} index={index} />
			))}
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	skeleton: { flexShrink: 1, overflow: 'hidden' },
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
