import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { BottomActionBar } from '@/src/components/ui/bottom-action-bar';
import { Button } from '@/src/components/ui/button';
import { formatCount } from '@/src/domain/format';
import { getCheckState, type DirectorySelection } from '@/src/domain/libraries/directory-selection';
import { countSelectedTracks, type DirectoryNode } from '@/src/domain/libraries/directory-tree';
import type { Library } from '@/src/domain/libraries/library';
import { useDirectoryPickerState } from '@/src/hooks/libraries/use-directory-picker';

import { DirectoryRow } from './directory-row';

interface DirectoryPickerFormProps {
	readonly library: Library;
	readonly tree: readonly DirectoryNode[];
	readonly isSaving: boolean;
	readonly onSave: (selection: DirectorySelection) => void;
}

export function DirectoryPickerForm({
	library,
	tree,
	isSaving,
	onSave,
}: DirectoryPickerFormProps): ReactElement {
	const { rows, selection, toggleExpanded, toggleIncluded } = useDirectoryPickerState(
		tree,
		library
	);
	const directoryCount = selection.directories.length;
	const hint = tree.some((node) => node.trackCount > 0)
		? `Music in these folders goes into “${library.name}”.`
		: `There is no music on this device yet. Songs that you copy to the ticked storage will go into “${library.name}”.`;

	return (
		<>
			<FlashList
				data={rows}
				extraData={selection}
				keyExtractor={(row) => row.node.path}
				ListHeaderComponent={
					<AppText color="onSurfaceVariant" style={styles.hint}>
						{hint}
					</AppText>
				}
				renderItem={({ item }) => (
					<DirectoryRow
						row={item}
						checkState={getCheckState(selection, item.node.path)}
						onToggleExpanded={toggleExpanded}
						onToggleIncluded={toggleIncluded}
					/>
				)}
			/>
			<BottomActionBar>
				<View accessible accessibilityLiveRegion="polite" style={styles.summary}>
					<AppText variant="titleMedium">
						{formatCount(countSelectedTracks(tree, selection), 'song')}
					</AppText>
					<AppText color="onSurfaceVariant">
						{directoryCount > 0
							? `in ${formatCount(directoryCount, 'folder')}`
							: 'No folders ticked'}
					</AppText>
				</View>
				<Button
					label="Save"
					isDisabled={directoryCount === 0 && library.directories.length === 0}
					isLoading={isSaving}
					onPress={() => onSave(selection)}
				/>
			</BottomActionBar>
		</>
	);
}

const styles = StyleSheet.create({
	hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
	summary: { flex: 1 },
});
