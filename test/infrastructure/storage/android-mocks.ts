import { beforeEach, vi } from 'vitest';

import {
	fakeFileSystem,
	fakeLegacyFileSystem,
	fakeStorageModule,
	resetAndroidState,
} from '@/test/fakes/fake-android-storage';

// Import this module before the adapter under test.

export const mediaLibrary = {
	getAssetsAsync: vi.fn(),
	getPermissionsAsync: vi.fn(),
	requestPermissionsAsync: vi.fn(),
};
export const imagePicker = { launchImageLibraryAsync: vi.fn() };

vi.doMock('@/modules/spindle-storage/spindle-storage', () => fakeStorageModule);
vi.doMock('expo-file-system', () => fakeFileSystem);
vi.doMock('expo-file-system/legacy', () => fakeLegacyFileSystem);
vi.doMock('expo-image-picker', () => imagePicker);
vi.doMock('expo-media-library/legacy', () => mediaLibrary);
vi.doMock('react-native', () => ({ Platform: { Version: 33 } }));

beforeEach(() => {
	vi.restoreAllMocks();
	vi.resetAllMocks();
	resetAndroidState();
	mediaLibrary.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
	mediaLibrary.getAssetsAsync.mockResolvedValue({ assets: [], hasNextPage: false });
});
