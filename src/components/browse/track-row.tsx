import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/ui/list-row';
import { toTrackCollection } from '@/src/domain/browse/collection-identity';
import { formatTrackSubtitle } from '@/src/domain/browse/item-subtitle';
import { formatDuration } from '@/src/domain/format';
import type { TrackSummary } from '@/src/domain/track';
import { useSelectableItem } from '@/src/hooks/browse/use-selectable-item';
import { useIsCurrentTrack } from '@/src/hooks/playback/use-is-current-track';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { OverflowButton } from './overflow-button';
import { TrackNumber, TrackThumbnail } from './track-leading';

interface TrackRowProps {
	readonly track: TrackSummary;
	/** Plays the track. It is also the Play action of the row's sheet. */
	readonly onPress: () => void;
	readonly onRemove?: () => void;
	/** Defaults to the artist and album. */
	readonly subtitle?: string | null;
	/** Shows a compact row with the track number in place of the artwork. */
	readonly isNumbered?: boolean;
}

export function TrackRow({
	track,
	onPress,
	onRemove,
	subtitle = formatTrackSubtitle(track),
	isNumbered,
}: TrackRowProps): ReactElement {
	const { hasLargeText, hasNarrowPanes } = useWindowClass();
	const isCurrent = useIsCurrentTrack(track.id);
	const selectableItem = useSelectableItem({
		kind: 'tracks',
		key: track.id,
		target: toTrackCollection(track),
		onPress,
		onPlay: onPress,
		onRemove,
	});
	const Leading = isNumbered ? TrackNumber : TrackThumbnail;
	const isSelectionMode = selectableItem.isSelected !== undefined;
	const isCloud = track.source === 'cloud';
	const duration = formatDuration(track.durationMs);
	const labelParts = [
		track.title,
		subtitle,
		duration,
		isCloud && 'cloud song',
		isCurrent && 'current song',
	];

	return (
		<ListRow
			{...selectableItem}
			testID="track-row"
			accessibilityLabel={labelParts.filter(Boolean).join(', ')}
			title={track.title}
			subtitle={subtitle}
			subtitleIcon={isCloud ? 'cloud-outline' : undefined}
			leading={<Leading track={track} isCurrent={isCurrent} />}
			trailing={!hasLargeText && !hasNarrowPanes && duration}
			action={
				!isSelectionMode && (
					<OverflowButton itemName={track.title} onPress={selectableItem.onLongPress} />
				)
			}
			isActive={isCurrent}
			isCompact={isNumbered}
		/>
	);
}
