import type { ReactElement } from 'react';

import { AlbumCard } from '@/src/components/browse/album-card';
import { EmptyLibraryState } from '@/src/components/scan/empty-library-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { TabScrollView } from '@/src/components/ui/tab-scroll-view';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { useHomeSections } from '@/src/hooks/home/use-home-sections';

import { ArtistCarousel } from './artist-carousel';
import { ALBUM_CARD_WIDTH, Carousel } from './carousel';
import { GenreGrid } from './genre-grid';
import { MostPlayedSection, RecentlyPlayedSection } from './history-sections';
import { HomeHero } from './home-hero';
import { HomeSkeleton } from './home-skeleton';
import { ShuffleAllCard } from './shuffle-all-card';

const GENRE_TILE_COUNT = 4;

function renderAlbumCard(album: CollectionSummary): ReactElement {
	return <AlbumCard key={album.key} album={album} width={ALBUM_CARD_WIDTH} />;
}

export function HomeFeed(): ReactElement {
	const { data: sections, error, refetch } = useHomeSections();

	if (error) return <ErrorState title="Couldn't load Home" error={error} onRetry={refetch} />;
	if (!sections) return <HomeSkeleton />;
	if (sections.trackCount === 0) return <EmptyLibraryState />;

	const { suggestedAlbums, recentlyAddedAlbums } = sections;
	const featuredAlbum =
		suggestedAlbums.find(({ artPaths }) => artPaths.length > 0) ?? suggestedAlbums[0];
	const hasUnlistedAlbums = sections.albumCount > recentlyAddedAlbums.length;

	return (
		<TabScrollView>
			<HomeHero featuredAlbum={featuredAlbum} />
			<ShuffleAllCard sections={sections} />
			<RecentlyPlayedSection tracks={sections.recentlyPlayedTracks} />
			<Carousel title="Recently added">{recentlyAddedAlbums.map(renderAlbumCard)}</Carousel>
			<MostPlayedSection tracks={sections.mostPlayedTracks} />
			<ArtistCarousel artists={sections.topArtists} />
			{hasUnlistedAlbums && (
				<Carousel title="Picked for today">
					{suggestedAlbums
						.filter((album) => album !== featuredAlbum)
						.map(renderAlbumCard)}
				</Carousel>
			)}
			<GenreGrid title="Your genres" genres={sections.topGenres.slice(0, GENRE_TILE_COUNT)} />
		</TabScrollView>
	);
}
