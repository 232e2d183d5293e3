import { fireEventAsync, screen, within } from '@testing-library/react-native';

import {
	getQueueTitles,
	getTrackTitles,
	renderLibrary,
} from '@/test/screens/browse/browse-fixture';
import { openTab, pressButton } from '@/test/support/screen-actions';

const PLAY_COUNTS = [
	7, 22, 1, 30, 15, 9, 26, 4, 18, 12, 29, 3, 21, 8, 24, 16, 5, 27, 11, 19, 2, 14, 28, 6, 23, 10,
	17, 25, 13, 20,
];
const EXPECTED_TITLES = [
	30, 29, 28, 27, 26, 25, 24, 23, 22, 21, 20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6,
].map(getTitle);

function getTitle(playCount: number) {
	return `Played ${playCount}`;
}

async function openTop25() {
	const app = await renderLibrary(
		PLAY_COUNTS.map((playCount) => ({ title: getTitle(playCount), playCount }))
	);
	await openTab('Playlists');
	await pressButton(/^Top 25 played/);
	const list = await screen.findByTestId('detail-list');
	await within(list).findByText('Played 30');
	return { app, list };
}

describe('Top 25 played, of 30 tracks with distinct play counts', () => {
	it('lists the 25 highest in descending order', async () => {
		const { list } = await openTop25();
		const firstTitles = getTrackTitles(within(list));

		await fireEventAsync.scroll(list, {
			nativeEvent: {
				contentOffset: { x: 0, y: 900 },
				contentSize: { width: 390, height: 1800 },
				layoutMeasurement: { width: 390, height: 844 },
			},
		});
		await within(list).findByText('Played 6');

		// Rows are recycled while scrolling, so only the first screen is mounted in list order.
		expect(firstTitles).toEqual(EXPECTED_TITLES.slice(0, firstTitles.length));
		expect(new Set([...firstTitles, ...getTrackTitles(within(list))])).toEqual(
			new Set(EXPECTED_TITLES)
		);
	});

	it('plays exactly those tracks in that order', async () => {
		const { app, list } = await openTop25();

		await pressButton(/^Played 30/);

		await within(list).findByLabelText(/^Played 30.*current song$/);
		expect(await getQueueTitles(app)).toEqual(EXPECTED_TITLES);
	});
});
