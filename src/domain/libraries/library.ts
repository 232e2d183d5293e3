import { z } from 'zod';

import { getGroupingKey } from '@/src/domain/text-keys';

import type { DirectorySelection } from './directory-selection';

export const DEFAULT_LIBRARY_NAME = 'Phone';
const MAX_LIBRARY_NAME_LENGTH = 40;

export const libraryNameSchema = z
	.string()
	.trim()
	.min(1, 'Enter a name')
	.max(MAX_LIBRARY_NAME_LENGTH, `Use ${MAX_LIBRARY_NAME_LENGTH} characters or fewer`);

export interface Library extends DirectorySelection {
	readonly id: string;
	readonly name: string;
	readonly isActive: boolean;
	readonly createdAt: number;
	/** The end of the last complete scan. */
	readonly lastScannedAt: number | null;
}

export function selectActiveLibrary(libraries: readonly Library[]): Library {
	const activeLibrary = libraries.find((library) => library.isActive);
	if (!activeLibrary)
		throw new Error(`No library is active for libraryCount ${libraries.length}`);
	return activeLibrary;
}

export function hasAnyDirectory(libraries: readonly Library[]): boolean {
	return libraries.some((library) => library.directories.length > 0);
}

/** Returns the message to show under the name field, or null when `name` is valid. */
export function getLibraryNameError(
	name: string,
	otherLibraries: readonly Library[]
): string | null {
	if (otherLibraries.some((library) => getGroupingKey(library.name) === getGroupingKey(name))) {
		return 'You already have a library with this name';
	}
	return libraryNameSchema.safeParse(name).error?.issues[0]?.message ?? null;
}
