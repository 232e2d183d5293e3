import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { IconButton } from '@/src/components/ui/icon-button';
import { SkeletonBlock } from '@/src/components/ui/skeleton';
import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import type { LibraryList } from '@/src/domain/catalog/library-list';
import { formatCount } from '@/src/domain/format';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';

import { SortSheet } from './sort-sheet';

export const LIST_TOOLBAR_HEIGHT = TOUCH_TARGET_SIZE + SPACING.xs;

const ITEM_NOUNS: Readonly<Record<LibraryList, string>> = {
	tracks: 'song',
	albums: 'album',
	artists: 'artist',
	albumArtists: 'album artist',
	genres: 'genre',
	directories: 'folder',
};

interface ListToolbarProps {
	readonly list: LibraryList;
	readonly itemCount: number;
}

export function ListToolbar({ list, itemCount }: ListToolbarProps): ReactElement {
	const { playCollection } = usePlayActions();
	const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);

	return (
		<View style={styles.toolbar}>
			<AppText color="onSurfaceVariant" style={styles.count}>
				{formatCount(itemCount, ITEM_NOUNS[list])}
			</AppText>
			<IconButton
				icon="shuffle-variant"
				accessibilityLabel="Shuffle all"
				onPress={() => playCollection(ALL_TRACKS, { isShuffled: true })}
			/>
			<IconButton
				icon="sort"
				accessibilityLabel="Sort"
				onPress={() => setIsSortSheetVisible(true)}
			/>
			<SortSheet
				list={list}
				isVisible={isSortSheetVisible}
				onDismiss={() => setIsSortSheetVisible(false)}
			/>
		</View>
	);
}

export function ListToolbarSkeleton(): ReactElement {
	return (
		<View style={styles.toolbar}>
			<SkeletonBlock width="24%" height={SPACING.md} />
		</View>
	);
}

const styles = StyleSheet.create({
	toolbar: {
		minHeight: LIST_TOOLBAR_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		paddingTop: SPACING.xs,
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.xs,
	},
	count: { flex: 1 },
});
