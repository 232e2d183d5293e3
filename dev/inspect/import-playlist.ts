import fs from 'node:fs';
import path from 'node:path';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import { getTracks, runOnScannedDirectory } from './scanned-directory';
import { getRelativePath } from './track-report';

interface ImportReport {
	readonly trackPaths: string[];
	readonly unresolvedEntries: string[];
}

export async function inspectImportPlaylist(
	hostDirectory: string,
	playlistPath: string
): Promise<ImportReport> {
	const bytes = fs.readFileSync(playlistPath);
	const relativeSegments = path.relative(hostDirectory, playlistPath).split(path.sep);

	return runOnScannedDirectory(hostDirectory, async ({ services, adapters }) => {
		adapters.filePicker.setPickedFile(bytes, {
			name: path.basename(playlistPath),
			path: path.posix.join(INTERNAL_ROOT, ...relativeSegments),
		});
		const result = await services.playlists.importPlaylist();
		if (!result)
			throw new Error(`The picker returned no file for playlistPath ${playlistPath}`);

		const tracks = await getTracks(services, { kind: 'tracks', trackIds: result.trackIds });
		return {
			trackPaths: tracks.map(getRelativePath),
			unresolvedEntries: result.unresolvedEntries.map(({ location }) => location),
		};
	});
}
