import path from 'node:path';

import { createFakeFilePicker } from '@/dev/fakes/fake-file-picker';
import { createFakeLinkSource } from '@/dev/fakes/fake-link-source';
import { createFakeNetworkMonitor } from '@/dev/fakes/fake-network-monitor';
import { createFakeStoragePermissions } from '@/dev/fakes/fake-storage-permissions';
import { createMemoryStateStorage } from '@/dev/fakes/memory-state-storage';
import { createRecordingAudioEffects } from '@/dev/fakes/recording-audio-effects';
import { createRecordingLockScreenPublisher } from '@/dev/fakes/recording-lock-screen-publisher';
import { createRecordingWidgetPublisher } from '@/dev/fakes/recording-widget-publisher';
import type { Adapters } from '@/src/application/adapters';
import { createMusicMetadataTagStore } from '@/src/infrastructure/tags/music-metadata-tag-store';
import { createFakeArtSource } from '@/test/fakes/fake-art-source';
import { createFakeAudioEngine } from '@/test/fakes/fake-audio-engine';
import { createFakeCredentialStore } from '@/test/fakes/fake-credential-store';
import { createFakeLockerClient } from '@/test/fakes/fake-locker-client';

import type { HostVolume } from './host-volumes';
import { createNodeDatabase } from './node-database';
import { createNodeFileStorage } from './node-file-storage';
import { createNodeImageProcessor } from './node-image-processor';

export interface NodeAdapters extends Adapters {
	readonly database: ReturnType<typeof createNodeDatabase>;
	readonly stateStorage: ReturnType<typeof createMemoryStateStorage>;
	readonly storage: ReturnType<typeof createNodeFileStorage>;
	readonly permissions: ReturnType<typeof createFakeStoragePermissions>;
	readonly filePicker: ReturnType<typeof createFakeFilePicker>;
	readonly audioEngine: ReturnType<typeof createFakeAudioEngine>;
	readonly audioEffects: ReturnType<typeof createRecordingAudioEffects>;
	readonly networkMonitor: ReturnType<typeof createFakeNetworkMonitor>;
	readonly artSource: ReturnType<typeof createFakeArtSource>;
	readonly lockerClient: ReturnType<typeof createFakeLockerClient>;
	readonly widgetPublisher: ReturnType<typeof createRecordingWidgetPublisher>;
	readonly lockScreenPublisher: ReturnType<typeof createRecordingLockScreenPublisher>;
	readonly linkSource: ReturnType<typeof createFakeLinkSource>;
}

export function getDatabasePath(dataDirectory: string): string {
	return path.join(dataDirectory, 'spindle.db');
}

/** Real files, SQL, tags and images, with fakes for the rest. App data goes in `dataDirectory`. */
export function createNodeAdapters(
	dataDirectory: string,
	volumes: readonly HostVolume[]
): NodeAdapters {
	return {
		database: createNodeDatabase(getDatabasePath(dataDirectory)),
		stateStorage: createMemoryStateStorage(),
		storage: createNodeFileStorage(volumes),
		permissions: createFakeStoragePermissions(),
		tagStore: createMusicMetadataTagStore(),
		imageProcessor: createNodeImageProcessor(path.join(dataDirectory, 'artwork')),
		filePicker: createFakeFilePicker(),
		audioEngine: createFakeAudioEngine(),
		audioEffects: createRecordingAudioEffects({ isSupported: true }),
		networkMonitor: createFakeNetworkMonitor(),
		artSource: createFakeArtSource(),
		lockerClient: createFakeLockerClient(),
		credentialStore: createFakeCredentialStore(),
		widgetPublisher: createRecordingWidgetPublisher(),
		lockScreenPublisher: createRecordingLockScreenPublisher(),
		linkSource: createFakeLinkSource(),
	};
}
