import { Mutex, Semaphore } from 'async-mutex';

import type { ServiceContext } from '@/src/application/service-context';
import {
	deleteArtworks,
	getArtPath,
	getStoredSeedColor,
	getUnreferencedArtworks,
	insertArtworks,
	updateSeedColor,
	type StoredArtwork,
} from '@/src/database/artwork/artwork-repository';
import type { FileInfo } from '@/src/domain/storage';

const MAX_THUMBNAIL_SIZE_PX = 720;
/** Each holds a decoded bitmap in memory. */
const MAX_CONCURRENT_THUMBNAIL_COUNT = 3;

export interface ArtworkService {
	/** Stores a downscaled copy, once for each distinct image, and resolves with its `artPath`. */
	storeImage(bytes: Uint8Array): Promise<string>;
	/** Like `storeImage`, but leaves `insertArtworks` to the caller's own transaction. */
	saveThumbnail(bytes: Uint8Array): Promise<StoredArtwork>;
	/**
	 * Like `saveThumbnail`, but reads `file` only when its path, size or time is new. No cleanup may
	 * run before the caller has written its reference.
	 */
	saveFileThumbnail(file: FileInfo): Promise<StoredArtwork>;
	/** Resolves with the most prominent colour of a stored image as `#rrggbb`. */
	getSeedColor(artPath: string): Promise<string>;
	/** Deletes the images that no track and no art lookup references. */
	deleteUnreferencedImages(): Promise<void>;
}

type ArtworkDependencies = Pick<ServiceContext, 'sql' | 'storage' | 'imageProcessor'>;

export function createArtworkService({
	sql,
	storage,
	imageProcessor,
}: ArtworkDependencies): ArtworkService {
	// A caller stores an image before it writes the row that references it. The image is therefore
	// pinned, by digest, until a cleanup has seen such a row.
	const pinnedImages = new Map<string, Promise<StoredArtwork>>();
	const cleanupMutex = new Mutex();
	const thumbnailSemaphore = new Semaphore(MAX_CONCURRENT_THUMBNAIL_COUNT);
	const imageFileSemaphore = new Semaphore(MAX_CONCURRENT_THUMBNAIL_COUNT);

	async function findOrCreateArtwork(digest: string, bytes: Uint8Array): Promise<StoredArtwork> {
		try {
			const storedArtPath = await getArtPath(sql, digest);
			if (storedArtPath) return { digest, artPath: storedArtPath };

			const artPath = await thumbnailSemaphore.runExclusive(() =>
				imageProcessor.saveThumbnail(bytes, `${digest}.jpg`, MAX_THUMBNAIL_SIZE_PX)
			);
			return { digest, artPath };
		} catch (error) {
			pinnedImages.delete(digest);
			throw error;
		}
	}

	async function saveThumbnail(bytes: Uint8Array): Promise<StoredArtwork> {
		const digest = await imageProcessor.computeDigest(bytes);
		await cleanupMutex.waitForUnlock();
		const pendingArtwork = pinnedImages.get(digest) ?? findOrCreateArtwork(digest, bytes);
		pinnedImages.set(digest, pendingArtwork);
		return pendingArtwork;
	}

	async function deleteUnreferencedImages(): Promise<void> {
		const pinnedArtworks = (await Promise.allSettled(pinnedImages.values())).flatMap(
			(result) => (result.status === 'fulfilled' ? result.value : [])
		);
		const unreferencedArtworks = await sql.runTransaction(async (transaction) => {
			// After a failed transaction an image has no row, and no cleanup would find its file.
			await insertArtworks(transaction, pinnedArtworks);
			return getUnreferencedArtworks(transaction);
		});
		const unreferencedDigests = new Set(unreferencedArtworks.map(({ digest }) => digest));
		for (const { digest } of pinnedArtworks) {
			if (!unreferencedDigests.has(digest)) pinnedImages.delete(digest);
		}

		const pinnedPaths = new Set(pinnedArtworks.map(({ artPath }) => artPath));
		const unusedArtworks = unreferencedArtworks.filter(
			({ artPath }) => !pinnedPaths.has(artPath)
		);
		if (unusedArtworks.length === 0) return;
		await sql.runTransaction((transaction) => deleteArtworks(transaction, unusedArtworks));
		for (const { artPath } of unusedArtworks) await imageProcessor.deleteThumbnail(artPath);
	}

	return {
		saveThumbnail,
		async saveFileThumbnail({ path, sizeBytes, modifiedAt }) {
			const fileKey = new TextEncoder().encode([path, sizeBytes, modifiedAt].join('\0'));
			const digest = await imageProcessor.computeDigest(fileKey);
			const storedArtPath = await getArtPath(sql, digest);
			if (storedArtPath) return { digest, artPath: storedArtPath };

			const { artPath } = await imageFileSemaphore.runExclusive(() =>
				storage.readFile(path).then(saveThumbnail)
			);
			return { digest, artPath };
		},
		async storeImage(bytes) {
			const artwork = await saveThumbnail(bytes);
			await sql.runTransaction((transaction) => insertArtworks(transaction, [artwork]));
			return artwork.artPath;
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
		deleteUnreferencedImages: () => cleanupMutex.runExclusive(deleteUnreferencedImages),
	};
}
