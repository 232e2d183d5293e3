import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { ArtworkThemeProvider } from '@/src/components/shell/artwork-theme-provider';
import { AppText } from '@/src/components/ui/app-text';
import { Artwork } from '@/src/components/ui/artwork';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Touchable } from '@/src/components/ui/touchable';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { formatCount } from '@/src/domain/format';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';
import { useWindowClass } from '@/src/hooks/use-window-class';

const NARROW_COLUMN_COUNT = 2;
const WIDE_COLUMN_COUNT = 4;
const COVER_SIZE = 64;

function GenreTile({ genre }: { readonly genre: CollectionSummary }): ReactElement {
	const { colors } = useAppTheme();
	const openCollection = useOpenCollection();
	const { openItemActions } = useItemActions();

	return (
		<Touchable
			onPress={() => openCollection(genre.collection)}
			onLongPress={() => openItemActions(genre)}
			style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
		>
			<Artwork
				artPath={genre.artPaths[0] ?? null}
				name={genre.name}
				size={COVER_SIZE}
				style={styles.cover}
			/>
			<AppText variant="titleMedium" color="onPrimaryContainer" numberOfLines={1}>
				{genre.name}
			</AppText>
			<AppText variant="bodySmall" color="onPrimaryContainer" style={styles.count}>
				{formatCount(genre.trackCount, 'song')}
			</AppText>
		</Touchable>
	);
}

interface GenreGridProps {
	readonly title: string;
	readonly genres: readonly CollectionSummary[];
}

export function GenreGrid({ title, genres }: GenreGridProps): ReactElement | null {
	const { isTwoPane, hasLargeText } = useWindowClass();
	const regularColumnCount = isTwoPane ? WIDE_COLUMN_COUNT : NARROW_COLUMN_COUNT;
	const columnCount = hasLargeText ? regularColumnCount / 2 : regularColumnCount;
	if (genres.length === 0) return null;

	return (
		<>
			<SectionHeading title={title} />
			<View style={styles.grid}>
				{genres.map((genre) => (
					<View key={genre.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
						<ArtworkThemeProvider artPath={genre.artPaths[0]}>
							<GenreTile genre={genre} />
						</ArtworkThemeProvider>
					</View>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.md },
	cell: { padding: SPACING.xs },
	tile: {
		flexGrow: 1,
		minHeight: 96,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.card,
	},
	count: { marginRight: COVER_SIZE - SPACING.lg },
	cover: {
		position: 'absolute',
		right: -SPACING.xs,
		bottom: -SPACING.sm,
		boxShadow: SHADOW.floating,
		transform: [{ rotate: '14deg' }],
	},
});
