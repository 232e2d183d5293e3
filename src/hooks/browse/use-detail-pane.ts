import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { CollectionRef } from '@/src/domain/collection';

import { useDefaultPaneCollection, type LibraryTabKey } from './use-default-pane-collection';
import { useOpenCollection, type OpenCollection } from './use-open-collection';

type PaneStack = readonly CollectionRef[];

export interface DetailPaneState {
	/** Undefined while loading, and null when the tab has nothing to show. */
	readonly collection: CollectionRef | null | undefined;
	readonly hasPreviousCollection: boolean;
	/** Starts a new back stack, for an item of the list pane. */
	readonly resetToCollection: OpenCollection;
	/** Adds to the back stack, for a link inside the detail pane. */
	readonly pushCollection: OpenCollection;
	/** Replaces the top of the back stack with `successor`, or removes it when that is null. */
	readonly replaceCollection: (successor: CollectionRef | null) => void;
}

/** Keeps one back stack of collections for each Library tab. */
export function useDetailPane(tabKey: LibraryTabKey, isEnabled: boolean): DetailPaneState {
	const [stacks, setStacks] = useState<Partial<Record<LibraryTabKey, PaneStack>>>({});
	const defaultCollection = useDefaultPaneCollection(tabKey, isEnabled);
	const pushDetailScreen = useOpenCollection();

	// A rotation that removes the pane keeps the collection that the user opened on screen.
	const handlePaneRemoved = useEffectEvent(() => {
		const openedCollection = stacks[tabKey]?.at(-1);
		if (openedCollection) pushDetailScreen(openedCollection);
	});
	useEffect(() => {
		if (!isEnabled) handlePaneRemoved();
	}, [isEnabled]);

	return useMemo(() => {
		const stack = stacks[tabKey] ?? [];
		const collection = stack.at(-1) ?? defaultCollection;
		const previousCollections = stack.slice(0, -1);
		const setStack = (entries: readonly (CollectionRef | null | undefined)[]): void =>
			setStacks((current) => ({
				...current,
				[tabKey]: entries.flatMap((entry) => entry ?? []),
			}));

		return {
			collection,
			hasPreviousCollection: previousCollections.length > 0,
			resetToCollection: (next) => setStack([next]),
			pushCollection: (next) => setStack([...previousCollections, collection, next]),
			replaceCollection: (successor) => setStack([...previousCollections, successor]),
		};
	}, [stacks, tabKey, defaultCollection]);
}
