import { createFakeStoragePermissions } from '@/dev/fakes/fake-storage-permissions';
import type { StoragePermissions } from '@/src/application/ports/storage-permissions';

import { previewOptions } from './preview-options';

const STORAGE_KEY = 'previewPermissions';

/** Grants each request unless the URL says otherwise, and remembers grants across reloads. */
export function createBrowserStoragePermissions(): StoragePermissions {
	const { access, writeAccess, databaseSnapshotUrl } = previewOptions;
	const permissions = createFakeStoragePermissions({
		readStatus: databaseSnapshotUrl ? 'granted' : 'undetermined',
		writeAccess: databaseSnapshotUrl ? 'granted' : 'absent',
		...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
		...((access === 'denied' || access === 'blocked') && {
			readStatus: access,
			readResponse: access,
		}),
		...((writeAccess === 'absent' || writeAccess === 'restricted') && {
			writeAccess,
			writeResponse: writeAccess,
		}),
	});

	const isStateFromUrl = access !== null || writeAccess !== null;
	if (!isStateFromUrl) {
		window.addEventListener('pagehide', () =>
			localStorage.setItem(STORAGE_KEY, JSON.stringify(permissions.state))
		);
	}
	return permissions;
}
