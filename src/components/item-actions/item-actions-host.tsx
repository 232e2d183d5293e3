import { useState, type ReactElement } from 'react';

import type { ItemActionsRequest } from '@/src/hooks/browse/use-item-actions';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { ArtistChoiceSheet } from './artist-choice-sheet';
import type { FollowUpCommand, ImmediateCommand, ItemCommand } from './item-commands';
import { ITEM_FLOWS } from './item-flows';
import { ItemSheet } from './item-sheet';

interface ItemActionsHostProps {
	readonly request: ItemActionsRequest;
	readonly onClose: () => void;
}

/** Shows the sheet for one request, then runs the chosen command or shows its follow-up. */
export function ItemActionsHost({ request, onClose }: ItemActionsHostProps): ReactElement {
	const { target } = request;
	const navigation = useAppNavigation();
	const { playCollection, playNext, addToQueue } = usePlayActions();
	const [followUp, setFollowUp] = useState<FollowUpCommand | null>(null);

	const runCommand = (command: ImmediateCommand): void => {
		switch (command.type) {
			case 'play':
				return request.onPlay
					? request.onPlay()
					: playCollection(target, { isShuffled: false });
			case 'playNext':
				return playNext(target);
			case 'addToQueue':
				return addToQueue(target);
			case 'select':
				return request.onSelect?.();
			case 'remove':
				return request.onRemove?.();
			case 'open':
				return request.openCollection(command.destination.collection);
			case 'editTags':
				return navigation.navigate('TagEditor', target);
			case 'editPlaylist':
				return navigation.navigate('PlaylistEditor', { playlistId: command.playlistId });
		}
	};

	const handleCommand = (command: ItemCommand): void => {
		if (command.type === 'startFlow' || command.type === 'chooseArtist') {
			setFollowUp(command);
			return;
		}
		request.onActionRun?.();
		onClose();
		runCommand(command);
	};

	if (followUp === null) {
		return <ItemSheet request={request} onCommand={handleCommand} onDismiss={onClose} />;
	}
	if (followUp.type === 'chooseArtist') {
		return (
			<ArtistChoiceSheet
				artists={followUp.artists}
				onChoose={(destination) => handleCommand({ type: 'open', destination })}
				onDismiss={onClose}
			/>
		);
	}
	const Flow = ITEM_FLOWS[followUp.flowName];
	return <Flow target={target} onConfirm={request.onActionRun} onClose={onClose} />;
}
