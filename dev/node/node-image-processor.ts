import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';

import type { ImageProcessor } from '@/src/application/ports/image-processor';

const COLOR_SAMPLE_SIZE_PX = 6;
const CHANNEL_COUNT = 3;

/** Thumbnails are stored in `outputDirectory`, and their URIs start with `baseUri`. */
export function createNodeImageProcessor(
	outputDirectory: string,
	baseUri: string = pathToFileURL(outputDirectory).href
): ImageProcessor {
	const getHostPath = (uri: string): string => path.join(outputDirectory, path.basename(uri));

	return {
		computeDigest: async (bytes) => createHash('sha1').update(bytes).digest('hex'),
		async saveThumbnail(bytes, fileName, maxSizePx) {
			mkdirSync(outputDirectory, { recursive: true });
			await sharp(Buffer.from(bytes))
				.resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
				.jpeg()
				.toFile(getHostPath(fileName));
			return `${baseUri}/${fileName}`;
		},
		deleteThumbnail: (uri) => rm(getHostPath(uri), { force: true }),
		async extractSeedColor(uri) {
			const samples = await sharp(getHostPath(uri))
				.resize(COLOR_SAMPLE_SIZE_PX, COLOR_SAMPLE_SIZE_PX, { kernel: 'nearest' })
				.raw()
				.toBuffer();
			return `#${findMostSaturatedPixel(samples).toString('hex')}`;
		},
	};
}

function findMostSaturatedPixel(samples: Buffer): Buffer {
	const getChroma = (pixel: Buffer): number => Math.max(...pixel) - Math.min(...pixel);
	const pixels = Array.from({ length: samples.length / CHANNEL_COUNT }, (_, index) =>
		samples.subarray(index * CHANNEL_COUNT, (index + 1) * CHANNEL_COUNT)
	);
	return pixels.reduce((best, pixel) => (getChroma(pixel) > getChroma(best) ? pixel : best));
}
