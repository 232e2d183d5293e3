import { isSupportedAudioPath } from '@/src/domain/audio-format';
import { getExtension } from '@/src/domain/path';
import type { FileInfo } from '@/src/domain/storage';

const MAX_NAME_SIZE_BYTES = 255;
/** Android replaces these with "_" on every volume, because FAT cannot store them. */
const RESERVED_CHARACTER = /["*/:<>?\\|]/;
const CONTROL_CHARACTER = /[\u0000-\u001f\u007f]/;

export function hasReservedCharacter(name: string): boolean {
	return RESERVED_CHARACTER.test(name) || CONTROL_CHARACTER.test(name);
}

/** Returns why `name` is not a valid entry name, worded for users, or null. */
export function validateEntryName(name: string): string | null {
	if (name === '') return 'Enter a name';
	if (name === '.' || name === '..') return `“${name}” can't be used as a name`;
	const reservedCharacter = RESERVED_CHARACTER.exec(name)?.[0];
	if (reservedCharacter) return `A name can't contain “${reservedCharacter}”`;
	if (CONTROL_CHARACTER.test(name)) return "A name can't contain tabs or line breaks";
	if (name.startsWith('.')) return 'A name that starts with a dot would be hidden';
	if (name.endsWith('.')) return "A name can't end with a dot";
	if (new TextEncoder().encode(name).length > MAX_NAME_SIZE_BYTES) return 'This name is too long';
	return null;
}

/** Appends an audio file's extension when `newName` lacks it, because it determines the format. */
export function preserveAudioExtension(entry: FileInfo, newName: string): string {
	if (entry.isDirectory || !isSupportedAudioPath(entry.path)) return newName;
	const extension = getExtension(entry.path);
	return getExtension(newName) === extension ? newName : `${newName}.${extension}`;
}
