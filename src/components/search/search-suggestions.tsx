import type { ReactElement } from 'react';

import { ArtistCarousel } from '@/src/components/home/artist-carousel';
import { GenreGrid } from '@/src/components/home/genre-grid';
import { EmptyLibraryState } from '@/src/components/scan/empty-library-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { TabScrollView } from '@/src/components/ui/tab-scroll-view';
import { useHomeSections } from '@/src/hooks/home/use-home-sections';

/** Shown while the query is blank. */
export function SearchSuggestions(): ReactElement {
	const { data: sections, error, refetch } = useHomeSections();

	if (error)
		return <ErrorState title="Couldn't load suggestions" error={error} onRetry={refetch} />;
	if (!sections) return <ListSkeleton />;
	if (sections.trackCount === 0) return <EmptyLibraryState />;

	return (
		<TabScrollView>
			<ArtistCarousel artists={sections.topArtists} />
			<GenreGrid title="Browse by genre" genres={sections.topGenres} />
		</TabScrollView>
	);
}
