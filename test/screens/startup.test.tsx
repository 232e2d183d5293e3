import fs from 'node:fs';

import { screen, userEvent } from '@testing-library/react-native';

import { getDatabasePath } from '@/dev/node/node-adapters';
import { renderApp } from '@/test/support/render-app';
import { createTestApp } from '@/test/support/test-app';

const DAMAGED_CONTENTS = 'This is not a SQLite database. '.repeat(100);

async function renderWithDamagedDatabase() {
	const app = createTestApp();
	const databasePath = getDatabasePath(app.device.rootDirectory);
	fs.writeFileSync(databasePath, DAMAGED_CONTENTS);
	await renderApp(app);
	return { databasePath, retryButton: await screen.findByRole('button', { name: 'Retry' }) };
}

describe('startup', () => {
	it('leaves a database that cannot open unchanged', async () => {
		const { databasePath } = await renderWithDamagedDatabase();

		expect(fs.readFileSync(databasePath, 'utf8')).toBe(DAMAGED_CONTENTS);
	});

	it('continues when Retry can open the database', async () => {
		const { databasePath, retryButton } = await renderWithDamagedDatabase();
		fs.truncateSync(databasePath);

		await userEvent.press(retryButton);

		expect(await screen.findByRole('header', { name: 'Choose folders' })).toBeOnTheScreen();
	});
});
