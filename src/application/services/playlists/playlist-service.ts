import type { ServiceContext } from '@/src/application/service-context';
import type { CatalogService } from '@/src/application/services/catalog/catalog-service';
import { createYieldControl } from '@/src/application/yield-control';
import {
	appendEntries,
	appendEntriesYielding,
	countEntries,
	deleteEntries,
	getEntryTrackIds,
	getPlayableEntries,
	moveEntry,
	reinsertEntry,
} from '@/src/database/playlists/entry-repository';
import {
	deletePlaylist,
	getPlaylists,
	insertPlaylist,
	movePlaylist,
	updatePlaylistName,
} from '@/src/database/playlists/playlist-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import type { PageRange } from '@/src/domain/catalog/library-list';
import type { CollectionRef } from '@/src/domain/collection';
import { createId } from '@/src/domain/id';
import {
	playlistNameSchema,
	type EntryCounts,
	type Playlist,
	type PlaylistAddition,
	type PlaylistEntry,
} from '@/src/domain/playlists/playlist';
import type { PlaylistImport } from '@/src/domain/playlists/resolve-locations';
import type { UndoAction } from '@/src/domain/undo-action';

import { pickM3uFile, saveM3uFile } from './m3u-files';

/** Edits user playlists, which all libraries share. The catalog lists and summarizes their tracks. */
export interface PlaylistService {
	getPlaylists(): Promise<Playlist[]>;
	/** Creates a playlist that holds the tracks of `collection`, or an empty one. */
	createPlaylist(name: string, collection?: CollectionRef): Promise<Playlist>;
	renamePlaylist(playlistId: string, name: string): Promise<void>;
	movePlaylist(playlistId: string, toIndex: number): Promise<void>;
	/** Changes no track and no file. */
	deletePlaylist(playlistId: string): Promise<void>;
	countEntries(playlistId: string): Promise<EntryCounts>;
	getPlayableEntries(playlistId: string, range: PageRange): Promise<PlaylistEntry[]>;
	/** Finds which tracks of `collection` the playlist lacks. Writes nothing. */
	planAddition(playlist: Playlist, collection: CollectionRef): Promise<PlaylistAddition>;
	addTracks(playlistId: string, trackIds: readonly string[]): Promise<UndoAction>;
	/** `toIndex` is the entry's final index among the playable entries. */
	moveEntry(entryId: string, toIndex: number): Promise<void>;
	removeEntry(entryId: string): Promise<UndoAction>;
	/**
	 * Resolves with null when the user closes the picker. An unusable file is a `FileValidationError`.
	 * Aborting `signal` before the commit changes nothing and causes a `CancellationError`.
	 */
	importPlaylist(signal?: AbortSignal): Promise<PlaylistImport | null>;
	/** Resolves with the file's name, or with null when the user cancels. */
	exportPlaylist(playlistId: string): Promise<string | null>;
}

type PlaylistDependencies = Pick<ServiceContext, 'sql' | 'changes' | 'filePicker'> & {
	readonly catalog: Pick<CatalogService, 'getTrackIds'>;
};

export function createPlaylistService(dependencies: PlaylistDependencies): PlaylistService {
	const { sql, changes, catalog } = dependencies;

	async function commitChange<Result>(
		writeChange: (transaction: SqlTransaction) => Promise<Result>
	): Promise<Result> {
		const result = await sql.runTransaction(writeChange);
		await changes.publish('playlists');
		return result;
	}

	async function savePlaylist(
		name: string,
		trackIds: readonly string[],
		yieldControl = createYieldControl(sql)
	): Promise<Playlist> {
		const playlist = {
			id: createId(),
			name: playlistNameSchema.parse(name),
			createdAt: Date.now(),
		};
		await commitChange(async (transaction) => {
			await insertPlaylist(transaction, playlist);
			await appendEntriesYielding(transaction, playlist.id, trackIds, yieldControl);
		});
		return playlist;
	}

	/** Uses an explicit list as it is, so that a saved queue keeps its unavailable tracks. */
	async function getTrackIds(collection: CollectionRef): Promise<readonly string[]> {
		return collection.kind === 'tracks' ? collection.trackIds : catalog.getTrackIds(collection);
	}

	return {
		getPlaylists: () => getPlaylists(sql),
		createPlaylist: async (name, collection) =>
			savePlaylist(name, collection ? await getTrackIds(collection) : []),
		renamePlaylist: (playlistId, name) =>
			commitChange((transaction) =>
				updatePlaylistName(transaction, playlistId, playlistNameSchema.parse(name))
			),
		movePlaylist: (playlistId, toIndex) =>
			commitChange((transaction) => movePlaylist(transaction, playlistId, toIndex)),
		deletePlaylist: (playlistId) =>
			commitChange((transaction) => deletePlaylist(transaction, playlistId)),
		countEntries: (playlistId) => countEntries(sql, playlistId),
		getPlayableEntries: (playlistId, range) => getPlayableEntries(sql, playlistId, range),
		async planAddition(playlist, collection) {
			const trackIds = await getTrackIds(collection);
			const existingIds = new Set(await getEntryTrackIds(sql, playlist.id));
			return {
				playlist,
				trackIds,
				newTrackIds: trackIds.filter((id) => !existingIds.has(id)),
			};
		},
		async addTracks(playlistId, trackIds) {
			const entryIds = await commitChange((transaction) =>
				appendEntries(transaction, playlistId, trackIds)
			);
			return async () => {
				await commitChange((transaction) => deleteEntries(transaction, entryIds));
			};
		},
		moveEntry: (entryId, toIndex) =>
			commitChange((transaction) => moveEntry(transaction, entryId, toIndex)),
		async removeEntry(entryId) {
			const [entry] = await commitChange((transaction) =>
				deleteEntries(transaction, [entryId])
			);
			return async () => {
				if (entry) await commitChange((transaction) => reinsertEntry(transaction, entry));
			};
		},
		async importPlaylist(signal) {
			const yieldControl = createYieldControl(sql, signal);
			const file = await pickM3uFile(dependencies, yieldControl);
			if (!file) return null;
			const { name, trackIds, unresolvedEntries } = file;
			const hasNoMatch = trackIds.length === 0 && unresolvedEntries.length > 0;
			const playlist = hasNoMatch ? null : await savePlaylist(name, trackIds, yieldControl);
			return { playlist, trackIds, unresolvedEntries };
		},
		exportPlaylist: (playlistId) => saveM3uFile(dependencies, playlistId),
	};
}
