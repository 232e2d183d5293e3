import { shallow } from 'zustand/vanilla/shallow';

import type { LockScreenEntry } from '@/src/application/ports/lock-screen-publisher';
import type { ServiceContext } from '@/src/application/service-context';
import type { PlaybackService } from '@/src/application/services/playback/playback-service';
import { NOW_PLAYING_URL } from '@/src/domain/links/app-link';
import { logError } from '@/src/domain/log-error';
import { isPlaybackActive } from '@/src/domain/playback/player-state';
import { UNKNOWN_ARTIST } from '@/src/domain/track';

export interface LockScreenService {
	/** Publishes the playing track for as long as `isLockScreenExtensionEnabled` is true. */
	start(): Promise<void>;
}

interface LockScreenDependencies extends Pick<
	ServiceContext,
	'lockScreenPublisher' | 'settingsStore'
> {
	readonly playback: Pick<PlaybackService, 'store'>;
}

export function createLockScreenService({
	lockScreenPublisher,
	playback,
	settingsStore,
}: LockScreenDependencies): LockScreenService {
	let publishedEntry: LockScreenEntry | null = null;

	function getEntry(): LockScreenEntry | null {
		if (!settingsStore.getState().isLockScreenExtensionEnabled) return null;
		const { currentTrack, status } = playback.store.getState();
		if (!currentTrack || !isPlaybackActive(status)) return null;
		const { title, artist } = currentTrack;
		return { title, artist: artist ?? UNKNOWN_ARTIST, clickUrl: NOW_PLAYING_URL };
	}

	/** Runs inside a playback command's `setState`, so it must not throw. */
	function publishChanges(): void {
		const entry = getEntry();
		if (shallow(entry, publishedEntry)) return;
		try {
			if (entry) lockScreenPublisher.publishEntry(entry);
			else lockScreenPublisher.clearEntry();
			publishedEntry = entry;
		} catch (error) {
			logError('Updating the lock screen extension failed', error);
		}
	}

	return {
		async start() {
			playback.store.subscribe(publishChanges);
			settingsStore.subscribe(publishChanges);
		},
	};
}
