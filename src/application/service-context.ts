import type { Mutex } from 'async-mutex';

import type { SqlClient } from '@/src/database/sql-client';

import type { Adapters } from './adapters';
import type { ChangeNotifier } from './change-notifier';
import type { SettingsStore } from './state/settings-store';

/** What every service may depend on. Each service declares its subset with `Pick`. */
export interface ServiceContext extends Omit<Adapters, 'database'> {
	readonly sql: SqlClient;
	readonly changes: ChangeNotifier;
	readonly settingsStore: SettingsStore;
	/** Held during a scan batch or a file change, so neither sees the other half done. Not reentrant. */
	readonly storageMutex: Mutex;
}
