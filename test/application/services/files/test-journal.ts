import { Mutex } from 'async-mutex';

import type { FileStorage } from '@/src/application/ports/file-storage';
import { createFileJournal } from '@/src/application/services/files/file-journal';
import type { TestApp } from '@/test/support/test-app';

/** Creates a journal over the app's database; `Services` does not expose the app's own. */
export function createTestJournal(
	{ device, services, sql }: TestApp,
	storage: FileStorage = device.adapters.storage
) {
	const { artwork, changes } = services;
	return createFileJournal({
		...device.adapters,
		artwork,
		changes,
		sql,
		storage,
		storageMutex: new Mutex(),
	});
}
