import { act, screen } from '@testing-library/react-native';

import { startQueuedApp } from '@/test/support/queued-app';
import { renderApp } from '@/test/support/render-app';
import { createTestApp, type TestApp } from '@/test/support/test-app';

const URI = 'content://downloads/12';

function sendUrl({ device }: TestApp, url: string) {
	return act(async () => device.adapters.linkSource.sendUrl(url));
}

describe('links', () => {
	it('opens Now playing for a tap on the notification', async () => {
		const app = await startQueuedApp();
		await renderApp(app);
		await screen.findByRole('button', { name: /^Now playing/ });

		await sendUrl(app, 'trackplayer://notification.click');

		expect(await screen.findByTestId('elapsed-time')).toBeOnTheScreen();
	});

	it('plays the widget row that launched the app', async () => {
		const { device } = await startQueuedApp();
		const app = createTestApp(device);
		device.adapters.linkSource.sendUrl('spindle://play/3');

		await renderApp(app);

		expect(await screen.findByTestId('elapsed-time')).toBeOnTheScreen();
		expect(device.adapters.audioEngine.state).toMatchObject({
			isPlaying: true,
			currentSource: { metadata: { title: 'Charlie' } },
		});
	});

	it('plays an external file before the first run is finished', async () => {
		const app = createTestApp();
		app.device.adapters.linkSource.addFile(URI, 'Ringtone.mid', new Uint8Array(8));
		app.device.adapters.linkSource.sendUrl(URI);

		await renderApp(app);

		expect(await screen.findByTestId('elapsed-time')).toBeOnTheScreen();
		expect(screen.getByText('Ringtone')).toBeOnTheScreen();
	});

	it('shows a toast for a file that cannot be opened', async () => {
		const app = await startQueuedApp();
		await renderApp(app);
		jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

		await sendUrl(app, URI);

		expect(await screen.findByText("Couldn't open this file")).toBeOnTheScreen();
	});
});
