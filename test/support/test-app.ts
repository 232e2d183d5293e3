import { createNodeAdapters } from '@/dev/node/node-adapters';
import type { Adapters } from '@/src/application/adapters';
import { createServices } from '@/src/application/create-services';
import { createSqlClient } from '@/src/database/sql-client';

import { addCleanupTask } from './cleanup';
import { createTestDevice } from './test-device';

export type TestApp = ReturnType<typeof createTestApp>;

/**
 * Creates the real services as a new app process on `device`. It closes the previous process's
 * database connection and replaces the adapters in `device.adapters` that hold no persistent state.
 */
export function createTestApp(device = createTestDevice(), overrides: Partial<Adapters> = {}) {
	device.adapters.database.close();
	const { database, audioEngine, audioEffects } = createNodeAdapters(
		device.rootDirectory,
		device.volumes
	);
	const adapters = { ...device.adapters, database, audioEngine, audioEffects };
	device.adapters = adapters;
	addCleanupTask(() => adapters.database.close());

	const services = createServices({ ...adapters, ...overrides });
	return { services, device, sql: createSqlClient(adapters.database) };
}

export async function startTestApp(...options: Parameters<typeof createTestApp>) {
	const app = createTestApp(...options);
	await app.services.startup.start();
	return app;
}

/** Makes `directoryPaths` the active library's directories and scans them. */
export async function scanDirectories({ services }: TestApp, directoryPaths: string[]) {
	const library = await services.libraries.getActiveLibrary();
	await services.libraries.setDirectories(library.id, directoryPaths);
	return services.scan.scanLibrary();
}
