/** One row for each distinct source image. */
export const ARTWORK_SCHEMA = `
	CREATE TABLE artworks (
		digest TEXT PRIMARY KEY NOT NULL,
		art_path TEXT NOT NULL UNIQUE,
		seed_color TEXT
	);
`;
