import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { formatCount, joinDetails } from '@/src/domain/format';
import type { Library } from '@/src/domain/libraries/library';
import { useDirectoryNames, useLibraryTrackCounts } from '@/src/hooks/libraries/use-libraries';
import { useLibraryActions } from '@/src/hooks/libraries/use-library-actions';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { LibraryMenu } from './library-menu';

interface LibraryCardProps {
	readonly library: Library;
}

export function LibraryCard({ library }: LibraryCardProps): ReactElement {
	const { id, name, isActive } = library;
	const navigation = useAppNavigation();
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();
	const { switchLibrary } = useLibraryActions();
	const trackCounts = useLibraryTrackCounts();
	const directoryNames = useDirectoryNames(library.directories);
	const trackCountText = trackCounts && formatCount(trackCounts[id] ?? 0, 'song');

	return (
		<SettingsGroup>
			<ListRow
				accessibilityRole="radio"
				aria-checked={isActive}
				title={name}
				subtitle={joinDetails([isActive && 'In use', trackCountText])}
				isActive={isActive}
				leading={
					!hasLargeText && (
						<IconBadge
							icon={isActive ? 'check' : 'bookshelf'}
							tone={isActive ? 'primary' : 'secondary'}
						/>
					)
				}
				action={<LibraryMenu library={library} />}
				onPress={() => switchLibrary(id)}
				style={[styles.row, { backgroundColor: colors.surfaceContainer }]}
			/>
			<SettingsRow
				icon="folder-outline"
				title="Folders"
				subtitle={directoryNames.join(', ') || 'None chosen'}
				accessibilityHint={`Edits the folders of ${name}`}
				onPress={() => navigation.navigate('DirectoryPicker', { libraryId: id })}
			/>
		</SettingsGroup>
	);
}

const styles = StyleSheet.create({
	row: { paddingRight: SPACING.xs },
});
