import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole } from '@/test/support/screen-actions';
import { startSeededApp } from '@/test/support/seeded-app';

async function openSettings(rowTitle?: string) {
	const app = await startSeededApp();
	await renderApp(app);
	await pressButton('Settings');
	if (rowTitle) await pressButton(rowTitle);
	return app.services.settingsStore;
}

describe('Settings', () => {
	it('shows the current theme under its row', async () => {
		await openSettings();

		expect(await screen.findByText('Cobalt · System')).toBeOnTheScreen();
	});

	it('turns the lock screen extension on', async () => {
		const settingsStore = await openSettings();

		await pressByRole('switch', 'Lock screen extension');

		expect(settingsStore.getState().isLockScreenExtensionEnabled).toBe(true);
	});
});

describe('Theme', () => {
	it('stores the chosen mode and color as one themeId', async () => {
		const settingsStore = await openSettings('Theme');

		await pressByRole('radio', 'Dark');
		await pressByRole('radio', 'Jade');

		expect(settingsStore.getState()).toMatchObject({ themeId: 15, isSystemModeEnabled: false });
	});

	it('applies the chosen color to other screens', async () => {
		await openSettings('Theme');

		await pressByRole('radio', 'Jade');
		await pressButton('Back');

		expect(await screen.findByText('Appearance')).toHaveStyle({ color: '#206a4e' });
	});

	it('gives the status bar light icons in dark mode', async () => {
		await openSettings('Theme');

		await pressByRole('radio', 'Dark');

		expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
	});

	it('turns color from album art off', async () => {
		const settingsStore = await openSettings('Theme');

		await pressByRole('switch', 'Colour from album art');

		expect(settingsStore.getState().isArtColorEnabled).toBe(false);
	});
});

describe('About', () => {
	it('shows the privacy statement', async () => {
		await openSettings('About');

		expect(screen.getByText('Spindle collects no data')).toBeOnTheScreen();
	});

	it('opens the license text of a font', async () => {
		await openSettings('About');

		await pressButton('Oswald');

		expect(await screen.findByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
	});
});
