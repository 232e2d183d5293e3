import { createContext, useContext, useMemo } from 'react';

import type { CollectionRef, NamedCollection } from '@/src/domain/collection';

import {
	CurrentCollectionContext,
	useOpenCollection,
	type OpenCollection,
} from './use-open-collection';

export interface ItemActionsOptions {
	/** Replaces the default Play action, which plays the target alone. */
	readonly onPlay?: () => void;
	/** Adds the Select action. */
	readonly onSelect?: () => void;
	/** Adds the Remove from playlist action. */
	readonly onRemove?: () => void;
	/** Called when an action runs, but not when the sheet or the action's dialog is dismissed. */
	readonly onActionRun?: () => void;
}

/** The sheet is mounted at the root, so a request carries the navigation context of its caller. */
export interface ItemActionsRequest extends ItemActionsOptions {
	readonly target: NamedCollection;
	readonly currentCollection: CollectionRef | null;
	readonly openCollection: OpenCollection;
}

interface ItemActions {
	readonly openItemActions: (target: NamedCollection, options?: ItemActionsOptions) => void;
}

export const ItemActionsContext = createContext<((request: ItemActionsRequest) => void) | null>(
	null
);

export function useItemActions(): ItemActions {
	const showSheet = useContext(ItemActionsContext);
	const currentCollection = useContext(CurrentCollectionContext);
	const openCollection = useOpenCollection();
	if (!showSheet) throw new Error('useItemActions requires an ItemActionsProvider');

	return useMemo(
		() => ({
			openItemActions: ({ collection, name }, options) =>
				showSheet({
					...options,
					target: { collection, name },
					currentCollection,
					openCollection,
				}),
		}),
		[showSheet, currentCollection, openCollection]
	);
}
