import {
	getGroupSummaries,
	GROUP_SORT_COLUMNS,
	selectGroups,
} from '@/src/database/catalog/group-queries';
import {
	countRows,
	getSortValueAtIndex,
	type RowSelection,
} from '@/src/database/catalog/query-helpers';
import { selectTracks, TRACK_SORT_COLUMNS } from '@/src/database/catalog/track-selections';
import type { SqlClient } from '@/src/database/sql-client';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { GROUP_KIND_BY_LIST } from '@/src/domain/catalog/group';
import type { GroupList, LibraryList, PageRange } from '@/src/domain/catalog/library-list';
import { formatSectionLabel } from '@/src/domain/catalog/section-label';
import type { SortOrder } from '@/src/domain/settings';

import { refreshGroups } from './refresh-groups';

export async function countGroups(sql: SqlClient, list: GroupList): Promise<number> {
	return countRows(sql, await selectCurrentGroups(sql, list));
}

export async function getGroupPage(
	sql: SqlClient,
	list: GroupList,
	range: PageRange,
	sortOrder?: SortOrder
): Promise<CollectionSummary[]> {
	return getGroupSummaries(sql, await selectCurrentGroups(sql, list, sortOrder), range);
}

export async function getSectionLabel(
	sql: SqlClient,
	list: LibraryList,
	index: number,
	{ field, isDescending }: SortOrder
): Promise<string | null> {
	const [sortColumns, items] =
		list === 'tracks'
			? [TRACK_SORT_COLUMNS, selectTracks({ kind: 'library' })]
			: [GROUP_SORT_COLUMNS, await selectCurrentGroups(sql, list)];
	const column = sortColumns[field];
	const row = await getSortValueAtIndex(sql, items, { column, isDescending }, index);
	return row && formatSectionLabel(field, row.value);
}

async function selectCurrentGroups(
	sql: SqlClient,
	list: GroupList,
	sortOrder?: SortOrder
): Promise<RowSelection> {
	const kind = GROUP_KIND_BY_LIST[list];
	await refreshGroups(sql, kind);
	return selectGroups(kind, sortOrder);
}
