import { useMemo } from 'react';

import type { PlaybackService } from '@/src/application/services/playback/playback-service';
import type { NamedCollection } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import type { PlayOptions, PlayResult } from '@/src/domain/playback/player-state';
import { useActionToasts, type ActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

/** Each action reports its outcome in a toast, so a caller has nothing to handle. */
export interface PlayActions {
	readonly playCollection: (target: NamedCollection, options?: PlayOptions) => void;
	readonly playNext: (target: NamedCollection) => void;
	readonly addToQueue: (target: NamedCollection) => void;
}

export function usePlayActions(): PlayActions {
	const { playback } = useServices();
	const toasts = useActionToasts();
	return useMemo(() => createPlayActions(playback, toasts), [playback, toasts]);
}

function createPlayActions(
	playback: PlaybackService,
	{ showToast, showUndoToast, reportFailure }: ActionToasts
): PlayActions {
	function showPlayResult({ trackCount, undo }: PlayResult): void {
		if (trackCount === 0) showToast('No songs to play');
		if (undo) showUndoToast('Queue replaced', undo);
	}

	function reportAddition(addition: Promise<number>, outcome: string): void {
		const showTrackCount = (trackCount: number): void =>
			showToast(
				trackCount > 0 ? `${formatCount(trackCount, 'song')} ${outcome}` : 'No songs to add'
			);
		void reportFailure(addition.then(showTrackCount), "Couldn't add to the queue");
	}

	return {
		playCollection: (target, options) =>
			void reportFailure(
				playback.playCollection(target, options).then(showPlayResult),
				"Couldn't start playback"
			),
		playNext: (target) => reportAddition(playback.playNext(target), 'will play next'),
		addToQueue: (target) => reportAddition(playback.addToQueue(target), 'added to the queue'),
	};
}
