import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { openTab, pressButton } from '@/test/support/screen-actions';
import { startSeededApp } from '@/test/support/seeded-app';
import type { TestApp } from '@/test/support/test-app';

const AFTERGLOW = {
	title: 'Afterglow',
	artist: 'Marlow Drive',
	album: 'Low Sun',
	genre: 'Synthwave',
	trackNumber: 1,
};
const VACANCY = { ...AFTERGLOW, title: 'Vacancy', trackNumber: 2 };
const PLAYED_TRACKS = [
	{ ...AFTERGLOW, playCount: 1, lastPlayedAt: 2000 },
	{ ...VACANCY, playCount: 9, lastPlayedAt: 1000 },
];

async function openHome(app: TestApp) {
	await renderApp(app);
	await openTab('Home');
}

async function findHeadings() {
	await screen.findByText('Recently added');
	return screen.getAllByRole('header').map(({ props }) => props.children);
}

describe('Home', () => {
	it('fills the page from the library before anything was played', async () => {
		await openHome(await startSeededApp([AFTERGLOW, VACANCY]));

		expect(await findHeadings()).toEqual([
			'Home',
			'Recently added',
			'Your artists',
			'Your genres',
		]);
	});

	it('adds the history sections once tracks were played', async () => {
		await openHome(await startSeededApp(PLAYED_TRACKS));

		expect(await findHeadings()).toEqual(
			expect.arrayContaining(['Recently played', 'Most played'])
		);
	});

	it('plays the featured album from its first track', async () => {
		await openHome(await startSeededApp([VACANCY, AFTERGLOW]));

		await pressButton('Play Low Sun');

		expect(await screen.findByLabelText('Pause Afterglow')).toBeOnTheScreen();
	});

	it('resumes the paused track', async () => {
		const app = await startSeededApp([AFTERGLOW, VACANCY]);
		await app.services.playback.playCollection(
			{ collection: { kind: 'library' }, name: 'All songs' },
			{ startIndex: 1 }
		);
		await app.services.playback.pause();
		await openHome(app);

		await pressButton('Resume Vacancy');

		expect(await screen.findByLabelText('Pause Vacancy')).toBeOnTheScreen();
	});

	it('shuffles the whole library', async () => {
		const app = await startSeededApp([AFTERGLOW, VACANCY, { title: 'Ebb' }]);
		await openHome(app);

		await pressButton(/^Shuffle all/);

		await screen.findByText('Now playing');
		expect(app.services.playback.store.getState()).toMatchObject({
			isShuffled: true,
			itemCount: 3,
		});
	});

	it('plays Top 25 from the pressed row of Most played', async () => {
		const app = await startSeededApp(PLAYED_TRACKS);
		await openHome(app);

		await pressButton(/^Afterglow, Marlow Drive/);

		await screen.findByLabelText('Pause Afterglow');
		expect(app.services.playback.store.getState()).toMatchObject({
			currentIndex: 1,
			context: { name: 'Top 25 played' },
		});
	});

	it('loads again on Retry after a failed query', async () => {
		const app = await startSeededApp([AFTERGLOW]);
		jest.spyOn(app.services.catalog, 'getHomeSections').mockRejectedValueOnce(
			new Error('disk I/O error')
		);
		await openHome(app);

		await pressButton('Retry');

		expect(await screen.findByText('Album of the day')).toBeOnTheScreen();
	});
});
