import { screen, within } from '@testing-library/react-native';

import { PHONE_SIZE, renderApp } from '@/test/support/render-app';
import { SEED_DIRECTORY, type TrackSeed } from '@/test/support/seed-tracks';
import { startSeededApp } from '@/test/support/seeded-app';
import type { TestApp } from '@/test/support/test-app';

const LOW_SUN = { album: 'Low Sun', artist: 'Marlow Drive', genre: 'Synthwave', year: 2024 };
const CONFETTI = { album: 'Confetti', artist: 'Juno Bloom', genre: 'Pop', year: 2025 };

export const TRACK_SEEDS: TrackSeed[] = [
	{ ...LOW_SUN, title: 'Vacancy', discNumber: 1, trackNumber: 1 },
	{ ...LOW_SUN, title: 'Afterglow', discNumber: 1, trackNumber: 2 },
	{ ...LOW_SUN, title: 'Mile Marker', discNumber: 2, trackNumber: 1 },
	{ ...CONFETTI, title: 'Cherry Soda', trackNumber: 1 },
	{ ...CONFETTI, title: 'Slow Dance', trackNumber: 2, artist: 'Juno Bloom feat. Halden' },
].map((seed) => ({ ...seed, uri: `${SEED_DIRECTORY}/${seed.album}/${seed.title}.mp3` }));

export async function renderLibrary(seeds = TRACK_SEEDS, windowSize = PHONE_SIZE) {
	const app = await startSeededApp(seeds);
	await renderApp(app, windowSize);
	await screen.findAllByTestId('track-row');
	return app;
}

/** Returns the first text of each mounted row or card, which is its title. */
export function getItemTitles(testID: 'collection-row' | 'album-card') {
	return screen
		.getAllByTestId(testID)
		.map((item) => within(item).getAllByText(/./)[0]?.props.children);
}

export function getTrackTitles(container: Pick<typeof screen, 'getAllByTestId'> = screen) {
	return container
		.getAllByTestId('track-row')
		.map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

export async function getQueueTitles({ services }: TestApp) {
	const tracks = await services.catalog.getTrackSummaries(services.playback.getQueueTrackIds());
	return tracks.map(({ title }) => title);
}
