/**
 * `digest` identifies a source image by its bytes, or an image file by its path, size and time.
 * Identical images share one `art_path`.
 */
export const ARTWORK_SCHEMA = `
	CREATE TABLE artworks (
		digest TEXT PRIMARY KEY NOT NULL,
		art_path TEXT NOT NULL,
		seed_color TEXT
	);
	CREATE INDEX artworks_by_art_path ON artworks (art_path);
`;
