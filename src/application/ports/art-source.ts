import type { AlbumName } from '@/src/domain/art-fetch/album-name';

export interface ArtSource {
	/** Resolves with an encoded image, or null when none matches. Rejects with `NetworkError`. */
	findCover(album: AlbumName, signal?: AbortSignal): Promise<Uint8Array | null>;
}
