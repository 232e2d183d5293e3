import type { ReactElement } from 'react';

import { PlaylistEditor } from '@/src/components/playlists/playlist-editor';
import { Button } from '@/src/components/ui/button';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import type { RootScreenProps } from '@/src/hooks/use-app-navigation';

export function PlaylistEditorScreen({
	route,
	navigation,
}: RootScreenProps<'PlaylistEditor'>): ReactElement {
	return (
		<Screen isWidthLimited>
			<ScreenHeader
				title="Edit playlist"
				actions={<Button variant="text" label="Done" onPress={navigation.goBack} />}
			/>
			<PlaylistEditor playlistId={route.params.playlistId} />
		</Screen>
	);
}
