import { coalesceCalls } from '@/src/application/coalesce-calls';
import { logError } from '@/src/domain/log-error';

import type { ArtFetchDependencies } from './look-up-album';
import { isFetchAllowed, runFetchPass } from './run-fetch-pass';

export interface ArtFetchService {
	/** Fetches in the background, now and whenever the tracks, setting or connection change. */
	start(): Promise<void>;
	/** Resolves after a pass that began after this call. Never rejects. */
	fetchMissingArt(): Promise<void>;
	/** Gives an album the highest priority until the returned function is called. */
	prioritizeAlbum(albumKey: string): () => void;
}

export function createArtFetchService(dependencies: ArtFetchDependencies): ArtFetchService {
	const { changes, settingsStore, networkMonitor } = dependencies;
	const priorityAlbumKeys: string[] = [];
	let passController = new AbortController();

	const requestPass = coalesceCalls(() => {
		passController = new AbortController();
		return runFetchPass({
			...dependencies,
			signal: passController.signal,
			getPriorityAlbumKey: () => priorityAlbumKeys.at(-1),
		}).catch((error: unknown) => logError('Art fetch pass failed', error));
	});

	async function fetchMissingArt(): Promise<void> {
		if (settingsStore.getState().artFetch !== 'off') await requestPass();
	}

	return {
		fetchMissingArt,
		async start() {
			changes.subscribe((topics) => {
				if (topics.includes('tracks') || topics.includes('trackVisibility'))
					void fetchMissingArt();
			});
			settingsStore.subscribe((settings, previousSettings) => {
				if (settings.artFetch === previousSettings.artFetch) return;
				passController.abort();
				void fetchMissingArt();
			});
			networkMonitor.subscribe((connectionType) => {
				if (isFetchAllowed(settingsStore.getState(), connectionType))
					void fetchMissingArt();
				else passController.abort();
			});
			void fetchMissingArt();
		},
		prioritizeAlbum(albumKey) {
			priorityAlbumKeys.push(albumKey);
			void fetchMissingArt();
			return () => {
				priorityAlbumKeys.splice(priorityAlbumKeys.lastIndexOf(albumKey), 1);
			};
		},
	};
}
