import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/lib/theme/use-app-theme';
import { isSameCollection } from '@/src/domain/browse/collection-identity';
import type { CollectionRef } from '@/src/domain/collection';
import { CurrentCollectionContext } from '@/src/hooks/browse/use-open-collection';

interface OpenCollectionOutlineProps {
	readonly collection: CollectionRef;
	readonly radius: number;
	/** The distance from the parent's edges. A negative value draws outside them. */
	readonly inset?: number;
}

/** Outlines its parent while the detail pane shows `collection`. */
export function OpenCollectionOutline({
	collection,
	radius,
	inset = 0,
}: OpenCollectionOutlineProps): ReactElement | null {
	const { colors } = useAppTheme();
	const currentCollection = useContext(CurrentCollectionContext);
	if (!isSameCollection(collection, currentCollection)) return null;

	return (
		<View
			testID="open-collection-outline"
			style={[styles.outline, { inset, borderRadius: radius, borderColor: colors.primary }]}
		/>
	);
}

const styles = StyleSheet.create({
	outline: { position: 'absolute', borderWidth: 3, pointerEvents: 'none' },
});
