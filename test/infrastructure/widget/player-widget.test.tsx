import { Linking } from 'react-native';

import { BackgroundStartError } from '@/src/application/ports/audio-engine';
import { fakeAndroidWidget } from '@/test/fakes/fake-android-widget';
import { startQueuedApp } from '@/test/support/queued-app';
import { startSeededApp } from '@/test/support/seeded-app';

import { addWidget, createWidgetProcess, getDrawnProps, listDrawnValues } from './widget-fixture';

async function addWidgetWithQueue() {
	const { device } = await startQueuedApp();
	return addWidget(device);
}

describe('rendered tree', () => {
	it('shows the current track and the queue', async () => {
		await addWidgetWithQueue();

		expect(listDrawnValues('text').join('|')).toBe(
			'Alpha|Moss|Alpha|Moss|Bravo|Moss|3:00|Charlie|Moss|3:00'
		);
	});

	it('shows the art of the current track', async () => {
		const { services, device } = await startSeededApp([
			{ title: 'Alpha', artPath: 'file:///art/a.jpg' },
		]);
		services.settingsStore.setState({ isArtColorEnabled: false });
		await services.playback.playCollection({ collection: { kind: 'library' }, name: 'Songs' });

		await addWidget(device);

		expect(listDrawnValues('image')).toEqual([{ uri: 'file:///art/a.jpg' }]);
	});

	it('shows an empty state that opens the app', async () => {
		await addWidget();

		expect(listDrawnValues('text')).toEqual(['Nothing playing', 'Tap to choose music']);
		expect(getDrawnProps('Nothing playing. Open Spindle').clickAction).toBe('OPEN_APP');
	});

	it.each([
		[360, 100, ['Open Now playing', 'Now playing: Alpha, Moss', 'Previous', 'Play', 'Next']],
		[270, 100, ['Open Now playing', 'Now playing: Alpha, Moss', 'Play', 'Next']],
		[180, 40, ['Now playing: Alpha, Moss', 'Play', 'Next']],
	])('keeps only the controls that fit %i by %i dp', async (width, height, expectedLabels) => {
		const { resizeWidget } = await addWidgetWithQueue();

		await resizeWidget(width, height);

		expect(listDrawnValues('accessibilityLabel')).toEqual(expectedLabels);
	});

	it('draws a light and a dark tree when the theme follows the system', async () => {
		await addWidget();

		expect(fakeAndroidWidget.drawings.at(-1)).toMatchObject({
			light: { props: { backgroundColor: '#dce1ff' } },
			dark: { props: { backgroundColor: '#344479' } },
		});
	});

	it('draws only the dark tree when the dark mode is forced', async () => {
		const { services, device } = await startSeededApp();
		services.settingsStore.setState({ themeId: 27, isSystemModeEnabled: false });

		await addWidget(device);

		expect(fakeAndroidWidget.drawings.at(-1)).toMatchObject({
			light: { props: { backgroundColor: '#344479' } },
			dark: null,
		});
	});

	it('shows the empty state when startup fails', async () => {
		const { device } = await addWidgetWithQueue();
		const { services, sendEvent } = createWidgetProcess(device);
		jest.spyOn(services.startup, 'start').mockRejectedValue(new Error('Disk full'));
		jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

		await sendEvent('WIDGET_UPDATE');

		expect(listDrawnValues('text')).toEqual(['Nothing playing', 'Tap to choose music']);
	});
});

describe('clicks', () => {
	it('opens Now playing from the title', async () => {
		await addWidgetWithQueue();

		expect(getDrawnProps('Now playing: Alpha, Moss')).toMatchObject({
			clickAction: 'OPEN_URI',
			clickActionData: { uri: 'spindle://now-playing' },
		});
	});

	it.each([
		[['Play'], 'Alpha', 'Pause'],
		[['Play', 'Pause'], 'Alpha', 'Play'],
		[['Next'], 'Bravo', 'Play'],
		[['Play Charlie, Moss'], 'Charlie', 'Pause'],
		[['Play Charlie, Moss', 'Previous'], 'Bravo', 'Pause'],
	])('after %j shows %s and the %s button', async (labels, expectedTitle, expectedButton) => {
		const { clickElement } = await addWidgetWithQueue();

		for (const label of labels) await clickElement(label);

		expect(listDrawnValues('accessibilityLabel')).toEqual(
			expect.arrayContaining([`Now playing: ${expectedTitle}, Moss`, expectedButton])
		);
	});

	it('plays a row that an exited process drew', async () => {
		const { device } = await addWidgetWithQueue();
		const { services, clickElement } = createWidgetProcess(device);

		await clickElement('Play Bravo, Moss');

		expect(services.playback.store.getState().currentTrack?.title).toBe('Bravo');
		expect(device.adapters.audioEngine.state.isPlaying).toBe(true);
	});

	it.each([
		['Play', 'spindle://play'],
		['Play Bravo, Moss', 'spindle://play/2'],
	])(
		'for "%s", opens %s when the player cannot start in the background',
		async (label, expectedUrl) => {
			const { device, clickElement } = await addWidgetWithQueue();
			jest.spyOn(device.adapters.audioEngine, 'loadSource').mockRejectedValue(
				new BackgroundStartError()
			);

			await clickElement(label);

			expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
		}
	);

	it('starts no playback for a Pause button that an exited process drew', async () => {
		const { device, clickElement } = await addWidgetWithQueue();
		await clickElement('Play');

		await createWidgetProcess(device).clickElement('Pause');

		expect(device.adapters.audioEngine.state.isPlaying).toBe(false);
		expect(listDrawnValues('accessibilityLabel')).toContain('Play');
	});
});
