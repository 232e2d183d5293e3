import { screen } from '@testing-library/react-native';

import {
	longPressButton,
	openTab,
	pressButton,
	pressSystemBack,
} from '@/test/support/screen-actions';

import { getQueueTitles, renderLibrary } from './browse-fixture';

async function renderSelection(tabName: string, itemName: RegExp) {
	const app = await renderLibrary();
	await openTab(tabName);
	await longPressButton(itemName);
	await pressButton('Select');
	await screen.findByText('1 selected');
	return app;
}

async function addSelectionToQueue() {
	await pressButton('More options for selection');
	await pressButton('Add to queue');
	await screen.findByText(/added to the queue$/);
}

async function blacklistSelection() {
	await pressButton('More options for selection');
	await pressButton('Blacklist');
}

describe('Multi-select', () => {
	it('applies an action to the tracks in selection order', async () => {
		const app = await renderSelection('Songs', /^Vacancy/);
		await pressButton(/^Afterglow/);

		await addSelectionToQueue();

		expect(await getQueueTitles(app)).toEqual(['Vacancy', 'Afterglow']);
	});

	it('applies an action to the tracks of every selected album', async () => {
		const app = await renderSelection('Albums', /^Confetti/);
		await pressButton('Select all');
		await screen.findByText('2 selected');

		await addSelectionToQueue();

		expect(await getQueueTitles(app)).toEqual([
			'Cherry Soda',
			'Slow Dance',
			'Vacancy',
			'Afterglow',
			'Mile Marker',
		]);
	});

	it('selects every track on Select all', async () => {
		await renderSelection('Songs', /^Vacancy/);

		await pressButton('Select all');

		await screen.findByText('5 selected');
		expect(screen.getAllByRole('button', { selected: true })).toHaveLength(5);
	});

	it('keeps the selection when its sheet is dismissed', async () => {
		await renderSelection('Songs', /^Vacancy/);

		await pressButton('More options for selection');
		await pressButton('Dismiss');

		expect(screen.getByText('1 selected')).toBeOnTheScreen();
	});

	it('keeps the selection when the dialog of an action is cancelled', async () => {
		await renderSelection('Songs', /^Vacancy/);
		await pressButton(/^Afterglow/);

		await blacklistSelection();
		await pressButton('Cancel');

		expect(screen.getByText('2 selected')).toBeOnTheScreen();
	});

	it.each([
		['system Back', pressSystemBack],
		['a confirmed flow', blacklistSelection],
		['an action', addSelectionToQueue],
		['deselecting the last track', () => pressButton(/^Vacancy/)],
		['a tab change', () => openTab('Albums')],
	])('ends after %s', async (_description, endSelection) => {
		await renderSelection('Songs', /^Vacancy/);

		await endSelection();

		expect(screen.getByRole('header', { name: 'Library' })).toBeOnTheScreen();
	});
});
