import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { createBufferedFile } from '@/src/infrastructure/tags/buffered-file';

const SIZE_BYTES = 500_000;
const CONTENTS = new Uint8Array(SIZE_BYTES).map((_byte, index) => index % 251);

function createFixture() {
	const readBytes = vi.fn(async (offset: number, length: number) =>
		CONTENTS.subarray(offset, offset + length)
	);
	const file = createBufferedFile({ sizeBytes: SIZE_BYTES, readBytes, close() {} });
	return { file, readBytes };
}

describe('a buffered file', () => {
	it('returns the bytes of the file for any sequence of ranges', async () => {
		const range = fc.tuple(fc.nat(SIZE_BYTES + 100), fc.nat(100_000));

		const property = fc.asyncProperty(fc.array(range, { minLength: 10 }), async (ranges) => {
			const { file } = createFixture();
			for (const [offset, length] of ranges) {
				const bytes = await file.readBytes(offset, length);
				expect(Buffer.compare(bytes, CONTENTS.subarray(offset, offset + length))).toBe(0);
			}
		});

		await fc.assert(property, { seed: 1 });
	});

	it('serves 500 sequential reads from 6 storage calls', async () => {
		const { file, readBytes } = createFixture();

		for (let offset = 0; offset < SIZE_BYTES; offset += 1000)
			await file.readBytes(offset, 1000);

		expect(readBytes).toHaveBeenCalledTimes(6);
	});
});
