import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { MessageDialog } from '@/src/components/ui/message-dialog';
import type { NamedCollection } from '@/src/domain/collection';
import { getFailureReason } from '@/src/domain/files/failure-reason';
import { formatCount } from '@/src/domain/format';
import { useTrackCountToHide } from '@/src/hooks/blacklist/use-blacklist';

interface HideTracksDialogProps {
	readonly target: NamedCollection;
	readonly onConfirm: () => void;
	readonly onDismiss: () => void;
}

export function HideTracksDialog({
	target,
	onConfirm,
	onDismiss,
}: HideTracksDialogProps): ReactElement | null {
	const { data: trackCount, error } = useTrackCountToHide(target.collection);
	const isSelection = target.collection.kind === 'tracks' || target.collection.kind === 'albums';
	const scope = isSelection ? 'your selection' : `“${target.name}”`;

	if (error || trackCount === 0) {
		return (
			<MessageDialog
				title={error ? "Couldn't count the songs" : 'Nothing to hide'}
				message={error ? getFailureReason(error) : `There are no songs in ${scope}.`}
				onDismiss={onDismiss}
			/>
		);
	}
	if (trackCount === undefined) return null;

	return (
		<ConfirmDialog
			isVisible
			title={`Hide ${formatCount(trackCount, 'song')}?`}
			message={`Everything in ${scope} leaves your library, playlists and queue. No files are deleted, and you can restore it in Settings.`}
			confirmLabel="Hide"
			onConfirm={onConfirm}
			onDismiss={onDismiss}
		/>
	);
}
