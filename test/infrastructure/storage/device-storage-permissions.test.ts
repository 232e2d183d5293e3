import { describe, expect, it } from 'vitest';

import { mediaLibrary } from './android-mocks';

import { createDeviceStoragePermissions } from '@/src/infrastructure/storage/device-storage-permissions';
import { androidState, MUSIC_TREE_URI, PRIMARY_ROOT } from '@/test/fakes/fake-android-storage';

const permissions = createDeviceStoragePermissions();

describe('read access', () => {
	it.each([
		[{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
		[{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
		[{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
		[{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
	])('maps %j to %s', async (response, expectedStatus) => {
		mediaLibrary.getPermissionsAsync.mockResolvedValue(response);

		expect(await permissions.getReadStatus()).toBe(expectedStatus);
	});

	it('requests the audio permission only', async () => {
		mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

		await permissions.requestReadAccess();

		expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['audio']);
	});
});

describe('requestWriteAccess', () => {
	it('opens the picker at the directory', async () => {
		await permissions.requestWriteAccess(`${PRIMARY_ROOT}/Podcasts`);

		expect(androidState.initialPickerUri).toBe(
			'content://com.android.externalstorage.documents/document/primary%3APodcasts'
		);
	});

	it.each([
		['an ancestor', MUSIC_TREE_URI, 'granted'],
		['a sibling', `${MUSIC_TREE_URI}%2FJazz`, 'absent'],
		['nothing', null, 'absent'],
	])(
		'reports the access after the user picks %s',
		async (_description, pickedUri, expectedAccess) => {
			Object.assign(androidState, { treeUris: [], pickedUri });

			expect(await permissions.requestWriteAccess(`${PRIMARY_ROOT}/Music/Live`)).toBe(
				expectedAccess
			);
		}
	);
});
