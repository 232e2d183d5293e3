export type SqlValue = string | number | null;

/** Port to one SQLite connection, opened on first use. Parameters bind to `?` placeholders. */
export interface Database {
	/** Runs one or more statements that take no parameters. */
	executeScript(sql: string): Promise<void>;
	/**
	 * Runs a statement that returns no rows, and resolves with the number of changed rows. Each
	 * distinct `sql` stays compiled, so values belong in `parameters`.
	 */
	runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
	getRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}
