import { StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { WriteAccess } from '@/src/application/ports/storage-permissions';
import { StorageError } from '@/src/domain/storage';

import { findDocumentUri, isTreeGrantRestricted } from './document-uri';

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

/**
 * Opens the system picker, which persists the grant. Resolves with null when the user cancels.
 * `Directory.pickDirectoryAsync` cannot serialize `initialUri` when Android destroys the activity.
 */
export async function pickTreeUri(initialUri?: string): Promise<string | null> {
	const result = await StorageAccessFramework.requestDirectoryPermissionsAsync(initialUri);
	return result.granted ? result.directoryUri : null;
}
