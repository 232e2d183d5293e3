import { createContext, useMemo, useState } from 'react';

import type { NamedCollection } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useBackHandler } from '@/src/hooks/use-back-handler';

export type SelectionKind = 'tracks' | 'albums';

export interface SelectionSource {
	readonly kind: SelectionKind;
	/** Resolves with every track id or album key of the list, in the list's order. */
	readonly getAllKeys: () => Promise<readonly string[]>;
}

export interface Selection {
	readonly kind: SelectionKind;
	/** In the order of selection. */
	readonly selectedKeys: ReadonlySet<string>;
	readonly isActive: boolean;
	readonly toggleKey: (key: string) => void;
	readonly selectAllKeys: () => Promise<void>;
	readonly clearSelection: () => void;
}

/** Rows and cards of the provided selection's kind become selectable. */
export const SelectionContext = createContext<Selection | null>(null);

const NO_KEYS: ReadonlySet<string> = new Set();

function toggleMember(keys: ReadonlySet<string>, key: string): ReadonlySet<string> {
	const nextKeys = new Set(keys);
	if (!nextKeys.delete(key)) nextKeys.add(key);
	return nextKeys;
}

export function toSelectedCollection({ kind, selectedKeys }: Selection): NamedCollection {
	const keys = [...selectedKeys];
	return kind === 'tracks'
		? { collection: { kind, trackIds: keys }, name: formatCount(keys.length, 'song') }
		: { collection: { kind, albumKeys: keys }, name: formatCount(keys.length, 'album') };
}

/** `source` must be memoized, because every row renders again when it changes. */
export function useSelection(source: SelectionSource): Selection {
	const [selectedKeys, setSelectedKeys] = useState(NO_KEYS);
	const { reportFailure } = useActionToasts();

	const selection = useMemo<Selection>(
		() => ({
			kind: source.kind,
			selectedKeys,
			isActive: selectedKeys.size > 0,
			toggleKey: (key) => setSelectedKeys((keys) => toggleMember(keys, key)),
			selectAllKeys: async () => {
				const allKeys = await reportFailure(source.getAllKeys(), "Couldn't select all");
				// The selection may have been cleared while the keys were loading.
				if (allKeys) setSelectedKeys((keys) => (keys.size > 0 ? new Set(allKeys) : keys));
			},
			clearSelection: () => setSelectedKeys(NO_KEYS),
		}),
		[source, selectedKeys, reportFailure]
	);
	useBackHandler(selection.isActive, selection.clearSelection);

	return selection;
}
