import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { OpenCollectionOutline } from '@/src/components/browse/open-collection-outline';
import { OverflowButton } from '@/src/components/browse/overflow-button';
import { DragHandle } from '@/src/components/reorder/drag-handle';
import { getMoveActions, getRowActionProps } from '@/src/components/reorder/row-actions';
import { toPlaylistCollection, type Playlist } from '@/src/domain/playlists/playlist';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';

import { PlaylistRow } from './playlist-row';

const ARTWORK_SIZE = 60;

export function BrowsePlaylistRow({ playlist }: { readonly playlist: Playlist }): ReactElement {
	const openCollection = useOpenCollection();
	const { openItemActions } = useItemActions();
	const target = toPlaylistCollection(playlist);
	const handleOpenActions = (): void => openItemActions(target);

	return (
		<View style={styles.row}>
			<PlaylistRow
				playlist={playlist}
				artworkSize={ARTWORK_SIZE}
				action={<OverflowButton itemName={playlist.name} onPress={handleOpenActions} />}
				onPress={() => openCollection(target.collection)}
				onLongPress={handleOpenActions}
			/>
			<OpenCollectionOutline
				collection={target.collection}
				radius={RADIUS.card}
				inset={SPACING.xxs}
			/>
		</View>
	);
}

interface ReorderPlaylistRowProps {
	readonly playlist: Playlist;
	readonly index: number;
	readonly playlistCount: number;
	readonly onMove: (playlist: Playlist, toIndex: number) => void;
}

export function ReorderPlaylistRow({
	playlist,
	index,
	playlistCount,
	onMove,
}: ReorderPlaylistRowProps): ReactElement {
	const { colors } = useAppTheme();
	const isDragged = useIsActive();
	const moveActions = getMoveActions(index, playlistCount, (toIndex) =>
		onMove(playlist, toIndex)
	);

	return (
		<PlaylistRow
			playlist={playlist}
			artworkSize={ARTWORK_SIZE}
			action={<DragHandle />}
			{...getRowActionProps(moveActions)}
			style={[styles.row, isDragged && { backgroundColor: colors.surfaceContainerHigh }]}
		/>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: SPACING.xs },
});
