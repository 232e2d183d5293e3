import { insertArtworks } from '@/src/database/artwork/artwork-repository';
import {
	getDirectoriesWithoutArt,
	getDirectoryArt,
	updateDirectoryArt,
} from '@/src/database/tracks/scan-repository';

import type { ScanPass } from './scan-pass';

/**
 * Applies new cover images to unchanged tracks. Finding a replaced image takes a listing of every
 * directory that has one, so only a manual scan does that.
 */
export async function refreshDirectoryArt(pass: ScanPass): Promise<void> {
	const { sql, directoryCache, reporter } = pass;
	const pathsWithoutArt = await getDirectoriesWithoutArt(sql);
	const directories = [
		...pathsWithoutArt.map((directoryPath) => ({ directoryPath, artPath: null })),
		...(pass.kind === 'manual' ? await getDirectoryArt(sql) : []),
	];

	for (const { directoryPath, artPath } of directories) {
		if (pass.isCancelled()) return;
		const artwork = await directoryCache.getArtwork(directoryPath);
		// A listing without a tree grant omits images, so an absent image removes no art.
		if (!artwork || artwork.artPath === artPath) continue;
		await sql.runTransaction(async (transaction) => {
			await insertArtworks(transaction, [artwork]);
			await updateDirectoryArt(transaction, directoryPath, artwork.artPath);
		});
		await reporter.reportChange('tracks');
	}
}
