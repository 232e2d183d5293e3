import type { StateStorage } from 'zustand/middleware';

import type { Database } from '@/src/database/database';

import type { ArtSource } from './ports/art-source';
import type { AudioEffects } from './ports/audio-effects';
import type { AudioEngine } from './ports/audio-engine';
import type { CredentialStore } from './ports/credential-store';
import type { FilePicker } from './ports/file-picker';
import type { FileStorage } from './ports/file-storage';
import type { ImageProcessor } from './ports/image-processor';
import type { LinkSource } from './ports/link-source';
import type { LockScreenPublisher } from './ports/lock-screen-publisher';
import type { LockerClient } from './ports/locker-client';
import type { NetworkMonitor } from './ports/network-monitor';
import type { StoragePermissions } from './ports/storage-permissions';
import type { TagStore } from './ports/tag-store';
import type { WidgetPublisher } from './ports/widget-publisher';

/** Everything that an entry point supplies to `createServices`. */
export interface Adapters {
	readonly database: Database;
	readonly stateStorage: StateStorage;
	readonly storage: FileStorage;
	readonly permissions: StoragePermissions;
	readonly tagStore: TagStore;
	readonly imageProcessor: ImageProcessor;
	readonly filePicker: FilePicker;
	readonly audioEngine: AudioEngine;
	readonly audioEffects: AudioEffects;
	readonly networkMonitor: NetworkMonitor;
	readonly artSource: ArtSource;
	readonly lockerClient: LockerClient;
	readonly credentialStore: CredentialStore;
	readonly widgetPublisher: WidgetPublisher;
	readonly lockScreenPublisher: LockScreenPublisher;
	readonly linkSource: LinkSource;
}
