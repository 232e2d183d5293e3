import { seedTracks, type TrackSeed } from './seed-tracks';
import { startTestApp } from './test-app';

/** Starts an app that holds `seeds` and opens on the Library without scanning. */
export async function startSeededApp(seeds: readonly TrackSeed[] = []) {
	const app = await startTestApp();
	app.services.settingsStore.setState({ hasDeclinedAccess: true });
	const trackIds = await seedTracks(app.sql, seeds);
	return { ...app, trackIds };
}
