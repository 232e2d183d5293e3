import type { ReactElement, ReactNode } from 'react';
import type { Edge } from 'react-native-safe-area-context';

import { ArtworkThemeProvider } from '@/src/components/shell/artwork-theme-provider';
import { TintedBackdrop } from '@/src/components/shell/tinted-backdrop';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { useCurrentTrack } from '@/src/hooks/player/use-player-state';

import { NothingPlayingState } from './nothing-playing-state';

const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

interface CurrentTrackScreenProps {
	readonly renderTrack: (track: PlayerTrack) => ReactNode;
}

/** A screen about the current track, in the colors of its cover. */
export function CurrentTrackScreen({ renderTrack }: CurrentTrackScreenProps): ReactElement {
	const track = useCurrentTrack();

	return (
		<ArtworkThemeProvider artPath={track?.artPath}>
			<Screen
				edges={ALL_EDGES}

				backdrop={track && <TintedBackdrop height="75%" />}
			>
				{track ? (
					renderTrack(track)
				) : (
					<>
						<ScreenHeader navigationIcon="down" />
						<NothingPlayingState />
					</>
				)}
			</Screen>
		</ArtworkThemeProvider>
	);
}
