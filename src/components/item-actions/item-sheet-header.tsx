import type { ReactElement } from 'react';

import { CollectionArtwork } from '@/src/components/browse/collection-artwork';
import { TrackArtwork } from '@/src/components/player/track-artwork';
import { SheetHeader } from '@/src/components/ui/sheet-header';
import { formatCollectionSubtitle, formatTrackSubtitle } from '@/src/domain/browse/item-subtitle';
import type { NamedCollection } from '@/src/domain/collection';
import type { ItemOverview } from '@/src/hooks/browse/use-item-overview';

const ARTWORK_SIZE = 56;

interface ItemSheetHeaderProps {
	readonly target: NamedCollection;
	/** Undefined when the overview could not be read. */
	readonly overview: ItemOverview | undefined;
}

export function ItemSheetHeader({ target, overview }: ItemSheetHeaderProps): ReactElement {
	if (!overview) return <SheetHeader title={target.name} subtitle="Couldn't load the details" />;
	const { track, details } = overview;

	if (track) {
		return (
			<SheetHeader
				title={track.title}
				subtitle={formatTrackSubtitle(track)}
				leading={<TrackArtwork track={track} size={ARTWORK_SIZE} />}
			/>
		);
	}
	if (!details) return <SheetHeader title={target.name} subtitle="No longer in your library" />;

	return (
		<SheetHeader
			title={target.name}
			subtitle={formatCollectionSubtitle(details)}
			leading={<CollectionArtwork summary={details} size={ARTWORK_SIZE} />}
		/>
	);
}
