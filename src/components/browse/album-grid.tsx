import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { PagedList, type PagedListProps } from '@/src/components/paged-list/paged-list';
import { CardPlaceholder, Skeleton } from '@/src/components/ui/skeleton';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { useLayoutWidth } from '@/src/hooks/browse/use-layout-width';

import { AlbumCard } from './album-card';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 160;
const SKELETON_ROW_COUNT = 3;
const CELL_PADDING = SPACING.md / 2;
const CONTENT_PADDING = SPACING.lg - CELL_PADDING;

type AlbumGridProps = Pick<
	PagedListProps<CollectionSummary>,
	'list' | 'emptyState' | 'sectionSource' | 'header' | 'topInset'
>;

function renderAlbum(album: CollectionSummary): ReactElement {
	return (
		<View style={styles.cell}>
			<AlbumCard album={album} />
		</View>
	);
}

function GridSkeleton({ columnCount }: { readonly columnCount: number }): ReactElement {
	return (
		<Skeleton style={[styles.content, styles.skeleton]}>
			{Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
				<CardPlaceholder
					key={index}
					style={[styles.cell, { width: `${100 / columnCount}%` }]}
				/>
			))}
		</Skeleton>
	);
}

export function AlbumGrid({ header, ...listProps }: AlbumGridProps): ReactElement {
	const [width, handleLayout] = useLayoutWidth(MIN_COLUMN_COUNT * MIN_COLUMN_WIDTH);
	const columnCount = Math.max(Math.floor(width / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT);

	return (
		<View onLayout={handleLayout} style={styles.container}>
			<PagedList
				{...listProps}
				header={<View style={styles.header}>{header}</View>}
				columnCount={columnCount}
				renderItem={renderAlbum}
				placeholder={<CardPlaceholder style={styles.cell} />}
				loadingState={<GridSkeleton columnCount={columnCount} />}
				contentStyle={styles.content}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	content: { paddingHorizontal: CONTENT_PADDING },
	header: { marginHorizontal: -CONTENT_PADDING },
	skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
	cell: { padding: CELL_PADDING },
});
