import { insertArtworks } from '@/src/database/artwork/artwork-repository';
import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import { upsertTracks } from '@/src/database/tracks/track-index-repository';

import type { TrackReadResult } from './read-track';

/** Writes the tracks of `results` with their artwork rows and library membership. */
export async function writeTracks(
	transaction: SqlTransaction,
	results: readonly TrackReadResult[]
): Promise<void> {
	const artworks = new Set(results.flatMap(({ artwork }) => artwork ?? []));
	const records = results.map(({ record }) => record);
	const paths = records.map(({ uri }) => uri);
	await insertArtworks(transaction, [...artworks]);
	await upsertTracks(transaction, records);
	await syncLibraryMembership(transaction, paths);
}
