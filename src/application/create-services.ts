import { Mutex } from 'async-mutex';

import { migrateDatabase } from '@/src/database/migrations/migrate-database';
import { createSqlClient } from '@/src/database/sql-client';

import type { Adapters } from './adapters';
import { createChangeNotifier, type ChangeNotifier } from './change-notifier';
import type { ServiceContext } from './service-context';
import { createAccessService, type AccessService } from './services/access/access-service';
import {
	createArtFetchService,
	type ArtFetchService,
} from './services/art-fetch/art-fetch-service';
import { createArtworkService, type ArtworkService } from './services/artwork/artwork-service';
import { createBackupService, type BackupService } from './services/backup/backup-service';
import {
	createBlacklistService,
	type BlacklistService,
} from './services/blacklist/blacklist-service';
import { createCatalogService, type CatalogService } from './services/catalog/catalog-service';
import {
	createEqualizerService,
	type EqualizerService,
} from './services/equalizer/equalizer-service';
import { createFileJournal } from './services/files/file-journal';
import { createFileService, type FileService } from './services/files/file-service';
import { createLibraryService, type LibraryService } from './services/libraries/library-service';
import { createLinkService, type LinkService } from './services/links/link-service';
import { createLockScreenService } from './services/lock-screen/lock-screen-service';
import { createLockerService, type LockerService } from './services/locker/locker-service';
import { createPlaybackService, type PlaybackService } from './services/playback/playback-service';
import { createPlaylistService, type PlaylistService } from './services/playlists/playlist-service';
import { createScanService, type ScanService } from './services/scan/scan-service';
import {
	createOptionalStep,
	createStartupService,
	type StartupService,
} from './services/startup/startup-service';
import { createTagService, type TagService } from './services/tags/tag-service';
import { createWidgetService, type WidgetService } from './services/widget/widget-service';
import { createSettingsStore, type SettingsStore } from './state/settings-store';

export interface Services {
	readonly changes: ChangeNotifier;
	readonly settingsStore: SettingsStore;
	readonly startup: StartupService;
	readonly access: AccessService;
	readonly artFetch: ArtFetchService;
	readonly artwork: ArtworkService;
	readonly backup: BackupService;
	readonly blacklist: BlacklistService;
	readonly catalog: CatalogService;
	readonly equalizer: EqualizerService;
	readonly files: FileService;
	readonly libraries: LibraryService;
	readonly links: LinkService;
	readonly locker: LockerService;
	readonly playback: PlaybackService;
	readonly playlists: PlaylistService;
	readonly scan: ScanService;
	readonly tags: TagService;
	readonly widget: WidgetService;
}

/** Connects the services to each other. Nothing is read or written until `startup.start()`. */
export function createServices({ database, ...adapters }: Adapters): Services {
	const changes = createChangeNotifier();
	const settingsStore = createSettingsStore(adapters.stateStorage);
	const context: ServiceContext = {
		...adapters,
		sql: createSqlClient(database),
		changes,
		settingsStore,
		storageMutex: new Mutex(),
	};

	const access = createAccessService(context);
	const artwork = createArtworkService(context);
	const libraries = createLibraryService(context);
	const catalog = createCatalogService(context);
	const fileJournal = createFileJournal({ ...context, artwork });
	const scan = createScanService({ ...context, access, artwork, libraries, fileJournal });
	const blacklist = createBlacklistService({ ...context, catalog });
	const locker = createLockerService({ ...context, artwork });
	const artFetch = createArtFetchService({ ...context, artwork });
	const playback = createPlaybackService({ ...context, catalog, locker });
	const equalizer = createEqualizerService({ ...context, playback });
	const files = createFileService({ ...context, catalog, libraries, fileJournal, scan });
	const tags = createTagService({ ...context, catalog, fileJournal });
	const playlists = createPlaylistService({ ...context, catalog });
	const backup = createBackupService({ ...context, scan });
	const widget = createWidgetService({ ...context, artwork, playback });
	const lockScreen = createLockScreenService({ ...context, playback });
	const links = createLinkService({ ...context, artwork, playback });

	const startup = createStartupService([
		() => settingsStore.loadState(),
		() => migrateDatabase(database),
		() => libraries.start(),
		() => access.start(),
		() => fileJournal.recoverOperations(),
		createOptionalStep('locker', () => locker.start()),
		() => playback.start(),
		createOptionalStep('equalizer', () => equalizer.start()),
		createOptionalStep('widget', () => widget.start()),
		createOptionalStep('lockScreen', () => lockScreen.start()),
		createOptionalStep('artFetch', () => artFetch.start()),
	]);

	return {
		changes,
		settingsStore,
		startup,
		access,
		artFetch,
		artwork,
		backup,
		blacklist,
		catalog,
		equalizer,
		files,
		libraries,
		links,
		locker,
		playback,
		playlists,
		scan,
		tags,
		widget,
	};
}
