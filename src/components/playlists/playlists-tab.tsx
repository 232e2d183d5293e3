import { useState, type ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_BOTTOM_PADDING } from '@/lib/theme/layout';
import { DragList } from '@/src/components/reorder/drag-list';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import type { Playlist } from '@/src/domain/playlists/playlist';
import { useMovePlaylist, usePlaylists } from '@/src/hooks/playlists/use-playlists';
import { useBackHandler } from '@/src/hooks/use-back-handler';

import { CreatePlaylistFlow } from './create-playlist-flow';
import { ImportPlaylistFlow } from './import-playlist-flow';
import { NoPlaylistsState } from './no-playlists-state';
import { BrowsePlaylistRow, ReorderPlaylistRow } from './playlist-tab-rows';
import { PlaylistsHeading } from './playlists-heading';
import { SmartPlaylistGrid } from './smart-playlist-grid';

export function PlaylistsTab({ isSelected }: { readonly isSelected: boolean }): ReactElement {
	const { data: playlists = [], isPending, error, refetch } = usePlaylists();
	const movePlaylist = useMovePlaylist();
	const insets = useSafeAreaInsets();
	const [activeFlow, setActiveFlow] = useState<'create' | 'import' | null>(null);
	const [isReordering, setIsReordering] = useState(false);
	useBackHandler(isSelected && isReordering, () => setIsReordering(false));
	if (error)
		return <ErrorState title="Couldn't load your playlists" error={error} onRetry={refetch} />;

	const handleCreate = (): void => setActiveFlow('create');
	const handleImport = (): void => setActiveFlow('import');
	const handleFlowClose = (): void => setActiveFlow(null);

	const renderItem: ListRenderItem<Playlist> = ({ item, index }) =>
		isReordering ? (
			<ReorderPlaylistRow
				playlist={item}
				index={index}
				playlistCount={playlists.length}
				onMove={movePlaylist}
			/>
		) : (
			<BrowsePlaylistRow playlist={item} />
		);

	const header = (
		<>
			<SmartPlaylistGrid />
			<PlaylistsHeading
				isReorderable={playlists.length > 1}
				isReordering={isReordering}
				onReorderingChange={setIsReordering}
				onCreate={handleCreate}
				onImport={handleImport}
			/>
		</>
	);
	const emptyState = <NoPlaylistsState onCreate={handleCreate} onImport={handleImport} />;

	return (
		<>
			<DragList
				data={playlists}
				keyExtractor={({ id }) => id}
				renderItem={renderItem}
				onMove={movePlaylist}
				ListHeaderComponent={header}
				ListEmptyComponent={isPending ? <ListSkeleton rowCount={3} /> : emptyState}
				contentContainerStyle={{ paddingBottom: insets.bottom + LIST_BOTTOM_PADDING }}
			/>
			{activeFlow === 'create' && <CreatePlaylistFlow onClose={handleFlowClose} />}
			{activeFlow === 'import' && <ImportPlaylistFlow onClose={handleFlowClose} />}
		</>
	);
}
