import type { Services } from '@/src/application/create-services';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import type { GroupList } from '@/src/domain/catalog/library-list';
import type { FileProblem } from '@/src/domain/scan/scan-state';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';

import { getTracks, runOnScannedDirectory } from './scanned-directory';
import { createTrackReport, getRelativePath } from './track-report';

interface AlbumReport {
	readonly title: string | null;
	readonly albumArtist: string | null;
	readonly trackPaths: readonly string[];
}

export interface ScanReport {
	readonly tracks: readonly ReturnType<typeof createTrackReport>[];
	readonly albums: readonly AlbumReport[];
	readonly artists: readonly string[];
	/** Empty, damaged and unreadable files. Absent when there are none. */
	readonly problems?: readonly FileProblem[];
}

export function inspectScan(hostDirectory: string): Promise<ScanReport> {
	return runOnScannedDirectory(hostDirectory, async ({ services }) => {
		const tracks = await getTracks(services, { kind: 'library' });
		const albums = await getAllGroups(services, 'albums');
		const artists = await getAllGroups(services, 'artists');
		return {
			tracks: tracks.map(createTrackReport),
			albums: await Promise.all(albums.map((album) => createAlbumReport(services, album))),
			// The group with the empty key holds the tracks that have no artist.
			artists: artists.filter(({ key }) => key !== '').map(({ name }) => name),
			problems: createProblemReports(services),
		};
	});
}

function createProblemReports({ scan }: Services): FileProblem[] | undefined {
	const problems = scan.store.getState().lastResult?.problems ?? [];
	if (problems.length === 0) return undefined;
	return problems.map(({ path, reason }) => ({ path: getRelativePath({ uri: path }), reason }));
}

async function getAllGroups({ catalog }: Services, list: GroupList): Promise<CollectionSummary[]> {
	const range = { offset: 0, limit: await catalog.countGroups(list) };
	return catalog.getGroupPage(list, range, DEFAULT_SETTINGS.sortOrders[list]);
}

async function createAlbumReport(
	services: Services,
	album: CollectionSummary
): Promise<AlbumReport> {
	const tracks = await getTracks(services, album.collection);
	return {
		title: tracks[0]?.album ?? null,
		albumArtist: tracks[0]?.albumArtist ?? null,
		trackPaths: tracks.map(getRelativePath),
	};
}
