import type { ArtSource } from '@/src/application/ports/art-source';
import type { AlbumName } from '@/src/domain/art-fetch/album-name';

export interface FakeArtSource extends ArtSource {
	/** The outcome for each album title. Any other title has no match. */
	readonly results: Map<string, Uint8Array | Error>;
	readonly requestedAlbums: AlbumName[];
}

export function createFakeArtSource(): FakeArtSource {
	const results = new Map<string, Uint8Array | Error>();
	const requestedAlbums: AlbumName[] = [];

	return {
		results,
		requestedAlbums,
		async findCover({ title, artist }) {
			requestedAlbums.push({ title, artist });
			const result = results.get(title) ?? null;
			if (result instanceof Error) throw result;
			return result;
		},
	};
}
