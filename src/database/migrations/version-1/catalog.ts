export const CATALOG_SCHEMA = `
	CREATE INDEX tracks_by_title ON tracks (title_sort_key);
`;
