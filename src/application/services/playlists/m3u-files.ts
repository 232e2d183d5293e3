import { readTextFile } from '@/src/application/read-text-file';
import type { ServiceContext } from '@/src/application/service-context';
import { getPlaylistRow } from '@/src/database/catalog/playlist-queries';
import { getM3uTracks } from '@/src/database/playlists/m3u-queries';
import { getTrackLocations } from '@/src/database/tracks/track-locations';
import { getFileStem } from '@/src/domain/path';
import { formatM3u, getM3uFileName, MAX_M3U_SIZE_MB, parseM3u } from '@/src/domain/playlists/m3u';
import { truncatePlaylistName } from '@/src/domain/playlists/playlist';
import { resolveLocations, type ResolvedLocations } from '@/src/domain/playlists/resolve-locations';
import type { YieldControl } from '@/src/domain/yielding-loops';

const DEFAULT_IMPORT_NAME = 'Imported playlist';

type M3uDependencies = Pick<ServiceContext, 'sql' | 'filePicker'>;

interface PickedM3u extends ResolvedLocations {
	readonly name: string;
}

/** Resolves with null when the user cancels. */
export async function pickM3uFile(
	{ sql, filePicker }: M3uDependencies,
	yieldControl: YieldControl
): Promise<PickedM3u | null> {
	const file = await filePicker.pickFile();
	if (!file) return null;

	const { name, locations } = parseM3u(await readTextFile(file, MAX_M3U_SIZE_MB));
	await yieldControl();
	const tracks = await getTrackLocations(sql);
	return {
		name: truncatePlaylistName(name ?? getFileStem(file.name)) || DEFAULT_IMPORT_NAME,
		...(await resolveLocations(locations, file.path, tracks, yieldControl)),
	};
}

/** Resolves with the file's name, or with null when the user cancels. */
export async function saveM3uFile(
	{ sql, filePicker }: M3uDependencies,
	playlistId: string
): Promise<string | null> {
	const playlist = await getPlaylistRow(sql, playlistId);
	if (!playlist) throw new Error(`No playlist exists for playlistId ${playlistId}`);

	const text = formatM3u(playlist.name, await getM3uTracks(sql, playlistId));
	return filePicker.saveTextFile(getM3uFileName(playlist.name), text);
}
