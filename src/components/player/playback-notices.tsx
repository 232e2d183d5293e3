import { useCallback } from 'react';

import type { PlaybackNotice } from '@/src/domain/playback/player-state';
import { usePlaybackNotice } from '@/src/hooks/player/use-playback-notice';
import { useToast } from '@/src/hooks/use-toast';

function getNoticeMessage({ kind, trackTitle }: PlaybackNotice): string {
	switch (kind) {
		case 'trackFailed':
			return `Can't play “${trackTitle}”`;
		case 'failureLimitReached':
			return "Stopped because several songs in a row couldn't be played";
		case 'trackUnavailable':
			return `“${trackTitle}” isn't available right now`;
		case 'offline':
			return `Connect to the internet to play “${trackTitle}”`;
	}
}

export function PlaybackNotices(): null {
	const { showToast } = useToast();
	usePlaybackNotice(useCallback((notice) => showToast(getNoticeMessage(notice)), [showToast]));
	return null;
}
