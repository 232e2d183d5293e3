import { startSeededApp } from './seeded-app';

/** Starts an app that is playing the first of `titles`, which are all by "Moss". */
export async function startQueuedApp(titles = ['Alpha', 'Bravo', 'Charlie']) {
	const app = await startSeededApp(titles.map((title) => ({ title, artist: 'Moss' })));
	await app.services.playback.playCollection({
		collection: { kind: 'tracks', trackIds: app.trackIds },
		name: 'Songs',
	});
	await app.device.adapters.audioEngine.waitUntilIdle();
	return app;
}
