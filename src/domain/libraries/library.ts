import { z } from 'zod';

import type { DirectorySelection } from './directory-selection';

export const DEFAULT_LIBRARY_NAME = 'Phone';
export const MAX_LIBRARY_NAME_LENGTH = 40;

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
