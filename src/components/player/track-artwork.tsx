import type { ReactElement } from 'react';

import { Artwork, type ArtworkFrameProps } from '@/src/components/ui/artwork';
import { UNKNOWN_ALBUM, type TrackSummary } from '@/src/domain/track';

interface TrackArtworkProps extends ArtworkFrameProps {
	readonly track: Pick<TrackSummary, 'artPath' | 'album'>;
}

export function TrackArtwork({ track, ...frameProps }: TrackArtworkProps): ReactElement {
	return <Artwork {...frameProps} artPath={track.artPath} name={track.album ?? UNKNOWN_ALBUM} />;
}
