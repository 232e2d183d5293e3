import { useMemo } from 'react';

import type { PlaybackService } from '@/src/application/services/playback/playback-service';
import type { NamedCollection } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import { logError } from '@/src/domain/log-error';
import type { PlayOptions, PlayResult } from '@/src/domain/playback/player-state';
import { useServices } from '@/src/hooks/use-services';
import { useToast, type ToastControls } from '@/src/hooks/use-toast';

/** Each action reports its outcome in a toast, so a caller has nothing to handle. */
export interface PlayActions {
	readonly playCollection: (target: NamedCollection, options?: PlayOptions) => void;
	readonly playNext: (target: NamedCollection) => void;
	readonly addToQueue: (target: NamedCollection) => void;
}

export function usePlayActions(): PlayActions {
	const { playback } = useServices();
	const { showToast } = useToast();
	return useMemo(() => createPlayActions(playback, showToast), [playback, showToast]);
}

function createPlayActions(
	playback: PlaybackService,
	showToast: ToastControls['showToast']
): PlayActions {
	function reportFailure(action: Promise<void>, message: string): void {
		action.catch((error) => {
			logError('A queue command failed', error);
			showToast(message);
		});
	}

	function showPlayResult({ trackCount, undo }: PlayResult): void {
		if (trackCount === 0) showToast('No songs to play');
		if (!undo) return;
		showToast('Queue replaced', {
			onUndo: () => reportFailure(undo(), "Couldn't restore the queue"),
		});
	}

	function reportAddition(addition: Promise<number>, outcome: string): void {
		const showTrackCount = (trackCount: number): void =>
			showToast(
				trackCount > 0 ? `${formatCount(trackCount, 'song')} ${outcome}` : 'No songs to add'
			);
		reportFailure(addition.then(showTrackCount), "Couldn't add to the queue");
	}

	return {
		playCollection: (target, options) =>
			reportFailure(
				playback.playCollection(target, options).then(showPlayResult),
				"Couldn't start playback"
			),
		playNext: (target) => reportAddition(playback.playNext(target), 'will play next'),
		addToQueue: (target) => reportAddition(playback.addToQueue(target), 'added to the queue'),
	};
}
