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

import { ROW_HEIGHT, THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';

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

function TextSkeleton({ index }: { readonly index: number }): ReactElement {
	return (
		<>
			<SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
			<SkeletonBlock width="36%" height={12} />
		</>
	);
}

interface ListSkeletonProps {
	readonly rowCount?: number;
	readonly shape?: 'square' | 'circle';
}

export function ListSkeleton({ rowCount = 10, shape = 'square' }: ListSkeletonProps): ReactElement {
	const radius = shape === 'circle' ? RADIUS.full : RADIUS.thumbnail;

	return (
		<Skeleton>
			{Array.from({ length: rowCount }, (_, index) => (
				<View key={index} style={styles.row}>
					<SkeletonBlock width={THUMBNAIL_SIZE} radius={radius} />
					<View style={styles.rowText}>
						<TextSkeleton index={index} />
					</View>
				</View>
			))}
		</Skeleton>
	);
}

interface GridSkeletonProps {
	readonly columnCount?: number;
	readonly rowCount?: number;
}

export function GridSkeleton({ columnCount = 2, rowCount = 3 }: GridSkeletonProps): ReactElement {
	return (
		<Skeleton>
			{Array.from({ length: rowCount }, (_, rowIndex) => (
				<View key={rowIndex} style={styles.gridRow}>
					{Array.from({ length: columnCount }, (_, columnIndex) => (
						<View key={columnIndex} style={styles.gridCell}>
							<SkeletonBlock radius={RADIUS.card} />
							<TextSkeleton index={rowIndex + columnIndex} />
						</View>
					))}
				</View>
			))}
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	skeleton: { flexShrink: 1, overflow: 'hidden' },
	row: {
		height: ROW_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.lg,
	},
	rowText: { flex: 1, gap: SPACING.sm },
	gridRow: {
		flexDirection: 'row',
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.lg,
	},
	gridCell: { flex: 1, gap: SPACING.sm },
});
