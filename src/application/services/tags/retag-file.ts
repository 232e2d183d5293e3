import type { RandomAccessFile } from '@/src/application/ports/file-storage';
import type { FileMetadata, TagStore } from '@/src/application/ports/tag-store';
import type { ServiceContext } from '@/src/application/service-context';
import { requireEntry } from '@/src/application/services/files/storage-checks';
import { isMidiFormat } from '@/src/domain/audio-format';
import { FileValidationError } from '@/src/domain/files/failure-reason';
import { getExtension } from '@/src/domain/path';
import { BYTES_PER_MEGABYTE, StorageError } from '@/src/domain/storage';
import { listMismatches, omitRedundantEdits } from '@/src/domain/tags/compare-tags';
import type { FileTags } from '@/src/domain/tags/file-tags';
import type { TagEdits } from '@/src/domain/tags/tag-edits';

/** A save holds the old and the new contents in memory. */
const MAX_FILE_MEGABYTES = 256;

export const REFUSAL_REASONS = {
	cloud: 'Songs in your online locker are read-only.',
	midi: "MIDI files can't hold tags.",
	tooLarge: `Tags can't be edited in files over ${MAX_FILE_MEGABYTES} MB.`,
	damaged: 'The file is damaged or incomplete.',
	unsafe: "Spindle can't safely write these tags to this file, so it was left as it is.",
} as const;

export type RetagDependencies = Pick<ServiceContext, 'storage' | 'tagStore'>;

/** Rejects with a `FileValidationError` for a file that no save could change. */
export async function readEditableTags(
	dependencies: RetagDependencies,
	path: string
): Promise<FileTags> {
	await requireEditableFile(dependencies, path);
	const file = await dependencies.storage.openFile(path);
	try {
		return (await readIntactMetadata(dependencies.tagStore, file, path)).tags;
	} finally {
		file.close();
	}
}

/** Returns the contents of `path` with `edits` applied, after reading them back to verify them. */
export async function createRetaggedBytes(
	dependencies: RetagDependencies,
	path: string,
	edits: TagEdits
): Promise<Uint8Array> {
	const { storage, tagStore } = dependencies;
	await requireEditableFile(dependencies, path);
	const originalBytes = await storage.readFile(path);
	const original = await readIntactMetadata(tagStore, openBytes(originalBytes), path);
	const fileEdits = omitRedundantEdits(edits, original.tags);

	try {
		const updatedBytes = await tagStore.applyTagEdits(
			originalBytes,
			getExtension(path),
			fileEdits
		);
		const updated = await readIntactMetadata(tagStore, openBytes(updatedBytes), path);
		const mismatches = listMismatches(original, fileEdits, updated);
		if (mismatches.length > 0)
			throw new Error(`Verification failed for ${mismatches.join(', ')}`);
		return updatedBytes;
	} catch (error) {
		throw new FileValidationError(REFUSAL_REASONS.unsafe, { cause: error });
	}
}

async function requireEditableFile({ storage }: RetagDependencies, path: string): Promise<void> {
	if (isMidiFormat(getExtension(path))) throw new FileValidationError(REFUSAL_REASONS.midi);
	const { sizeBytes } = await requireEntry(storage, path);
	if (sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
		throw new FileValidationError(REFUSAL_REASONS.tooLarge);
	}
}

async function readIntactMetadata(
	tagStore: TagStore,
	file: RandomAccessFile,
	path: string
): Promise<FileMetadata> {
	const metadata = await tagStore
		.readMetadata(file, getExtension(path), null)
		.catch((error: unknown) => {
			if (error instanceof StorageError) throw error;
			throw new FileValidationError(REFUSAL_REASONS.damaged, { cause: error });
		});
	if (metadata.isDamaged) throw new FileValidationError(REFUSAL_REASONS.damaged);
	return metadata;
}

function openBytes(bytes: Uint8Array): RandomAccessFile {
	return {
		sizeBytes: bytes.length,
		readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
		close() {},
	};
}
