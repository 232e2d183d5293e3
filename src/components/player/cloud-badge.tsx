import type { ReactElement } from 'react';

import { Icon } from '@/src/components/ui/icon';
import type { PlayerTrack } from '@/src/domain/playback/player-state';

const ICON_SIZE = 16;

export function CloudBadge({ track }: { readonly track: PlayerTrack }): ReactElement | null {
	const isCloud = track.id !== null && track.source === 'cloud';
	return isCloud ? <Icon name="cloud-outline" size={ICON_SIZE} /> : null;
}
