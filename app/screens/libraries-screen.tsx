import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { LibraryCard } from '@/src/components/libraries/library-card';
import { LibraryNameDialog } from '@/src/components/libraries/library-name-dialog';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';
import { useLibraries } from '@/src/hooks/libraries/use-libraries';
import { useLibraryActions } from '@/src/hooks/libraries/use-library-actions';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

export function LibrariesScreen(): ReactElement {
	const navigation = useAppNavigation();
	const libraries = useLibraries();
	const { createLibrary } = useLibraryActions();
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	const handleCreate = async (name: string): Promise<void> => {
		const library = await createLibrary(name);
		navigation.navigate('DirectoryPicker', { libraryId: library.id });
	};

	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Libraries" />
			<ScreenScrollView contentContainerStyle={styles.content}>
				<AppText color="onSurfaceVariant" style={styles.introduction}>
					Keep collections apart, such as music and audiobooks. Playlists are shared.
				</AppText>
				{libraries.map((library) => (
					<LibraryCard key={library.id} library={library} />
				))}
				<Button
					label="New library"
					icon="plus"
					variant="tonal"
					onPress={() => setIsDialogVisible(true)}
					style={styles.button}
				/>
			</ScreenScrollView>
			<LibraryNameDialog
				isVisible={isDialogVisible}
				onSubmit={handleCreate}
				onDismiss={() => setIsDialogVisible(false)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg },
	introduction: { paddingHorizontal: SPACING.lg },
	button: { marginHorizontal: SPACING.md },
});
