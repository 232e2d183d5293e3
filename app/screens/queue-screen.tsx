import type { ReactElement } from 'react';

import { NothingPlayingState } from '@/src/components/player/nothing-playing-state';
import { QueueActions } from '@/src/components/queue/queue-actions';
import { QueueList } from '@/src/components/queue/queue-list';
import { QueueSummary } from '@/src/components/queue/queue-summary';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { usePlayerState } from '@/src/hooks/player/use-player-state';

export function QueueScreen(): ReactElement {
	const hasItems = usePlayerState((state) => state.itemCount > 0);

	return (
		<Screen isWidthLimited>
			<ScreenHeader
				title="Queue"
				navigationIcon="down"
				actions={hasItems && <QueueActions />}
			/>
			{hasItems && <QueueSummary />}
			{hasItems ? <QueueList /> : <NothingPlayingState title="The queue is empty" />}
		</Screen>
	);
}
