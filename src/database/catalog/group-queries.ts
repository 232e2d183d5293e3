import type { SqlReader } from '@/src/database/sql-client';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { createGroupRef, getGroupName, type GroupKind } from '@/src/domain/catalog/group';
import type { PageRange, SortField } from '@/src/domain/catalog/library-list';
import type { SortOrder } from '@/src/domain/settings';
import type { TrackSource } from '@/src/domain/track';

import {
	buildPageQuery,
	getOrderTerm,
	IN_ACTIVE_LIBRARY,
	UNLIMITED_RANGE,
	type RowSelection,
} from './query-helpers';

export const LIBRARY_GROUPS = `group_summaries AS item WHERE ${IN_ACTIVE_LIBRARY}`;
const NAME_ORDER = `${getOrderTerm('item.sort_key', false)}, item.key`;

export const GROUP_SORT_COLUMNS: Readonly<Record<SortField, string>> = {
	title: 'item.sort_key',
	artist: 'item.artist_sort_key',
	year: 'item.year',
	addedAt: 'item.added_at',
	rating: 'item.rating',
	trackCount: 'item.track_count',
};

// A prime, so that multiplication modulo it permutes the values.
const SHUFFLE_MODULUS = 10_007;

interface GroupRow extends Omit<CollectionSummary, 'collection' | 'name' | 'artPaths' | 'isCloud'> {
	readonly kind: GroupKind;
	readonly name: string | null;
	readonly source: TrackSource | null;
	readonly artPathsJson: string;
}

export function selectGroups(kind: GroupKind, sortOrder?: SortOrder): RowSelection {
	return {
		source: `${LIBRARY_GROUPS} AND item.kind = ?`,
		parameters: [kind],
		orderBy: sortOrder ? getGroupOrder(sortOrder) : NAME_ORDER,
	};
}

function getGroupOrder({ field, isDescending }: SortOrder): string {
	if (field === 'title') return isDescending ? 'item.sort_key DESC, item.key DESC' : NAME_ORDER;
	const tieOrder = field === 'artist' ? `item.year NULLS LAST, ${NAME_ORDER}` : NAME_ORDER;
	return `${getOrderTerm(GROUP_SORT_COLUMNS[field], isDescending)}, ${tieOrder}`;
}

/** Like `selectGroups`, without the groups of tracks that lack the tag. */
export function selectNamedGroups(kind: GroupKind, sortOrder?: SortOrder): RowSelection {
	const groups = selectGroups(kind, sortOrder);
	return { ...groups, source: `${groups.source} AND item.sort_key IS NOT NULL` };
}

/** Orders albums pseudorandomly by `seed`, those with art first. */
export function selectShuffledAlbums(seed: number): RowSelection {
	return {
		...selectNamedGroups('album'),
		orderBy: `item.art_paths = '[]', (item.duration_ms * ?) % ${SHUFFLE_MODULUS}, item.key`,
		orderParameters: [seed],
	};
}

/** Selects the groups whose keys `keyQuery` returns in a column named `key`. */
function selectGroupsByKey(
	kind: GroupKind,
	keyQuery: string,
	keyParameters: RowSelection['parameters'],
	orderBy = NAME_ORDER
): RowSelection {
	return {
		source: `(${keyQuery}) AS requested CROSS JOIN ${LIBRARY_GROUPS}
			AND item.kind = ? AND item.key = requested.key`,
		parameters: [...keyParameters, kind],
		orderBy,
	};
}

export function selectGroup(kind: GroupKind, key: string): RowSelection {
	return selectGroupsByKey(kind, 'SELECT ? AS key', [key]);
}

export function selectAlbumsOfTracks(tracks: RowSelection): RowSelection {
	return selectGroupsByKey(
		'album',
		`SELECT DISTINCT item.album_key AS key FROM ${tracks.source}`,
		tracks.parameters,
		`item.year DESC, ${NAME_ORDER}`
	);
}

export function selectAlbumArtistsOfTracks(tracks: RowSelection): RowSelection {
	return selectGroupsByKey(
		'albumArtist',
		`SELECT DISTINCT item.album_artist_key AS key FROM ${tracks.source}`,
		tracks.parameters
	);
}

export function selectArtistsOfTrack(trackId: string): RowSelection {
	return selectGroupsByKey(
		'artist',
		'SELECT artist_key AS key, position FROM track_artists WHERE track_id = ?',
		[trackId],
		'requested.position'
	);
}

/** Sorts row ids only, and reads the columns of the requested page afterwards. */
export async function getGroupSummaries(
	sql: SqlReader,
	groups: RowSelection,
	range: PageRange = UNLIMITED_RANGE
): Promise<CollectionSummary[]> {
	const [pageQuery, parameters] = buildPageQuery('item.rowid AS row_id', groups, range);
	const rows = await sql.getRows<GroupRow>(
		`SELECT kind, key, name, artist, year, source, track_count AS trackCount,
			album_count AS albumCount, duration_ms AS durationMs, art_paths AS artPathsJson
		FROM (
			SELECT key AS position, value AS row_id
			FROM json_each((SELECT json_group_array(row_id) FROM (${pageQuery})))
		)
		CROSS JOIN group_summaries ON group_summaries.rowid = row_id
		ORDER BY position`,
		parameters
	);
	return rows.map(toCollectionSummary);
}

function toCollectionSummary({
	kind,
	name,
	source,
	artPathsJson,
	...fields
}: GroupRow): CollectionSummary {
	const collection = createGroupRef(kind, fields.key);
	return {
		...fields,
		collection,
		name: getGroupName(collection, name),
		artPaths: JSON.parse(artPathsJson) as string[],
		isCloud: source === 'cloud',
	};
}
