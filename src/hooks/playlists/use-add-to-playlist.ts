import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { CollectionRef } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import type { Playlist, PlaylistAddition } from '@/src/domain/playlists/playlist';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

const FAILURE_MESSAGE = "Couldn't add to the playlist";

interface AddToPlaylist {
	/** Set when the chosen playlist already holds some of the tracks and the user must decide. */
	readonly pendingAddition: PlaylistAddition | null;
	readonly choosePlaylist: (playlist: Playlist) => void;
	readonly addTracks: (playlist: Playlist, trackIds: readonly string[]) => Promise<void>;
}

export function useAddToPlaylist(collection: CollectionRef, onAdd: () => void): AddToPlaylist {
	const { playlists } = useServices();
	const { showToast, showUndoToast, reportFailure } = useActionToasts();
	const [pendingAddition, setPendingAddition] = useState<PlaylistAddition | null>(null);
	const { mutate: planAddition } = useMutation({
		mutationFn: (playlist: Playlist) =>
			reportFailure(playlists.planAddition(playlist, collection), FAILURE_MESSAGE),
	});

	async function addTracks({ id, name }: Playlist, trackIds: readonly string[]): Promise<void> {
		onAdd();
		if (trackIds.length === 0) {
			showToast('There are no songs to add');
			return;
		}
		const undoAddition = await reportFailure(
			playlists.addTracks(id, trackIds),
			FAILURE_MESSAGE
		);
		if (!undoAddition) return;
		showUndoToast(`Added ${formatCount(trackIds.length, 'song')} to “${name}”`, undoAddition);
	}

	function handlePlan(addition: PlaylistAddition | undefined): void {
		if (!addition) return;
		if (addition.newTrackIds.length < addition.trackIds.length) setPendingAddition(addition);
		else void addTracks(addition.playlist, addition.trackIds);
	}

	return {
		pendingAddition,
		// Only the latest call's `onSuccess` runs, so a double tap adds the tracks once.
		choosePlaylist: (playlist) => planAddition(playlist, { onSuccess: handlePlan }),
		addTracks,
	};
}
