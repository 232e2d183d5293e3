import type { z } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '@/src/domain/log-error';

export interface PersistedStore<State> extends StoreApi<State> {
	/** Reads the stored state. Call it before the first `setState`, which overwrites that state. */
	loadState(): Promise<void>;
}

interface PersistedStoreOptions<State> {
	readonly storageKey: string;
	readonly stateStorage: StateStorage;
	readonly schema: z.ZodObject & z.ZodType<State>;
	readonly defaultState: State;
}

/** Creates a store that saves each change. A stored field that fails `schema` gets its default. */
export function createPersistedStore<State extends object>({
	storageKey,
	stateStorage,
	schema,
	defaultState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
	// `setState` is synchronous for its callers, so a failed save has no caller to reject to.
	async function saveState(key: string, text: string): Promise<void> {
		try {
			await stateStorage.setItem(key, text);
		} catch (error) {
			logError(`Saving state failed for key ${key}`, error);
		}
	}

	const store = createStore<State>()(
		persist(() => defaultState, {
			name: storageKey,
			storage: createJSONStorage(() => ({ ...stateStorage, setItem: saveState })),
			skipHydration: true,
			merge: (storedState) => ({ ...defaultState, ...pickValidFields(storedState, schema) }),
			onRehydrateStorage: () => (_state, error) => {
				if (error) logError(`Stored state is unreadable for key ${storageKey}`, error);
			},
		})
	);
	return { ...store, loadState: async () => store.persist.rehydrate() };
}

function pickValidFields(storedState: unknown, schema: z.ZodObject): object {
	const validEntries = Object.entries(storedState ?? {}).filter(
		([fieldName, value]) =>
			Object.hasOwn(schema.shape, fieldName) &&
			schema.shape[fieldName].safeParse(value).success
	);
	return Object.fromEntries(validEntries);
}
