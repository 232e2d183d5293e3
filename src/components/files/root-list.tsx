import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { EmptyLibraryState } from '@/src/components/scan/empty-library-state';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import type { FileLocation, FileRoot } from '@/src/domain/files/file-entry';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { RootCard } from './root-card';

function RootListFooter(): ReactElement {
	const navigation = useAppNavigation();

	return (
		<View style={styles.footer}>
			<AppText color="onSurfaceVariant" isCentered>
				Songs that you move or rename here keep their ratings, play counts and playlists.
			</AppText>
			<Button
				variant="tonal"
				icon="folder-edit-outline"
				label="Choose folders"
				onPress={() => navigation.navigate('DirectoryPicker')}
			/>
		</View>
	);
}

interface RootListProps {
	readonly rootsQuery: UseQueryResult<FileRoot[]>;
	readonly bottomPadding: number;
	readonly onNavigate: (location: FileLocation) => void;
}

export function RootList({ rootsQuery, bottomPadding, onNavigate }: RootListProps): ReactElement {
	const { isTwoPane } = useWindowClass();

	if (rootsQuery.isPending) return <ListSkeleton />;
	if (rootsQuery.isError) {
		return (
			<ErrorState
				title="Couldn't load your folders"
				error={rootsQuery.error}
				onRetry={() => void rootsQuery.refetch()}
			/>
		);
	}
	const roots = rootsQuery.data;
	if (roots.length === 0) return <EmptyLibraryState />;
	return (
		<FlashList
			data={roots}
			keyExtractor={({ path }) => path}
			numColumns={isTwoPane ? 2 : 1}
			contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
			ListFooterComponent={RootListFooter}
			renderItem={({ item }) => <RootCard root={item} onNavigate={onNavigate} />}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.md },
	footer: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
