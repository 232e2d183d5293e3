import type { SqlClient, SqlTransaction } from '@/src/database/sql-client';
import { upsertTracks } from '@/src/database/tracks/track-index-repository';
import { createId } from '@/src/domain/id';
import { getExtension } from '@/src/domain/path';
import { createTrackRecord, EMPTY_FILE_TAGS } from '@/src/domain/scan/track-record';
import type { FileTags } from '@/src/domain/tags/file-tags';
import type { Track } from '@/src/domain/track';

export const SEED_DIRECTORY = '/storage/emulated/0/Music';

const BATCH_SIZE = 2000;
const DEFAULT_DURATION_MS = 180_000;
const SIZE_BYTES = 4_000_000;

type SeedField = 'uri' | 'artist' | 'artPath' | 'rating' | 'playCount' | 'lastPlayedAt' | 'addedAt';

/** An omitted tag is absent. A `uri` that is not an absolute path makes a cloud track. */
export type TrackSeed = Partial<Omit<FileTags, 'artists'> & Pick<Track, SeedField>>;

/**
 * Indexes tracks that have no file into the active library, and resolves with their ids in order.
 * A scan removes them again.
 */
export async function seedTracks(sql: SqlClient, seeds: readonly TrackSeed[]): Promise<string[]> {
	const addedAt = Date.now();
	const trackIds: string[] = [];
	await sql.runTransaction(async (transaction) => {
		for (let offset = 0; offset < seeds.length; offset += BATCH_SIZE) {
			const batch = seeds.slice(offset, offset + BATCH_SIZE);
			trackIds.push(...(await seedBatch(transaction, batch, addedAt)));
		}
	});
	return trackIds;
}

async function seedBatch(transaction: SqlTransaction, batch: TrackSeed[], addedAt: number) {
	const seeds = batch.map((seed) => ({ uri: `${SEED_DIRECTORY}/${createId()}.mp3`, ...seed }));
	const seedsJson = JSON.stringify(seeds);
	const seededTracks = `json_each(?) AS seed CROSS JOIN tracks WHERE uri = seed.value ->> 'uri'`;

	await upsertTracks(transaction, seeds.map(createSeedRecord), addedAt);
	await transaction.runStatement(
		`UPDATE tracks SET rating = coalesce(value ->> 'rating', rating),
			play_count = coalesce(value ->> 'playCount', play_count),
			last_played_at = coalesce(value ->> 'lastPlayedAt', last_played_at),
			added_at = coalesce(value ->> 'addedAt', added_at)
		FROM json_each(?) WHERE uri = value ->> 'uri'`,
		[seedsJson]
	);
	await transaction.runStatement(
		`INSERT INTO library_tracks (track_id, library_row_id)
		SELECT tracks.id, (SELECT row_id FROM active_library) FROM ${seededTracks} AND source = 'local'
		ON CONFLICT DO NOTHING`,
		[seedsJson]
	);
	const rows = await transaction.getRows<{ id: string }>(
		`SELECT tracks.id FROM ${seededTracks} ORDER BY seed.key`,
		[seedsJson]
	);
	return rows.map(({ id }) => id);
}

function createSeedRecord({ uri, artist, artPath = null, ...tags }: TrackSeed & { uri: string }) {
	return createTrackRecord(
		{
			...EMPTY_FILE_TAGS,
			durationMs: DEFAULT_DURATION_MS,
			...tags,
			artists: artist ? [artist] : [],
		},
		{
			uri,
			source: uri.startsWith('/') ? 'local' : 'cloud',
			format: getExtension(uri) || 'mp3',
			sizeBytes: SIZE_BYTES,
			fileModifiedAt: 0,
			artPath,
			artSource: artPath ? 'embedded' : 'none',
		}
	);
}
