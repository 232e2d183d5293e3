import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/ui/empty-state';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

interface NothingPlayingStateProps {
	readonly title?: string;
}

export function NothingPlayingState({
	title = 'Nothing is playing',
}: NothingPlayingStateProps): ReactElement {
	const navigation = useAppNavigation();

	return (
		<EmptyState
			icon="playlist-music-outline"
			title={title}
			message="Pick a song, album or playlist."
			action={{
				label: 'Go to Library',
				onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
			}}
		/>
	);
}
