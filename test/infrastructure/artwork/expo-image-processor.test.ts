import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createExpoImageProcessor } from '@/src/infrastructure/artwork/expo-image-processor';

const { fileUris, context, getColors } = vi.hoisted(() => ({
	fileUris: new Set<string>(),
	context: { renderAsync: vi.fn(), resize: vi.fn(), release: vi.fn() },
	getColors: vi.fn(),
}));

vi.mock('react-native-image-colors', () => ({ getColors }));
vi.mock('expo-image-manipulator', () => ({
	ImageManipulator: { manipulate: () => context },
	SaveFormat: { JPEG: 'jpeg' },
}));
vi.mock('expo-crypto', () => ({
	CryptoDigestAlgorithm: { SHA1: 'SHA-1' },
	digest: (algorithm: string, bytes: Uint8Array<ArrayBuffer>) =>
		crypto.subtle.digest(algorithm, bytes),
}));
vi.mock('expo-file-system', () => {
	class FakeEntry {
		uri: string;

		constructor(...parts: (string | FakeEntry)[]) {
			this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
		}
		get exists() {
			return fileUris.has(this.uri);
		}
		create() {}
		write() {
			fileUris.add(this.uri);
		}
		delete() {
			if (!fileUris.delete(this.uri)) throw new Error(`No file exists at uri ${this.uri}`);
		}
		async move(destination: FakeEntry) {
			this.delete();
			destination.write();
		}
	}
	return {
		File: FakeEntry,
		Directory: FakeEntry,
		Paths: { cache: 'file:///cache', document: 'file:///files' },
	};
});

const IMAGE_BYTES = new TextEncoder().encode('abc');
const imageProcessor = createExpoImageProcessor();

function setDecodedImage(width: number, height: number) {
	const saveAsync = async () => {
		fileUris.add('file:///cache/output.jpg');
		return { uri: 'file:///cache/output.jpg' };
	};
	const image = { width, height, saveAsync, release: vi.fn() };
	context.renderAsync.mockResolvedValue(image);
	return image;
}

beforeEach(() => {
	fileUris.clear();
	vi.resetAllMocks();
});

describe('Expo image processor', () => {
	it('returns the digest in hexadecimal', async () => {
		expect(await imageProcessor.computeDigest(IMAGE_BYTES)).toBe(
			'a9993e364706816aba3e25717850c26c9cd0d89d'
		);
	});

	it('leaves only the thumbnail, outside the cache directory', async () => {
		setDecodedImage(500, 500);

		const uri = await imageProcessor.saveThumbnail(IMAGE_BYTES, 'a.jpg', 720);

		expect(uri).toBe('file:///files/artwork/a.jpg');
		expect([...fileUris]).toEqual(['file:///files/artwork/a.jpg']);
	});

	it.each([
		[3000, 2000, [[{ width: 720 }]]],
		[600, 900, [[{ height: 720 }]]],
		[500, 500, []],
	])('limits the longer side of a %d by %d image', async (width, height, expectedCalls) => {
		setDecodedImage(width, height);

		await imageProcessor.saveThumbnail(IMAGE_BYTES, 'a.jpg', 720);

		expect(context.resize.mock.calls).toEqual(expectedCalls);
	});

	it('releases both decoded bitmaps', async () => {
		const image = setDecodedImage(3000, 3000);

		await imageProcessor.saveThumbnail(IMAGE_BYTES, 'a.jpg', 720);

		expect(image.release).toHaveBeenCalledTimes(2);
	});

	it('leaves no file after an undecodable image', async () => {
		context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

		await expect(imageProcessor.saveThumbnail(IMAGE_BYTES, 'a.jpg', 720)).rejects.toThrow(
			'Could not load'
		);
		expect([...fileUris]).toEqual([]);
	});

	it('accepts the deletion of an absent thumbnail', async () => {
		await expect(
			imageProcessor.deleteThumbnail('file:///files/artwork/a.jpg')
		).resolves.toBeUndefined();
	});

	it.each([
		['#FF7A45', '#FF7A45'],
		['#000000', '#808080'],
	])('derives the seed colour for vibrant swatch %s as %s', async (vibrant, expectedColor) => {
		getColors.mockResolvedValue({ platform: 'android', vibrant, average: '#808080' });

		expect(await imageProcessor.extractSeedColor('file:///files/artwork/a.jpg')).toBe(
			expectedColor
		);
	});
});
