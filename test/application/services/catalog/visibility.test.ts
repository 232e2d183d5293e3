import { expect, it } from 'vitest';

import { createCatalogFixture } from '@/test/support/catalog-fixture';
import type { TestApp } from '@/test/support/test-app';

const SEEDS = [{ title: 'Local' }, { title: 'Cloud', uri: 'locker:1' }];

async function switchToNewLibrary({ services }: TestApp) {
	const library = await services.libraries.createLibrary('Audiobooks');
	await services.libraries.setActiveLibrary(library.id);
}

it('lists only cloud tracks in a new library', async () => {
	const { app, getTitles } = await createCatalogFixture(SEEDS);

	await switchToNewLibrary(app);

	expect(await getTitles()).toEqual(['Cloud']);
});

it('lists the tracks of another library in a playlist', async () => {
	const { app, getTitles, insertPlaylist } = await createCatalogFixture(SEEDS);
	const playlist = await insertPlaylist('Mix', ['Local']);

	await switchToNewLibrary(app);

	expect(await getTitles(playlist)).toEqual(['Local']);
});

it('omits an unavailable track from a playlist', async () => {
	const { getTitles, insertPlaylist, runStatement } = await createCatalogFixture(SEEDS);
	const playlist = await insertPlaylist('Mix', ['Local']);

	await runStatement('UPDATE tracks SET is_available = 0');

	expect(await getTitles(playlist)).toEqual([]);
});
