import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { inspectImportPlaylist } from '@/dev/inspect/import-playlist';
import expectedResults from '@/test/fixtures/expected.json';
import { FIXTURE_LIBRARY_DIRECTORY } from '@/test/support/test-device';

describe('inspectImportPlaylist', () => {
	it.each(Object.entries(expectedResults.playlists))(
		'imports %s',
		async (playlistPath, expected) => {
			const hostPath = path.join(FIXTURE_LIBRARY_DIRECTORY, playlistPath);

			const { trackPaths, unresolvedEntries } = await inspectImportPlaylist(
				FIXTURE_LIBRARY_DIRECTORY,
				hostPath
			);

			expect({ trackPaths, unresolvedCount: unresolvedEntries.length }).toEqual(expected);
		}
	);
});
