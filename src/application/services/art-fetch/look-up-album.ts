import type { ServiceContext } from '@/src/application/service-context';
import type { ArtworkService } from '@/src/application/services/artwork/artwork-service';
import {
	applyFetchedArt,
	saveArtLookup,
	type AlbumWithoutArt,
} from '@/src/database/art-fetch/art-lookup-repository';
import { logError } from '@/src/domain/log-error';
import { isNetworkError } from '@/src/domain/network-error';
import { isDiskFullError } from '@/src/domain/scan/disk-full-error';

export interface ArtFetchDependencies extends Pick<
	ServiceContext,
	'sql' | 'changes' | 'settingsStore' | 'artSource' | 'networkMonitor'
> {
	readonly artwork: Pick<ArtworkService, 'storeImage'>;
}

/** `interrupted` means a cancellation or no usable connection, and is the one outcome not cached. */
export type LookupOutcome = 'completed' | 'failed' | 'interrupted';

export async function lookUpAlbum(
	dependencies: ArtFetchDependencies,
	album: AlbumWithoutArt,
	signal: AbortSignal
): Promise<LookupOutcome> {
	const { sql, artSource, artwork, networkMonitor } = dependencies;
	const saveResult = (artPath: string | null): Promise<void> =>
		sql.runTransaction((transaction) => saveArtLookup(transaction, album.albumKey, artPath));

	let artPath: string | null;
	try {
		const bytes = await artSource.findCover(album, signal);
		artPath = bytes && (await artwork.storeImage(bytes));
	} catch (error) {
		if (isDiskFullError(error)) throw error;
		const isOffline = (await networkMonitor.getConnectionType()) === 'offline';
		if (signal.aborted || isOffline || isNetworkError(error, 'unreachable'))
			return 'interrupted';
		logError('Art lookup failed', error);
		await saveResult(null);
		return 'failed';
	}
	await saveResult(artPath);
	if (artPath !== null) await applyCachedArt(dependencies);
	return 'completed';
}

export async function applyCachedArt({ sql, changes }: ArtFetchDependencies): Promise<void> {
	const trackCount = await sql.runTransaction(applyFetchedArt);
	if (trackCount > 0) await changes.publish('tracks');
}
