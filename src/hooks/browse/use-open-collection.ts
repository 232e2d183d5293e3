import { StackActions } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

import type { CollectionRef } from '@/src/domain/collection';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

export type OpenCollection = (collection: CollectionRef) => void;

/** Provided by a layout that has a detail pane, to open collections there. */
export const OpenInPaneContext = createContext<OpenCollection | null>(null);

/** The collection whose details are on screen, in a pane or as the current route. */
export const CurrentCollectionContext = createContext<CollectionRef | null>(null);

export function useOpenCollection(): OpenCollection {
	const openInPane = useContext(OpenInPaneContext);
	const navigation = useAppNavigation();

	const pushDetailScreen = useCallback<OpenCollection>(
		(collection) => {
			// The second press of a double tap arrives after the screen has lost focus.
			if (navigation.isFocused())
				navigation.dispatch(StackActions.push('Detail', { collection }));
		},
		[navigation]
	);

	return openInPane ?? pushDetailScreen;
}
