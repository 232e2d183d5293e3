import { useEffect, type ReactElement } from 'react';

import { FailureReportDialog } from '@/src/components/ui/failure-report-dialog';
import { MessageDialog } from '@/src/components/ui/message-dialog';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { getFailureReason } from '@/src/domain/files/failure-reason';
import { formatCount } from '@/src/domain/format';
import type { PlaylistImport, UnresolvedEntry } from '@/src/domain/playlists/resolve-locations';
import { useImportPlaylist } from '@/src/hooks/playlists/use-playlist-files';

/** A text file picked by mistake can have a line of several megabytes. */
const MAX_LOCATION_LENGTH = 300;

const UNRESOLVED_REASONS: Readonly<Record<UnresolvedEntry['reason'], string>> = {
	notFound: 'Not in your library',
	ambiguous: 'Matches more than one song',
	stream: "Web streams can't be added",
};

function formatImportMessage({ playlist, trackIds, unresolvedEntries }: PlaylistImport): string {
	if (!playlist) return 'Nothing in this file matches your songs, so no playlist was created.';
	const unresolvedText = formatCount(unresolvedEntries.length, 'entry was', 'entries were');
	return `Added ${formatCount(trackIds.length, 'song')}. ${unresolvedText} left out:`;
}

interface ImportPlaylistFlowProps {
	readonly onClose: () => void;
}

/** Opens the system picker as soon as it mounts. */
export function ImportPlaylistFlow({ onClose }: ImportPlaylistFlowProps): ReactElement {
	const {
		mutate: importPlaylist,
		data: result,
		error,
		cancelMutation,
	} = useImportPlaylist(onClose);

	useEffect(() => {
		importPlaylist();
	}, [importPlaylist]);

	if (error) {
		return (
			<MessageDialog
				title="Couldn't import the playlist"
				message={getFailureReason(error)}
				onDismiss={onClose}
			/>
		);
	}
	if (!result)
		return <ProgressDialog isVisible title="Importing playlist" onCancel={cancelMutation} />;

	return (
		<FailureReportDialog
			isVisible
			title={result.playlist ? `Imported “${result.playlist.name}”` : 'No songs matched'}
			message={formatImportMessage(result)}
			failures={result.unresolvedEntries.map(({ location, reason }) => ({
				name: location.slice(-MAX_LOCATION_LENGTH),
				reason: UNRESOLVED_REASONS[reason],
			}))}
			onDismiss={onClose}
		/>
	);
}
