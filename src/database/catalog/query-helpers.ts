import type { SqlValue } from '@/src/database/database';
import type { SqlReader } from '@/src/database/sql-client';
import type { PageRange } from '@/src/domain/catalog/library-list';

/** An ordered set of rows. `source` is a FROM clause, with its WHERE, that names them `item`. */
export interface RowSelection {
	readonly source: string;
	readonly parameters: readonly SqlValue[];
	readonly orderBy: string;
	readonly orderParameters?: readonly SqlValue[];
	/** Reads a stored `rowCount`, in place of counting the rows of `source`. */
	readonly countQuery?: string;
}

/** SQLite reads a negative LIMIT as no limit. */
export const UNLIMITED_RANGE: PageRange = { offset: 0, limit: -1 };

export const IN_ACTIVE_LIBRARY = 'item.library_row_id = (SELECT row_id FROM active_library)';

/** Returns an ORDER BY term that puts absent values last in both directions. */
export function getOrderTerm(column: string, isDescending: boolean): string {
	return `${column} ${isDescending ? 'DESC' : 'ASC'} NULLS LAST`;
}

export async function countRows(sql: SqlReader, selection: RowSelection): Promise<number> {
	const row = await sql.getRow<{ rowCount: number }>(
		selection.countQuery ?? `SELECT count(*) AS rowCount FROM ${selection.source}`,
		selection.parameters
	);
	return row?.rowCount ?? 0;
}

export function buildPageQuery(
	columns: string,
	{ source, parameters, orderBy, orderParameters = [] }: RowSelection,
	{ offset, limit }: PageRange
): [query: string, parameters: SqlValue[]] {
	return [
		`SELECT ${columns} FROM ${source} ORDER BY ${orderBy} LIMIT ? OFFSET ?`,
		[...parameters, ...orderParameters, limit, offset],
	];
}

/** Ties cannot change the value, so they are not sorted. Resolves with null beyond the last row. */
export function getSortValueAtIndex(
	sql: SqlReader,
	selection: RowSelection,
	{ column, isDescending }: { readonly column: string; readonly isDescending: boolean },
	index: number
): Promise<{ readonly value: SqlValue } | null> {
	const sortedRows = { ...selection, orderBy: getOrderTerm(column, isDescending) };
	return sql.getRow(
		...buildPageQuery(`${column} AS value`, sortedRows, { offset: index, limit: 1 })
	);
}
