import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/lib/theme/spacing';
import { Chip } from '@/src/components/ui/chip';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { SheetAction } from '@/src/components/ui/sheet-action';
import { formatCount } from '@/src/domain/format';
import { useActiveLibrary, useLibraries } from '@/src/hooks/libraries/use-libraries';
import { useLibraryActions } from '@/src/hooks/libraries/use-library-actions';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

export function LibrarySwitcher(): ReactElement {
	const navigation = useAppNavigation();
	const activeLibrary = useActiveLibrary();
	const { switchLibrary } = useLibraryActions();
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const options = useLibraries().map(({ id, name, directories }) => ({
		value: id,
		label: name,
		description: formatCount(directories.length, 'folder'),
	}));

	const openScreen = (routeName: 'DirectoryPicker' | 'Libraries'): void => {
		setIsSheetVisible(false);
		navigation.navigate(routeName);
	};

	return (
		<>
			<Chip
				label={activeLibrary.name}
				accessibilityLabel={`${activeLibrary.name}, switch library`}
				trailingIcon="menu-down"
				onPress={() => setIsSheetVisible(true)}
			/>
			<OptionSheet
				isVisible={isSheetVisible}
				title="Switch library"
				options={options}
				value={activeLibrary.id}
				onSelect={switchLibrary}
				onDismiss={() => setIsSheetVisible(false)}
			>
				<Divider style={styles.divider} />
				<SheetAction
					icon="folder-edit-outline"
					label="Edit folders"
					onPress={() => openScreen('DirectoryPicker')}
				/>
				<SheetAction
					icon="bookshelf"
					label="Manage libraries"
					onPress={() => openScreen('Libraries')}
				/>
			</OptionSheet>
		</>
	);
}

const styles = StyleSheet.create({
	divider: { marginVertical: SPACING.sm },
});
