import { createLockerTrack } from '@/test/fakes/fake-locker-client';
import { createCatalogFixture, FIRST_PAGE, LIBRARY } from '@/test/support/catalog-fixture';
import { connectLocker } from '@/test/support/locker-fixture';

/** The library holds the track "Local". The locker holds "Rain" and "Sun" by default. */
export async function createLockerFixture(
	tracks = [createLockerTrack('Rain'), createLockerTrack('Sun')]
) {
	const { app, catalog, getTitles } = await createCatalogFixture([{ title: 'Local' }]);
	const { lockerClient, networkMonitor, credentialStore } = app.device.adapters;
	lockerClient.server.tracks = tracks;

	async function getTrack(title: string) {
		const summaries = await catalog.getTrackPage(LIBRARY, FIRST_PAGE);
		const track = await catalog.getTrack(
			summaries.find((summary) => summary.title === title)?.id ?? ''
		);
		if (!track) throw new Error(`No visible track has title ${title}`);
		return track;
	}

	/** Rates the track 5, adds it to a new playlist, and resolves with that playlist. */
	async function addUserData(title: string) {
		const { id } = await getTrack(title);
		await catalog.setRating(id, 5);
		const playlist = await app.services.playlists.createPlaylist('Mix', {
			kind: 'tracks',
			trackIds: [id],
		});
		return { kind: 'playlist', playlistId: playlist.id } as const;
	}

	return {
		app,
		locker: app.services.locker,
		server: lockerClient.server,
		networkMonitor,
		credentialStore,
		getTitles,
		getTrack,
		addUserData,
	};
}

export async function createConnectedFixture() {
	const fixture = await createLockerFixture();
	await connectLocker(fixture.app);
	fixture.server.requestCount = 0;
	return fixture;
}
