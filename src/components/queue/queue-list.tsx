import type { ReactElement } from 'react';

import { ReorderList } from '@/src/components/reorder/reorder-list';
import { toTrackCollection } from '@/src/domain/browse/collection-identity';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { usePlayerState } from '@/src/hooks/player/use-player-state';
import { useQueueActions, useQueueWindow } from '@/src/hooks/queue/use-queue';

import { QueueListRow } from './queue-list-row';

export function QueueList(): ReactElement {
	const listWindow = useQueueWindow();
	const { playRow } = useQueueActions();
	const { openItemActions } = useItemActions();
	const currentItemId = usePlayerState((state) => state.currentItemId);
	const hasUpcomingItems = usePlayerState((state) => state.currentIndex < state.itemCount - 1);

	return (
		<ReorderList
			listWindow={listWindow}
			getItemKey={(row) => String(row.itemId)}
			getHeadingAfter={(row) =>
				row.itemId === currentItemId && hasUpcomingItems ? 'Up next' : null
			}
			onItemPress={playRow}
			onItemLongPress={(row) => openItemActions(toTrackCollection(row.track))}
			renderRow={(row, controls) => (
				<QueueListRow {...controls} row={row} isCurrent={row.itemId === currentItemId} />
			)}
		/>
	);
}
