import type { ReactElement } from 'react';

import { CurrentTrackScreen } from '@/src/components/player/current-track-screen';
import { NowPlaying } from '@/src/components/player/now-playing/now-playing';
import { SwipeToClose } from '@/src/components/player/now-playing/swipe-to-close';

export function NowPlayingScreen(): ReactElement {
	return (
		<SwipeToClose>
			<CurrentTrackScreen renderTrack={(track) => <NowPlaying track={track} />} />
		</SwipeToClose>
	);
}
