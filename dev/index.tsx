import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { use, type ReactElement } from 'react';

import { App } from '@/app/app';
import { createServices } from '@/src/application/create-services';
import { createMusicMetadataTagStore } from '@/src/infrastructure/tags/music-metadata-tag-store';

import { installBackButton } from './browser/back-button';
import { suppressClickAfterDrag } from './browser/drag-click';
import { createBrowserAudioEngine } from './browser/browser-audio-engine';
import { createBrowserCredentialStore } from './browser/browser-credential-store';
import { createBrowserDatabase } from './browser/browser-database';
import { createBrowserFilePicker } from './browser/browser-file-picker';
import { createBrowserFileStorage } from './browser/browser-file-storage';
import { createBrowserImageProcessor } from './browser/browser-image-processor';
import { createBrowserLinkSource } from './browser/browser-link-source';
import { createBrowserStoragePermissions } from './browser/browser-storage-permissions';
import { createCannedArtSource } from './browser/canned-art-source';
import { createCannedLockerClient } from './browser/canned-locker-client';
import { installFontScale } from './browser/font-scale';
import { PREVIEW_FONTS } from './browser/preview-fonts';
import { previewOptions } from './browser/preview-options';
import { acquireTabLock } from './browser/tab-lock';
import { createFakeNetworkMonitor } from './fakes/fake-network-monitor';
import { createRecordingAudioEffects } from './fakes/recording-audio-effects';
import { createRecordingLockScreenPublisher } from './fakes/recording-lock-screen-publisher';
import { createRecordingWidgetPublisher } from './fakes/recording-widget-publisher';

const services = createServices({
	database: createBrowserDatabase(),
	stateStorage: AsyncStorage,
	storage: createBrowserFileStorage(),
	permissions: createBrowserStoragePermissions(),
	tagStore: createMusicMetadataTagStore(),
	imageProcessor: createBrowserImageProcessor(),
	filePicker: createBrowserFilePicker(),
	audioEngine: createBrowserAudioEngine(),
	audioEffects: createRecordingAudioEffects({ isSupported: previewOptions.areEffectsSupported }),
	networkMonitor: createFakeNetworkMonitor(previewOptions.isOffline ? 'offline' : 'wifi'),
	artSource: createCannedArtSource(),
	lockerClient: createCannedLockerClient(),
	credentialStore: createBrowserCredentialStore(),
	widgetPublisher: createRecordingWidgetPublisher(),
	lockScreenPublisher: createRecordingLockScreenPublisher(),
	linkSource: createBrowserLinkSource(),
});

installBackButton();
suppressClickAfterDrag();
installFontScale();
const pageSetup = Promise.all([acquireTabLock(), loadAsync(PREVIEW_FONTS)]);

function Preview(): ReactElement {
	const [hasTabLock] = use(pageSetup);
	if (!hasTabLock) return <p>The preview is open in another tab. Close that tab and reload.</p>;
	return <App services={services} />;
}

registerRootComponent(Preview);
