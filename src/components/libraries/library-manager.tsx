import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { useLibraries } from '@/src/hooks/libraries/use-libraries';
import { useLibraryActions } from '@/src/hooks/libraries/use-library-actions';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { LibraryCard } from './library-card';
import { LibraryNameDialog } from './library-name-dialog';

export function LibraryManager(): ReactElement {
	const navigation = useAppNavigation();
	const libraries = useLibraries();
	const { createLibrary } = useLibraryActions();
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	const handleCreate = async (name: string): Promise<void> => {
		const library = await createLibrary(name);
		navigation.navigate('DirectoryPicker', { libraryId: library.id });
	};

	return (
		<View style={styles.content}>
			<AppText color="onSurfaceVariant">
				Keep collections apart, such as music and audiobooks. Playlists are shared between
				them.
			</AppText>
			{libraries.map((library) => (
				<LibraryCard key={library.id} library={library} />
			))}
			<Button
				label="New library"
				icon="plus"
				variant="tonal"
				onPress={() => setIsDialogVisible(true)}
			/>
			<LibraryNameDialog
				isVisible={isDialogVisible}
				onSubmit={handleCreate}
				onDismiss={() => setIsDialogVisible(false)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
