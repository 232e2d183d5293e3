import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ROW_HEIGHT } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { Skeleton, SkeletonBlock } from '@/src/components/ui/skeleton';

const HERO_HEIGHT = 296;

export function HomeSkeleton(): ReactElement {
	return (
		<Skeleton style={styles.skeleton}>
			<SkeletonBlock height={HERO_HEIGHT} radius={RADIUS.sheet} />
			<SkeletonBlock height={ROW_HEIGHT} radius={RADIUS.group} />
			<SkeletonBlock width={140} height={20} style={styles.heading} />
			<SkeletonBlock height={148} radius={RADIUS.card} />
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
	heading: { marginTop: SPACING.md },
});
