import type { ReactElement } from 'react';

import { LyricsView } from '@/src/components/lyrics/lyrics-view';
import { CurrentTrackScreen } from '@/src/components/player/current-track-screen';

export function LyricsScreen(): ReactElement {
	return <CurrentTrackScreen renderTrack={(track) => <LyricsView track={track} />} />;
}
