import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getColors } from 'react-native-image-colors';

import type { ImageProcessor } from '@/src/application/ports/image-processor';
import { encodeHex } from '@/src/domain/encode-hex';

const ARTWORK_DIRECTORY_NAME = 'artwork';
const JPEG_QUALITY = 0.85;

/** What react-native-image-colors reports for a swatch that the image does not have. */
const ABSENT_SWATCH_PATTERN = /^#0+$/;

export function createExpoImageProcessor(): ImageProcessor {
	return {
		async computeDigest(bytes) {
			const hash = await digest(CryptoDigestAlgorithm.SHA1, bytes as Uint8Array<ArrayBuffer>);
			return encodeHex(new Uint8Array(hash));
		},
		async saveThumbnail(bytes, fileName, maxSizePx) {
			// Android may clear the cache directory, so only the temporary source goes there.
			const outputDirectory = new Directory(Paths.document, ARTWORK_DIRECTORY_NAME);
			outputDirectory.create({ idempotent: true });
			const outputFile = new File(outputDirectory, fileName);
			const sourceFile = new File(Paths.cache, `source-${fileName}`);
			try {
				sourceFile.write(bytes);
				const jpegUri = await saveDownscaledJpeg(sourceFile.uri, maxSizePx);
				await new File(jpegUri).move(outputFile, { overwrite: true });
				return outputFile.uri;
			} finally {
				deleteFileIfPresent(sourceFile);
			}
		},
		deleteThumbnail: async (uri) => deleteFileIfPresent(new File(uri)),
		async extractSeedColor(uri) {
			const colors = await getColors(uri);
			if (colors.platform !== 'android')
				throw new Error(`Unsupported platform ${colors.platform}`);
			return ABSENT_SWATCH_PATTERN.test(colors.vibrant) ? colors.average : colors.vibrant;
		},
	};
}

async function saveDownscaledJpeg(sourceUri: string, maxSizePx: number): Promise<string> {
	const context = ImageManipulator.manipulate(sourceUri);
	let sourceImage: ImageRef | undefined;
	let outputImage: ImageRef | undefined;
	try {
		sourceImage = await context.renderAsync();
		const { width, height } = sourceImage;
		if (Math.max(width, height) > maxSizePx) {
			context.resize(width >= height ? { width: maxSizePx } : { height: maxSizePx });
		}
		outputImage = await context.renderAsync();
		const { uri } = await outputImage.saveAsync({
			format: SaveFormat.JPEG,
			compress: JPEG_QUALITY,
		});
		return uri;
	} finally {
		// A scan decodes bitmaps faster than the garbage collector would free them.
		outputImage?.release();
		sourceImage?.release();
		context.release();
	}
}

function deleteFileIfPresent(file: File): void {
	if (file.exists) file.delete();
}
