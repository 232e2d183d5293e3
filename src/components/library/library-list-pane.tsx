import { memo, type ReactElement } from 'react';
import { TabView } from 'react-native-tab-view';

import { SelectionBar } from '@/src/components/item-actions/selection-bar';
import { LibrarySwitcher } from '@/src/components/libraries/library-switcher';
import { PlaylistsTab } from '@/src/components/playlists/playlists-tab';
import { ScanStatusBanner } from '@/src/components/scan/scan-status-banner';
import { TabHeader } from '@/src/components/ui/tab-header';
import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import type { LibraryTabKey } from '@/src/hooks/browse/use-default-pane-collection';
import { SelectionContext, useSelection } from '@/src/hooks/browse/use-selection';
import {
	useAlbumSelectionSource,
	useTrackSelectionSource,
} from '@/src/hooks/browse/use-selection-sources';
import { useSetting } from '@/src/hooks/use-settings';

import { GroupsTab } from './groups-tab';
import { LIBRARY_TAB_OPTIONS, LibraryTabBar } from './library-tab-bar';
import { LIBRARY_TABS } from './library-tabs';
import { TracksTab } from './tracks-tab';

interface LibrarySceneProps {
	readonly tabKey: LibraryTabKey;
	readonly isSelected: boolean;
}

const LibraryScene = memo(function LibraryScene({
	tabKey,
	isSelected,
}: LibrarySceneProps): ReactElement {
	if (tabKey === 'tracks') return <TracksTab />;
	if (tabKey === 'playlists') return <PlaylistsTab isSelected={isSelected} />;
	return <GroupsTab list={tabKey} />;
});

interface LibraryListPaneProps {
	readonly tabKey: LibraryTabKey;
	readonly onTabChange: (tabKey: LibraryTabKey) => void;
}

export function LibraryListPane({ tabKey, onTabChange }: LibraryListPaneProps): ReactElement {
	const sortOrders = useSetting('sortOrders');
	const trackSource = useTrackSelectionSource(ALL_TRACKS.collection, sortOrders.tracks);
	const albumSource = useAlbumSelectionSource(sortOrders.albums);
	const selection = useSelection(tabKey === 'albums' ? albumSource : trackSource);
	const tabIndex = LIBRARY_TABS.findIndex(({ key }) => key === tabKey);

	const handleIndexChange = (index: number): void => {
		selection.clearSelection();
		onTabChange(LIBRARY_TABS[index]?.key ?? tabKey);
	};

	return (
		<SelectionContext value={selection}>
			{selection.isActive ? (
				<SelectionBar selection={selection} />
			) : (
				<TabHeader title="Library" trailing={<LibrarySwitcher />} />
			)}
			<TabView
				lazy
				navigationState={{ index: tabIndex, routes: LIBRARY_TABS }}
				commonOptions={LIBRARY_TAB_OPTIONS}
				swipeEnabled={!selection.isActive}
				onIndexChange={handleIndexChange}
				renderScene={({ route }) => (
					<LibraryScene tabKey={route.key} isSelected={route.key === tabKey} />
				)}
				renderTabBar={(tabBarProps) => (
					<>
						<LibraryTabBar {...tabBarProps} />
						<ScanStatusBanner />
					</>
				)}
			/>
		</SelectionContext>
	);
}
