import { describe, expect, it, vi } from 'vitest';

import { flushPromises } from '@/test/support/playback-fixture';
import { startQueuedApp } from '@/test/support/queued-app';

async function createWidgetFixture(titles?: string[]) {
	const app = await startQueuedApp(titles);
	const { widgetPublisher, audioEngine } = app.device.adapters;
	widgetPublisher.addWidget();
	await app.services.widget.redrawWidgets();

	async function getSnapshot() {
		await audioEngine.waitUntilIdle();
		await flushPromises();
		return widgetPublisher.snapshots.at(-1);
	}

	return {
		...app,
		widgetPublisher,
		audioEngine,
		getSnapshot,
		getRowTitles: async () => (await getSnapshot())?.rows.map((row) => row.title),
		async updateTracks(clause: string) {
			await app.sql.runTransaction((transaction) =>
				transaction.runStatement(`UPDATE tracks SET ${clause}`)
			);
			await app.services.changes.publish('tracks');
		},
	};
}

describe('widget service', () => {
	it('lists 20 rows, starting with the current track', async () => {
		const titles = Array.from({ length: 40 }, (_, index) => `Song ${index}`);
		const { services, getRowTitles } = await createWidgetFixture(titles);

		await services.playback.skipToNext();

		expect(await getRowTitles()).toEqual(titles.slice(1, 21));
	});

	it('publishes a pause', async () => {
		const { services, getSnapshot } = await createWidgetFixture();

		await services.playback.pause();

		expect(await getSnapshot()).toMatchObject({ track: { title: 'Alpha' }, isPlaying: false });
	});

	it('omits a blacklisted track', async () => {
		const { services, trackIds, getRowTitles } = await createWidgetFixture();

		await services.blacklist.hideCollection({ kind: 'tracks', trackIds: trackIds.slice(1, 2) });

		expect(await getRowTitles()).toEqual(['Alpha', 'Charlie']);
	});

	it('publishes the empty state when every track is blacklisted', async () => {
		const { services, trackIds, getSnapshot } = await createWidgetFixture();

		await services.blacklist.hideCollection({ kind: 'tracks', trackIds });

		expect(await getSnapshot()).toMatchObject({ track: null, isPlaying: false, rows: [] });
	});

	it('follows a tag change of an upcoming track', async () => {
		const { updateTracks, getRowTitles } = await createWidgetFixture();

		await updateTracks("title = 'Delta' WHERE title = 'Charlie'");

		expect(await getRowTitles()).toEqual(['Alpha', 'Bravo', 'Delta']);
	});

	it('follows the theme settings', async () => {
		const { services, getSnapshot } = await createWidgetFixture();

		services.settingsStore.setState({ themeId: 3, isSystemModeEnabled: false });

		expect((await getSnapshot())?.theme).toEqual({
			themeId: 3,
			isSystemModeEnabled: false,
			artSeedColor: null,
		});
	});

	it.each([
		[true, '#ff7a45'],
		[false, null],
	])(
		'with isArtColorEnabled %s, publishes artSeedColor %s',
		async (isArtColorEnabled, expectedColor) => {
			const { services, updateTracks, getSnapshot } = await createWidgetFixture();
			vi.spyOn(services.artwork, 'getSeedColor').mockResolvedValue('#ff7a45');
			services.settingsStore.setState({ isArtColorEnabled });

			await updateTracks("art_path = 'file:///cover.jpg'");

			expect((await getSnapshot())?.theme.artSeedColor).toBe(expectedColor);
		}
	);

	it('does not publish while only the position changes', async () => {
		const { audioEngine, widgetPublisher } = await createWidgetFixture();

		await audioEngine.advanceTime(120_000);
		await flushPromises();

		expect(widgetPublisher.snapshots).toHaveLength(1);
	});

	it('does not publish without a widget on the home screen', async () => {
		const { services, device } = await startQueuedApp();

		await services.widget.updateWidgets();

		expect(device.adapters.widgetPublisher.snapshots).toEqual([]);
	});

	it('publishes again after a failed update', async () => {
		const { services, widgetPublisher } = await createWidgetFixture();
		vi.spyOn(widgetPublisher, 'publishSnapshot').mockRejectedValueOnce(
			new Error('Binder failure')
		);
		await expect(services.widget.redrawWidgets()).rejects.toThrow('Binder failure');

		await services.widget.updateWidgets();

		expect(widgetPublisher.snapshots).toHaveLength(2);
	});
});
