import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { createTestApp } from '@/test/support/test-app';

it('opens on an empty state with "Grant access" when storage access is denied', async () => {
	const app = createTestApp();
	app.device.adapters.permissions.state.readStatus = 'denied';

	await renderApp(app);

	expect(await screen.findByText('No access to your music')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Grant access' })).toBeEnabled();
});
