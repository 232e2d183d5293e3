import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AlbumCard } from '@/src/components/browse/album-card';
import { PagedFlashList } from '@/src/components/paged-list/paged-flash-list';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { CardPlaceholder } from '@/src/components/ui/skeleton';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { formatCount, joinDetails } from '@/src/domain/format';
import { useCollectionAlbumList } from '@/src/hooks/browse/use-catalog-lists';

const CELL_WIDTH = 148;

function renderAlbum(album: CollectionSummary): ReactElement {
	const subtitle = joinDetails([album.year, formatCount(album.trackCount, 'song')]);

	return (
		<View style={styles.cell}>
			<AlbumCard album={album} subtitle={subtitle} />
		</View>
	);
}

export function ArtistAlbums({ artist }: { readonly artist: CollectionSummary }): ReactElement {
	const albums = useCollectionAlbumList(artist);
	const placeholder = <CardPlaceholder style={styles.cell} />;

	if (albums.error) {
		return (
			<SectionHeading
				title="Couldn't load albums"
				action={{ label: 'Retry', onPress: albums.reloadItems }}
			/>
		);
	}

	return (
		<>
			<SectionHeading title="Albums" />
			{albums.itemCount === undefined ? (
				<View style={styles.content}>{placeholder}</View>
			) : (
				<PagedFlashList
					horizontal
					list={albums}
					renderItem={renderAlbum}
					placeholder={placeholder}
					showsHorizontalScrollIndicator={false}
					contentContainerStyle={styles.content}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
	cell: { width: CELL_WIDTH, paddingRight: SPACING.md },
});
