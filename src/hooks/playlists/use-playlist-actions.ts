import type { CollectionRef, NamedCollection } from '@/src/domain/collection';
import { logError } from '@/src/domain/log-error';
import { getPlaylistId } from '@/src/domain/playlists/playlist';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

/** `createPlaylist` and `renamePlaylist` reject with a message for the name dialog. */
interface PlaylistActions {
	readonly createPlaylist: (name: string, collection?: CollectionRef) => Promise<void>;
	readonly renamePlaylist: (target: NamedCollection, name: string) => Promise<void>;
	readonly deletePlaylist: (target: NamedCollection) => Promise<void>;
}

function throwSaveError(error: unknown): never {
	logError('Saving a playlist failed', error);
	throw new Error("Couldn't save the playlist. Try again.", { cause: error });
}

export function usePlaylistActions(): PlaylistActions {
	const { playlists } = useServices();
	const { showToast, reportFailure } = useActionToasts();

	return {
		async createPlaylist(name, collection) {
			const playlist = await playlists.createPlaylist(name, collection).catch(throwSaveError);
			showToast(`Created “${playlist.name}”`);
		},
		renamePlaylist: ({ collection }, name) =>
			playlists.renamePlaylist(getPlaylistId(collection), name).catch(throwSaveError),
		deletePlaylist: ({ collection, name }) =>
			reportFailure(
				playlists
					.deletePlaylist(getPlaylistId(collection))
					.then(() => showToast(`Deleted “${name}”`)),
				`Couldn't delete “${name}”`
			),
	};
}
