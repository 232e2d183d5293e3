import type { PlaybackService } from '@/src/application/services/playback/playback-service';
import { parseAppLink, type AppLink } from '@/src/domain/links/app-link';
import { logError } from '@/src/domain/log-error';

import { readExternalSource, type ExternalSourceDependencies } from './read-external-source';

export interface LinkService {
	/**
	 * Calls `listener` once for each link, starting with the one that launched the app. Returns a
	 * function that removes the listener.
	 */
	subscribe(listener: (link: AppLink) => void): () => void;
	/** Starts the playback that `link` requests, if any. */
	playLink(link: AppLink): Promise<void>;
}

interface LinkDependencies extends ExternalSourceDependencies {
	readonly playback: Pick<PlaybackService, 'play' | 'playQueueItem' | 'playExternalSource'>;
}

export function createLinkService(dependencies: LinkDependencies): LinkService {
	const { linkSource, playback } = dependencies;

	return {
		subscribe(listener) {
			async function deliverPendingLink(): Promise<void> {
				try {
					const url = await linkSource.consumeUrl();
					const link = url && parseAppLink(url);
					if (link) listener(link);
				} catch (error) {
					logError('Delivering the pending link failed', error);
				}
			}

			void deliverPendingLink();
			return linkSource.subscribe(deliverPendingLink);
		},
		async playLink(link) {
			switch (link.kind) {
				case 'nowPlaying':
					return;
				case 'play':
					return playback.play();
				case 'playItem':
					return playback.playQueueItem(link.itemId);
				case 'externalFile':
					return playback.playExternalSource(
						await readExternalSource(dependencies, link.uri)
					);
			}
		},
	};
}
