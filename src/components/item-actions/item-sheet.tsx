import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/lib/theme/spacing';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Sheet } from '@/src/components/ui/sheet';
import { SheetAction } from '@/src/components/ui/sheet-action';
import type { ItemActionsRequest } from '@/src/hooks/browse/use-item-actions';
import { useItemOverview } from '@/src/hooks/browse/use-item-overview';

import type { ItemCommand } from './item-commands';
import { getPlaylistEntries, getTrackEntries, type ItemMenuEntry } from './item-menu';
import { ItemSheetHeader } from './item-sheet-header';
import { PlayActionTiles } from './play-action-tiles';

interface ItemSheetProps {
	readonly request: ItemActionsRequest;
	readonly onCommand: (command: ItemCommand) => void;
	readonly onDismiss: () => void;
}

export function ItemSheet({ request, onCommand, onDismiss }: ItemSheetProps): ReactElement {
	const { collection } = request.target;
	const { data: overview, isPending } = useItemOverview(collection);
	const hasTracks = !overview || Boolean(overview.details?.trackCount);
	const isPlaylist = collection.kind === 'playlist';

	const renderEntry = ({ command, ...entry }: ItemMenuEntry): ReactElement => (
		<SheetAction
			key={entry.label}
			{...entry}
			accessibilityLabel={entry.label}
			accessibilityHint={entry.description}
			onPress={() => onCommand(command)}
		/>
	);

	return (
		<Sheet isVisible={!isPending} onDismiss={onDismiss}>
			<ItemSheetHeader target={request.target} overview={overview} />
			{hasTracks && <PlayActionTiles onCommand={onCommand} />}
			{isPlaylist && getPlaylistEntries(collection.playlistId).map(renderEntry)}
			{isPlaylist && hasTracks && (
				<>
					<Divider style={styles.divider} />
					<SectionHeading variant="label" title="Songs in this playlist" />
				</>
			)}
			{hasTracks && getTrackEntries(request, overview?.related).map(renderEntry)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	divider: { marginTop: SPACING.sm },
});
