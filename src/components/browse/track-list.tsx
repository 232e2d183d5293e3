import { memo, useCallback, type ReactElement } from 'react';

import { PagedList, type PagedListProps } from '@/src/components/paged-list/paged-list';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { RowPlaceholder } from '@/src/components/ui/skeleton';
import { formatAlbumTrackSubtitle } from '@/src/domain/browse/item-subtitle';
import type { CollectionDetails } from '@/src/domain/catalog/collection-summary';
import type { NamedCollection } from '@/src/domain/collection';
import type { SortOrder } from '@/src/domain/settings';
import type { TrackSummary } from '@/src/domain/track';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { useRemoveEntryAtIndex } from '@/src/hooks/playlists/use-playlist-entries';

import { TrackRow } from './track-row';

interface TrackCellProps {
	readonly track: TrackSummary;
	readonly index: number;
	readonly album?: CollectionDetails;
	readonly onPlay: (startIndex: number, startTrackId: string) => void;
	readonly onRemove?: (index: number, trackId: string) => void;
}

const TrackCell = memo(function TrackCell({
	track,
	index,
	album,
	onPlay,
	onRemove,
}: TrackCellProps): ReactElement {
	const handlePress = (): void => onPlay(index, track.id);
	const handleRemove = onRemove && ((): void => onRemove(index, track.id));
	if (!album) return <TrackRow track={track} onPress={handlePress} onRemove={handleRemove} />;
	const disc = album.discs.find(({ startIndex }) => startIndex === index);

	return (
		<>
			{disc && <SectionHeading variant="label" title={`Disc ${disc.discNumber}`} />}
			<TrackRow
				isNumbered
				track={track}
				subtitle={formatAlbumTrackSubtitle(track, album.artist)}
				onPress={handlePress}
			/>
		</>
	);
});

interface TrackListProps extends Omit<PagedListProps<TrackSummary>, 'renderItem' | 'placeholder'> {
	/** The collection and `sortOrder` that `list` was read with. */
	readonly source: NamedCollection;
	readonly sortOrder?: SortOrder;
	/** Shows track numbers and disc headings in place of artwork. */
	readonly album?: CollectionDetails;
}

/** Pressing a row plays the whole collection from that row. */
export function TrackList({
	source,
	sortOrder,
	album,
	...listProps
}: TrackListProps): ReactElement {
	const { collection, name } = source;
	const { playCollection } = usePlayActions();
	const removeEntry = useRemoveEntryAtIndex(collection);

	const handlePlay = useCallback(
		(startIndex: number, startTrackId: string) =>
			playCollection({ collection, name }, { startIndex, startTrackId, sortOrder }),
		[playCollection, collection, name, sortOrder]
	);

	return (
		<PagedList
			{...listProps}
			placeholder={<RowPlaceholder isCompact={album !== undefined} />}
			renderItem={(track, index) => (
				<TrackCell
					track={track}
					index={index}
					album={album}
					onPlay={handlePlay}
					onRemove={removeEntry}
				/>
			)}
		/>
	);
}
