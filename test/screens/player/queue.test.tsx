import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getEntryTrackIds } from '@/src/database/playlists/entry-repository';
import { dragSlider, performRowAction, renderNowPlaying } from '@/test/support/player-screens';
import { pressButton } from '@/test/support/screen-actions';

const INITIAL_LABELS = ['Current song: Alpha, Moss', 'Bravo, Moss', 'Charlie, Moss'];

async function openQueue() {
	await pressButton('Queue');
	await screen.findByTestId('reorder-list');
}

async function renderQueue() {
	const app = await renderNowPlaying();
	await openQueue();
	return app;
}

function getRowLabels() {
	return screen.getAllByTestId('queue-row').map((row) => row.props.accessibilityLabel);
}

describe('Queue', () => {
	it('shows the position and the time left', async () => {
		await renderQueue();

		expect(await screen.findByText('1 of 3 · 13 min left')).toBeOnTheScreen();
	});

	it('plays a pressed track', async () => {
		const { engine } = await renderQueue();

		await pressButton('Charlie, Moss');

		expect(engine.state.currentSource?.metadata.title).toBe('Charlie');
	});

	it('plays a dropped track in its new order', async () => {
		const { engine } = await renderQueue();

		await fireEventAsync(screen.getByTestId('reorder-list'), 'reorder', { from: 2, to: 1 });

		await waitFor(() => expect(engine.state.nextSource?.metadata.title).toBe('Charlie'));
	});

	it('moves a track through a TalkBack action', async () => {
		await renderQueue();

		await performRowAction('Charlie, Moss', 'moveToTop');

		expect(await screen.findByText(/^2 of 3/)).toBeOnTheScreen();
	});

	it('opens the item sheet through a TalkBack action', async () => {
		await renderQueue();

		await performRowAction('Bravo, Moss', 'longpress');

		expect(await screen.findByRole('button', { name: 'Add to playlist' })).toBeOnTheScreen();
	});

	it('saves the queue as a playlist', async () => {
		const { services, sql, playback } = await renderQueue();

		await pressButton('Save as playlist');
		await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Evening');
		await pressButton('Create');

		await screen.findByText('Created “Evening”');
		const [playlist] = await services.playlists.getPlaylists();
		expect(await getEntryTrackIds(sql, playlist!.id)).toEqual(playback.getQueueTrackIds());
	});

	it('restores a removed track on Undo', async () => {
		await renderQueue();
		await performRowAction('Bravo, Moss', 'remove');
		await waitFor(() => expect(getRowLabels()).toHaveLength(2));

		await pressButton('Undo');

		await waitFor(() => expect(getRowLabels()).toEqual(INITIAL_LABELS));
	});

	it('reports a failed removal and keeps the track', async () => {
		const { playback } = await renderQueue();
		jest.spyOn(playback, 'removeQueueItem').mockRejectedValue(new Error('Disk full'));
		jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

		await performRowAction('Bravo, Moss', 'remove');

		expect(await screen.findByText("Couldn't remove the song")).toBeOnTheScreen();
		await waitFor(() => expect(getRowLabels()).toEqual(INITIAL_LABELS));
	});

	it('keeps only the current track on Clear', async () => {
		await renderQueue();

		await pressButton('Clear queue');

		await waitFor(() => expect(getRowLabels()).toEqual(['Current song: Alpha, Moss']));
	});
});

describe('Queue of 50,000 items', () => {
	/** "Bravo" is item 25,001 and is playing; "Charlie" is the last item. */
	async function renderLongQueue() {
		const { playback, trackIds } = await renderNowPlaying();
		const queueTrackIds = Array<string>(50_000).fill(trackIds[0]!);
		queueTrackIds[25_000] = trackIds[1]!;
		queueTrackIds[49_999] = trackIds[2]!;
		await act(() =>
			playback.playCollection(
				{ name: 'All', collection: { kind: 'tracks', trackIds: queueTrackIds } },
				{ startIndex: 25_000 }
			)
		);
		await openQueue();
	}

	it('opens at the current track', async () => {
		await renderLongQueue();

		expect(getRowLabels()[0]).toBe('Current song: Bravo, Moss');
	});

	it('loads and mounts a bounded number of rows', async () => {
		await renderLongQueue();
		const list = screen.getByTestId('reorder-list');
		const viewport = { width: 390, height: 700 };

		await fireEventAsync(list, 'layout', { nativeEvent: { layout: viewport } });
		await fireEventAsync(list, 'contentSizeChange', 390, 20_584);
		await fireEventAsync.scroll(list, {
			nativeEvent: {
				contentOffset: { x: 0, y: 8000 },
				contentSize: { width: 390, height: 20_584 },
				layoutMeasurement: viewport,
			},
		});

		await waitFor(() => expect(getRowLabels().length).toBeGreaterThan(10));
		expect(getRowLabels().length).toBeLessThan(70);
		expect(list.props.data).toHaveLength(300);
	});

	it('jumps to the last track', async () => {
		await renderLongQueue();

		await dragSlider('Jump to', 500);

		expect(await screen.findByRole('button', { name: 'Charlie, Moss' })).toBeOnTheScreen();
	});

	it('continues after the last loaded track', async () => {
		await renderLongQueue();

		await pressButton('Show later songs');

		expect(await screen.findByText('25,250 of 50,000')).toBeOnTheScreen();
	});

	it('shows the current track after Clear', async () => {
		await renderLongQueue();

		await pressButton('Clear queue');

		await waitFor(() => expect(getRowLabels()).toEqual(['Current song: Bravo, Moss']));
	});
});
