import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { WriteAccess } from '@/src/application/ports/storage-permissions';
import { StorageError } from '@/src/domain/storage';

import { findDocumentUri, isTreeGrantRestricted } from './document-uri';

const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

/** Grants are read on each call, because the user can revoke one in the system settings. */
export function findGrantedUri(path: string): string | null {
	return findDocumentUri(path, SpindleStorage.getPersistedTreeUris());
}

export function getTreeAccess(directoryPath: string): WriteAccess {
	if (findGrantedUri(directoryPath)) return 'granted';
	return isTreeGrantRestricted(directoryPath, Number(Platform.Version)) ? 'restricted' : 'absent';
}

export function requireGrantedUri(path: string): string {
	const uri = findGrantedUri(path);
	if (uri) return uri;
	throw new StorageError(
		getTreeAccess(path) === 'restricted' ? 'restrictedLocation' : 'accessDenied',
		path
	);
}

/** Opens the system picker, which persists the grant. Resolves with null when the user cancels. */
export async function pickDirectory(initialUri?: string): Promise<Directory | null> {
	try {
		return await Directory.pickDirectoryAsync(initialUri);
	} catch (error) {
		if ((error as { code?: string }).code === PICKER_CANCELLED_CODE) return null;
		throw error;
	}
}
