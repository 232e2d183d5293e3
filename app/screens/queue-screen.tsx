import type { ReactElement } from 'react';

import { MINI_PLAYER_HEIGHT, MINI_PLAYER_MARGIN } from '@/lib/theme/layout';
import { NothingPlayingState } from '@/src/components/player/nothing-playing-state';
import { QueueActions } from '@/src/components/queue/queue-actions';
import { QueueList } from '@/src/components/queue/queue-list';
import { QueueSummary } from '@/src/components/queue/queue-summary';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { WINDOW_SIZE } from '@/src/domain/list-window';
import { usePlayerState } from '@/src/hooks/player/use-player-state';
import { useToastOffset } from '@/src/hooks/use-toast';

export function QueueScreen(): ReactElement {
	const hasItems = usePlayerState((state) => state.itemCount > 0);
	const hasSlider = usePlayerState((state) => state.itemCount > WINDOW_SIZE);
	// Toasts leave room for a mini player, which this screen does not have.
	useToastOffset(hasSlider ? 0 : -(MINI_PLAYER_HEIGHT + MINI_PLAYER_MARGIN));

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
