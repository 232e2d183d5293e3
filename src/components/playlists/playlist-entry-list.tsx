import type { ReactElement } from 'react';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { TrackArtwork } from '@/src/components/player/track-artwork';
import { ReorderList } from '@/src/components/reorder/reorder-list';
import { IconButton } from '@/src/components/ui/icon-button';
import { ListRow } from '@/src/components/ui/list-row';
import { formatTrackSubtitle } from '@/src/domain/browse/item-subtitle';
import { useEntryWindow } from '@/src/hooks/playlists/use-playlist-entries';
import { useWindowClass } from '@/src/hooks/use-window-class';

interface PlaylistEntryListProps {
	readonly playlistId: string;
	readonly entryCount: number;
}

export function PlaylistEntryList({
	playlistId,
	entryCount,
}: PlaylistEntryListProps): ReactElement {
	const listWindow = useEntryWindow(playlistId, entryCount);
	const { hasLargeText } = useWindowClass();

	return (
		<ReorderList
			listWindow={listWindow}
			getItemKey={({ id }) => id}
			renderRow={(entry, { action: dragHandle, ...rowProps }) => (
				<ListRow
					{...rowProps}
					testID="playlist-entry-row"
					title={entry.track.title}
					subtitle={formatTrackSubtitle(entry.track)}
					subtitleIcon={entry.track.source === 'cloud' ? 'cloud-outline' : undefined}
					leading={
						!hasLargeText && <TrackArtwork track={entry.track} size={THUMBNAIL_SIZE} />
					}
					action={
						<>
							<IconButton
								icon="minus-circle-outline"
								accessibilityLabel={`Remove ${entry.track.title}`}
								onPress={() => listWindow.removeItem(entry)}
							/>
							{dragHandle}
						</>
					}
				/>
			)}
		/>
	);
}
