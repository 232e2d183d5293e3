import { Mutex } from 'async-mutex';

import { logError } from '@/src/domain/log-error';

import type { ArtFetchDependencies } from './look-up-album';
import { isFetchAllowed, runFetchPass } from './run-fetch-pass';

export interface ArtFetchService {
	/** Fetches in the background, now and whenever the tracks, setting or connection change. */
	start(): Promise<void>;
	/** Resolves after a pass that began after this call. Never rejects. */
	fetchMissingArt(): Promise<void>;
	/** Puts an album ahead of the others until the returned function is called. */
	prioritizeAlbum(albumKey: string): () => void;
}

export function createArtFetchService(dependencies: ArtFetchDependencies): ArtFetchService {
	const { changes, settingsStore, networkMonitor } = dependencies;
	const passMutex = new Mutex();
	const priorityAlbumKeys: string[] = [];
	let queuedPass: Promise<void> | null = null;
	let passController = new AbortController();

	async function runQueuedPass(): Promise<void> {
		queuedPass = null;
		passController = new AbortController();
		await runFetchPass({
			...dependencies,
			signal: passController.signal,
			getPriorityAlbumKey: () => priorityAlbumKeys.at(-1),
		});
	}

	async function fetchMissingArt(): Promise<void> {
		if (settingsStore.getState().artFetch === 'off') return;
		queuedPass ??= passMutex
			.runExclusive(runQueuedPass)
			.catch((error: unknown) => logError('Art fetch pass failed', error));
		await queuedPass;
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
