/**
 * Android ends the process without closing the connection. The WAL therefore stays on disk and the
 * next launch reads it, so it is kept short.
 */
export const INTERACTIVE_PRAGMAS = `
	PRAGMA cache_size = -16000;
	PRAGMA wal_autocheckpoint = 1000;
	PRAGMA journal_size_limit = 8000000;
`;

/** Consecutive batches rewrite many of the same index pages. No setting here affects durability. */
export const BULK_WRITE_PRAGMAS = `
	PRAGMA cache_size = -64000;
	PRAGMA wal_autocheckpoint = 16000;
	PRAGMA journal_size_limit = -1;
`;

/** The file journal must survive a power loss, which WAL guarantees only with `FULL`. */
export const CONNECTION_PRAGMAS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA foreign_keys = ON;
	${INTERACTIVE_PRAGMAS}
`;
