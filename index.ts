import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createServices } from '@/src/application/create-services';
import { createExpoImageProcessor } from '@/src/infrastructure/artwork/expo-image-processor';
import {
	createDeviceAudio,
	registerPlaybackService,
} from '@/src/infrastructure/audio/device-audio';
import { createExpoDatabase } from '@/src/infrastructure/database/expo-database';
import { createDeviceLinkSource } from '@/src/infrastructure/links/device-link-source';
import { createDashClockPublisher } from '@/src/infrastructure/lock-screen/dashclock-publisher';
import { createDeviceNetwork } from '@/src/infrastructure/network/device-network';
import { createDeviceFilePicker } from '@/src/infrastructure/storage/device-file-picker';
import { createDeviceFileStorage } from '@/src/infrastructure/storage/device-file-storage';
import { createDeviceStoragePermissions } from '@/src/infrastructure/storage/device-storage-permissions';
import { createMusicMetadataTagStore } from '@/src/infrastructure/tags/music-metadata-tag-store';
import { createDeviceWidgetPublisher } from '@/src/infrastructure/widget/device-widget-publisher';
import { registerWidgetTask } from '@/src/infrastructure/widget/widget-task';

void SplashScreen.preventAutoHideAsync();

const services = createServices({
	database: createExpoDatabase(),
	stateStorage: AsyncStorage,
	storage: createDeviceFileStorage(),
	permissions: createDeviceStoragePermissions(),
	tagStore: createMusicMetadataTagStore(),
	imageProcessor: createExpoImageProcessor(),
	filePicker: createDeviceFilePicker(),
	widgetPublisher: createDeviceWidgetPublisher(),
	lockScreenPublisher: createDashClockPublisher(),
	linkSource: createDeviceLinkSource(),
	...createDeviceAudio(require('./assets/notification-icon.png')),
	...createDeviceNetwork(),
});

registerPlaybackService();
registerWidgetTask(services);
registerRootComponent(() => createElement(App, { services }));
