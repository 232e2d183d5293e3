import {
	getPermissionsAsync,
	requestPermissionsAsync,
	type PermissionResponse,
} from 'expo-media-library/legacy';
import { Linking } from 'react-native';

import type { StoragePermissions } from '@/src/application/ports/storage-permissions';
import type { PermissionStatus } from '@/src/domain/storage';

import { getInitialPickerUri } from './document-uri';
import { getTreeAccess, pickTreeUri } from './tree-grants';

const IS_WRITE_ONLY = false;

export function createDeviceStoragePermissions(): StoragePermissions {
	return {
		getReadStatus,
		requestReadAccess: async () =>
			toPermissionStatus(await requestPermissionsAsync(IS_WRITE_ONLY, ['audio'])),
		getWriteAccess: async (directoryPath) => getTreeAccess(directoryPath),
		async requestWriteAccess(directoryPath) {
			await pickTreeUri(getInitialPickerUri(directoryPath));
			// The user may have picked a directory that does not contain `directoryPath`.
			return getTreeAccess(directoryPath);
		},
		openSystemSettings: () => Linking.openSettings(),
	};
}

export async function getReadStatus(): Promise<PermissionStatus> {
	return toPermissionStatus(await getPermissionsAsync(IS_WRITE_ONLY, ['audio']));
}

function toPermissionStatus({
	granted,
	status,
	canAskAgain,
}: PermissionResponse): PermissionStatus {
	if (granted) return 'granted';
	if (status === 'undetermined') return 'undetermined';
	return canAskAgain ? 'denied' : 'blocked';
}
