import { Mutex, Semaphore } from 'async-mutex';

import type { ServiceContext } from '@/src/application/service-context';
import {
	deleteArtworks,
	getArtPath,
	getStoredSeedColor,
	getUnreferencedArtworks,
	insertArtwork,
	updateSeedColor,
} from '@/src/database/artwork/artwork-repository';

const MAX_THUMBNAIL_SIZE_PX = 720;
/** Each holds a decoded bitmap in memory. */
const MAX_CONCURRENT_THUMBNAIL_COUNT = 3;

export interface ArtworkService {
	/** Stores a downscaled copy, once for each distinct image, and resolves with its `artPath`. */
	storeImage(bytes: Uint8Array): Promise<string>;
	/** Resolves with the most prominent colour of a stored image as `#rrggbb`. */
	getSeedColor(artPath: string): Promise<string>;
	/** Deletes the images that no track and no art lookup references. */
	deleteUnreferencedImages(): Promise<void>;
}

type ArtworkDependencies = Pick<ServiceContext, 'sql' | 'imageProcessor'>;

export function createArtworkService({ sql, imageProcessor }: ArtworkDependencies): ArtworkService {
	// A caller stores an image before it writes the row that references it. The image is therefore
	// pinned, by digest, until a cleanup has seen such a row.
	const pinnedImages = new Map<string, Promise<string>>();
	const cleanupMutex = new Mutex();
	const thumbnailSemaphore = new Semaphore(MAX_CONCURRENT_THUMBNAIL_COUNT);

	async function saveImage(bytes: Uint8Array, digest: string): Promise<string> {
		try {
			const storedArtPath = await getArtPath(sql, digest);
			if (storedArtPath) return storedArtPath;

			const fileName = `${digest}.jpg`;
			const artPath = await thumbnailSemaphore.runExclusive(() =>
				imageProcessor.saveThumbnail(bytes, fileName, MAX_THUMBNAIL_SIZE_PX)
			);
			await sql.runTransaction((transaction) =>
				insertArtwork(transaction, { digest, artPath })
			);
			return artPath;
		} catch (error) {
			pinnedImages.delete(digest);
			throw error;
		}
	}

	async function deleteUnreferencedImages(): Promise<void> {
		const unreferencedArtworks = await sql.runTransaction(getUnreferencedArtworks);
		const unreferencedDigests = new Set(unreferencedArtworks.map(({ digest }) => digest));
		for (const digest of pinnedImages.keys()) {
			if (!unreferencedDigests.has(digest)) pinnedImages.delete(digest);
		}

		const unusedArtworks = unreferencedArtworks.filter(
			({ digest }) => !pinnedImages.has(digest)
		);
		if (unusedArtworks.length === 0) return;
		await sql.runTransaction((transaction) => deleteArtworks(transaction, unusedArtworks));
		for (const { artPath } of unusedArtworks) await imageProcessor.deleteThumbnail(artPath);
	}

	return {
		async storeImage(bytes) {
			const digest = await imageProcessor.computeDigest(bytes);
			await cleanupMutex.waitForUnlock();
			const pendingArtPath = pinnedImages.get(digest) ?? saveImage(bytes, digest);
			pinnedImages.set(digest, pendingArtPath);
			return pendingArtPath;
		},
		async getSeedColor(artPath) {
			const storedSeedColor = await getStoredSeedColor(sql, artPath);
			if (storedSeedColor) return storedSeedColor;

			const seedColor = await imageProcessor.extractSeedColor(artPath);
			await sql.runTransaction((transaction) =>
				updateSeedColor(transaction, artPath, seedColor)
			);
			return seedColor;
		},
		deleteUnreferencedImages: () =>
			cleanupMutex.runExclusive(async () => {
				await Promise.allSettled(pinnedImages.values());
				await deleteUnreferencedImages();
			}),
	};
}
