import { describe, expect, it } from 'vitest';

import { createMemoryStateStorage } from '@/dev/fakes/memory-state-storage';
import { createSettingsStore } from '@/src/application/state/settings-store';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';

async function loadStore(stateStorage = createMemoryStateStorage()) {
	const store = createSettingsStore(stateStorage);
	await store.loadState();
	return store;
}

function createSeededStorage(storedText: string) {
	const stateStorage = createMemoryStateStorage();
	stateStorage.values.set('settings', storedText);
	return stateStorage;
}

describe('createSettingsStore', () => {
	it('keeps a changed setting across a restart', async () => {
		const stateStorage = createMemoryStateStorage();
		(await loadStore(stateStorage)).setState({ crossfadeSec: 5 });

		const restartedStore = await loadStore(stateStorage);

		expect(restartedStore.getState().crossfadeSec).toBe(5);
	});

	it('resets only the stored field that is invalid', async () => {
		const storedText = '{"version":0,"state":{"themeId":400,"crossfadeSec":5}}';

		const store = await loadStore(createSeededStorage(storedText));

		expect(store.getState()).toMatchObject({ themeId: 26, crossfadeSec: 5 });
	});

	it.each(['{"state":{"them', 'null', '{"state":"text"}', ''])(
		'uses the defaults when the stored text is %j',
		async (storedText) => {
			const store = await loadStore(createSeededStorage(storedText));

			expect(store.getState()).toEqual(DEFAULT_SETTINGS);
		}
	);

	it('keeps a setting in memory when it cannot be saved', async () => {
		const setItem = () => Promise.reject(new Error('disk is full'));
		const store = await loadStore({ ...createMemoryStateStorage(), setItem });

		store.setState({ gapless: false });

		expect(store.getState().gapless).toBe(false);
	});
});
