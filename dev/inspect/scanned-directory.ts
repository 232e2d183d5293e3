import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeAdapters, type NodeAdapters } from '@/dev/node/node-adapters';
import { INTERNAL_ROOT } from '@/dev/volume-roots';
import { createServices, type Services } from '@/src/application/create-services';
import type { CollectionRef } from '@/src/domain/collection';
import type { Track } from '@/src/domain/track';

export interface InspectContext {
	readonly services: Services;
	readonly adapters: NodeAdapters;
}

/**
 * Starts the services with `hostDirectory` as the only volume, scans it and runs `inspect`. The
 * database and thumbnails go in a temporary directory that is deleted afterwards.
 */
export async function runOnScannedDirectory<Result>(
	hostDirectory: string,
	inspect: (context: InspectContext) => Promise<Result>
): Promise<Result> {
	if (!fs.statSync(hostDirectory, { throwIfNoEntry: false })?.isDirectory()) {
		throw new Error(`${hostDirectory} is not a directory`);
	}
	const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'spindle-inspect-'));
	const adapters = createNodeAdapters(dataDirectory, [
		{
			rootPath: INTERNAL_ROOT,
			hostPath: path.resolve(hostDirectory),
			name: 'Internal storage',
			isRemovable: false,
		},
	]);
	try {
		const services = createServices(adapters);
		await services.startup.start();
		await scanVolume(services);
		return await inspect({ services, adapters });
	} finally {
		adapters.database.close();
		fs.rmSync(dataDirectory, { recursive: true, force: true });
	}
}

export async function getTracks(
	{ catalog }: Services,
	collection: CollectionRef
): Promise<Track[]> {
	const trackIds = await catalog.getTrackIds(collection);
	const tracks = await Promise.all(trackIds.map((trackId) => catalog.getTrack(trackId)));
	return tracks.filter((track) => track !== null);
}

async function scanVolume({ libraries, scan }: Services): Promise<void> {
	await libraries.setDirectories(libraries.getActiveLibrary().id, [INTERNAL_ROOT]);
	const { outcome } = await scan.scanLibrary();
	if (outcome !== 'completed') throw new Error(`The scan ended with outcome ${outcome}`);
}
