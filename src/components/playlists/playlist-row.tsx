import type { ComponentProps, ReactElement } from 'react';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { NO_BREAK_SPACE } from '@/lib/theme/typography';
import { CollectionArtwork } from '@/src/components/browse/collection-artwork';
import { ListRow } from '@/src/components/ui/list-row';
import { SkeletonBlock } from '@/src/components/ui/skeleton';
import { formatCollectionSubtitle } from '@/src/domain/browse/item-subtitle';
import { toPlaylistCollection, type Playlist } from '@/src/domain/playlists/playlist';
import { useCollectionDetails } from '@/src/hooks/browse/use-collection-details';

interface PlaylistRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
	readonly playlist: Playlist;
	readonly artworkSize?: number;
}

/** Loads its own summary, so that a list aggregates only the playlists that it has mounted. */
export function PlaylistRow({
	playlist,
	artworkSize = THUMBNAIL_SIZE,
	...rowProps
}: PlaylistRowProps): ReactElement {
	const { data: summary } = useCollectionDetails(toPlaylistCollection(playlist).collection);
	const artwork = summary ? (
		<CollectionArtwork summary={summary} size={artworkSize} />
	) : (
		<SkeletonBlock width={artworkSize} />
	);

	return (
		<ListRow
			{...rowProps}
			testID="playlist-row"
			title={playlist.name}
			subtitle={summary ? formatCollectionSubtitle(summary) : NO_BREAK_SPACE}
			leading={artwork}
		/>
	);
}
