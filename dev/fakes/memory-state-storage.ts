import type { StateStorage } from 'zustand/middleware';

export interface MemoryStateStorage extends StateStorage {
	readonly values: Map<string, string>;
}

export function createMemoryStateStorage(): MemoryStateStorage {
	const values = new Map<string, string>();

	return {
		values,
		getItem: async (key) => values.get(key) ?? null,
		setItem: async (key, value) => values.set(key, value),
		removeItem: async (key) => values.delete(key),
	};
}
