import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { CardPlaceholder, Skeleton, SkeletonBlock } from '@/src/components/ui/skeleton';

import { ALBUM_CARD_WIDTH } from './carousel';

const HERO_HEIGHT = 296;
const CARD_COUNT = 8;

export function HomeSkeleton(): ReactElement {
	return (
		<Skeleton style={styles.skeleton}>
			<SkeletonBlock height={HERO_HEIGHT} radius={RADIUS.sheet} />
			<SkeletonBlock height={ROW_HEIGHT} radius={RADIUS.group} />
			<SkeletonBlock width={140} height={20} style={styles.heading} />
			<View style={styles.cards}>
				{Array.from({ length: CARD_COUNT }, (_, index) => (
					<CardPlaceholder key={index} style={styles.card} />
				))}
			</View>
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
	heading: { marginTop: SPACING.md },
	cards: { flexDirection: 'row', gap: SPACING.md },
	card: { width: ALBUM_CARD_WIDTH },
});
