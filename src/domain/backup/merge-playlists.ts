import type { Playlist } from '@/src/domain/playlists/playlist';
import { getGroupingKey } from '@/src/domain/text-keys';

export interface PlaylistContents extends Playlist {
	/** URIs of this device's tracks. */
	readonly trackUris: readonly string[];
}

export interface PlaylistChange extends PlaylistContents {
	readonly isNew: boolean;
	readonly addedCount: number;
}

/** Matches playlists by id, else by name. No entry is removed and no existing order is changed. */
export function mergePlaylists(
	backupPlaylists: readonly PlaylistContents[],
	currentPlaylists: readonly PlaylistContents[]
): PlaylistChange[] {
	const backupIds = new Set(backupPlaylists.map(({ id }) => id));
	const currentById = new Map(currentPlaylists.map((playlist) => [playlist.id, playlist]));
	const unmatchedByName = new Map<string, PlaylistContents[]>();
	for (const playlist of currentPlaylists.filter(({ id }) => !backupIds.has(id))) {
		const nameKey = getGroupingKey(playlist.name);
		unmatchedByName.set(nameKey, [...(unmatchedByName.get(nameKey) ?? []), playlist]);
	}

	return backupPlaylists.flatMap((playlist) => {
		const current =
			currentById.get(playlist.id) ??
			unmatchedByName.get(getGroupingKey(playlist.name))?.shift();
		if (!current) return { ...playlist, isNew: true, addedCount: playlist.trackUris.length };

		const trackUris = mergeEntries(playlist.trackUris, current.trackUris);
		const addedCount = trackUris.length - current.trackUris.length;
		return addedCount > 0 ? { ...current, trackUris, isNew: false, addedCount } : [];
	});
}

/** Inserts missing entries at their former indexes, or appends them if the lists have diverged. */
function mergeEntries(
	backupUris: readonly string[],
	currentUris: readonly string[]
): readonly string[] {
	if (isSubsequence(currentUris, backupUris)) return backupUris;

	const remainingCounts = new Map<string, number>();
	for (const uri of currentUris) remainingCounts.set(uri, (remainingCounts.get(uri) ?? 0) + 1);

	const mergedUris = [...currentUris];
	for (const uri of backupUris) {
		const remainingCount = remainingCounts.get(uri) ?? 0;
		if (remainingCount === 0) mergedUris.push(uri);
		else remainingCounts.set(uri, remainingCount - 1);
	}
	return mergedUris;
}

function isSubsequence(values: readonly string[], sequence: readonly string[]): boolean {
	let matchedCount = 0;
	for (const value of sequence) {
		if (value === values[matchedCount]) matchedCount += 1;
	}
	return matchedCount === values.length;
}
