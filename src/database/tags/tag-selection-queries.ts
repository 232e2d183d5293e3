import type { SqlReader } from '@/src/database/sql-client';
import { TAG_FIELDS, type TagField } from '@/src/domain/tags/tag-fields';
import type { TagSummary } from '@/src/domain/tags/tag-selection';

const IS_SELECTED = 'id IN (SELECT value FROM json_each(?))';
const IS_EDITABLE = `${IS_SELECTED} AND source = 'local' AND format NOT IN ('mid', 'midi')`;
const EMBEDDED_ART_PATH = "iif(art_source = 'embedded', art_path, NULL)";

/** Each field's tag value, without the fallbacks that lists show. */
const TAG_EXPRESSIONS: Readonly<Record<TagField, string>> = {
	title: 'iif(is_title_inferred, NULL, title)',
	artist: 'artist',
	albumArtist: 'iif(is_album_artist_inferred, NULL, album_artist)',
	album: 'album',
	genre: 'genre',
	year: 'year',
	trackNumber: 'track_number',
	discNumber: 'disc_number',
	lyrics: 'embedded_lyrics',
};

type SummaryRow = Omit<TagSummary, 'mixedFields' | 'isCoverMixed'> &
	Readonly<Record<TagField | 'cover', number>>;

function selectIsMixed(expression: string, alias: string): string {
	return `min(ifnull(${expression}, '')) <> max(ifnull(${expression}, '')) AS ${alias}`;
}

/** Resolves with null when none of `trackIds` is editable. */
export async function summarizeTags(
	sql: SqlReader,
	trackIds: readonly string[]
): Promise<TagSummary | null> {
	const row = await sql.getRow<SummaryRow>(
		`SELECT count(*) AS fileCount, sum(duration_ms) AS durationMs, sum(size_bytes) AS sizeBytes,
			min(${EMBEDDED_ART_PATH}) AS coverUri, ${selectIsMixed(EMBEDDED_ART_PATH, 'cover')},
			${TAG_FIELDS.map((field) => selectIsMixed(TAG_EXPRESSIONS[field], field)).join(', ')}
		FROM tracks LEFT JOIN track_lyrics ON track_id = id WHERE ${IS_EDITABLE}`,
		[JSON.stringify(trackIds)]
	);
	if (!row?.fileCount) return null;

	const { fileCount, durationMs, sizeBytes, coverUri } = row;
	const mixedFields = TAG_FIELDS.filter((field) => row[field] === 1);
	return {
		fileCount,
		durationMs,
		sizeBytes,
		coverUri,
		mixedFields,
		isCoverMixed: row.cover === 1,
	};
}

export function listEditablePaths(
	sql: SqlReader,
	trackIds: readonly string[],
	limit: number
): Promise<string[]> {
	return sql.getValues(`SELECT uri FROM tracks WHERE ${IS_EDITABLE} LIMIT ?`, [
		JSON.stringify(trackIds),
		limit,
	]);
}

export function listEditableDirectories(
	sql: SqlReader,
	trackIds: readonly string[]
): Promise<string[]> {
	return sql.getValues(`SELECT DISTINCT directory_path FROM tracks WHERE ${IS_EDITABLE}`, [
		JSON.stringify(trackIds),
	]);
}

export function listLocalPaths(sql: SqlReader, trackIds: readonly string[]): Promise<string[]> {
	return sql.getValues(
		`SELECT uri FROM tracks WHERE ${IS_SELECTED} AND source = 'local' ORDER BY uri`,
		[JSON.stringify(trackIds)]
	);
}

export function listCloudTitles(sql: SqlReader, trackIds: readonly string[]): Promise<string[]> {
	return sql.getValues(`SELECT title FROM tracks WHERE ${IS_SELECTED} AND source = 'cloud'`, [
		JSON.stringify(trackIds),
	]);
}

export function listBlacklistedTrackIds(
	sql: SqlReader,
	directoryPaths: readonly string[]
): Promise<string[]> {
	return sql.getValues(
		`SELECT id FROM tracks
		WHERE directory_path IN (SELECT value FROM json_each(?)) AND EXISTS (
			SELECT 1 FROM track_blacklist_keys CROSS JOIN blacklist_entries USING (type, key)
			WHERE track_id = tracks.id
		)`,
		[JSON.stringify(directoryPaths)]
	);
}
