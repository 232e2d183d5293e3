import path from 'node:path';

import { getDefaultVolumes } from '@/dev/node/host-volumes';
import { createNodeAdapters } from '@/dev/node/node-adapters';
import { createNodeImageProcessor } from '@/dev/node/node-image-processor';
import { createServices } from '@/src/application/create-services';

import type { Preview } from './preview-test';

/** Scans `directoryPaths` with the app's services in Node. Returns the path of the database file. */
export async function createDatabaseSnapshot(
	{ storageDirectory, storageServerUrl }: Preview,
	directoryPaths: readonly string[]
) {
	const snapshotPath = path.join(storageDirectory, 'snapshot.db');
	const adapters = createNodeAdapters(storageDirectory, getDefaultVolumes(storageDirectory));
	const imageProcessor = createNodeImageProcessor(
		path.join(storageDirectory, 'artwork'),
		`${storageServerUrl}/artwork`
	);
	const { startup, libraries, scan } = createServices({ ...adapters, imageProcessor });

	await startup.start();
	await libraries.setDirectories(libraries.getActiveLibrary().id, directoryPaths);
	await scan.scanLibrary();
	await adapters.database.runStatement('VACUUM INTO ?', [snapshotPath]);
	adapters.database.close();
	return snapshotPath;
}
