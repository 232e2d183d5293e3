import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/src/components/ui/skeleton';

import type { DetailLayout } from './detail-layout';

export function DetailSkeleton({ layout }: { readonly layout: DetailLayout }): ReactElement {
	const { isShort, isHorizontal, artworkSize, paddingTop, paddingHorizontal } = layout;

	return (
		<View style={[styles.container, { paddingTop, paddingHorizontal }]}>
			<Skeleton
				style={[
					styles.header,
					isHorizontal && styles.horizontalHeader,
					{ marginHorizontal: layout.headerMargin },
				]}
			>
				<SkeletonBlock width={artworkSize} radius={RADIUS.card} />
				<View style={[styles.text, !isHorizontal && styles.centeredText]}>
					<SkeletonBlock width={160} height={SPACING.xl} />
					<SkeletonBlock width={220} height={SPACING.md} />
					{!isShort && (
						<SkeletonBlock
							width={240}
							height={TOUCH_TARGET_SIZE}
							radius={RADIUS.full}
						/>
					)}
				</View>
			</Skeleton>
			<ListSkeleton />
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	header: {
		flexShrink: 0,
		alignItems: 'center',
		gap: SPACING.xl,
		marginBottom: SPACING.lg,
	},
	horizontalHeader: { flexDirection: 'row', alignItems: 'flex-end' },
	text: { gap: SPACING.md },
	centeredText: { alignItems: 'center' },
});
