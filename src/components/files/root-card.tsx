import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { NO_BREAK_SPACE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Scallop } from '@/src/components/ui/scallop';
import { Touchable } from '@/src/components/ui/touchable';
import { getLocationName, type FileLocation, type FileRoot } from '@/src/domain/files/file-entry';
import { formatCount, joinDetails } from '@/src/domain/format';
import { getFileName, getParentPath } from '@/src/domain/path';
import { removeVolumeRoot } from '@/src/domain/volume-path';
import { useEntryCount } from '@/src/hooks/files/use-file-queries';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { getVolumeIcon } from './volume-icon';

function getRootIcon({ path, volume }: FileRoot): IconName {
	if (!volume) return 'folder-off-outline';
	return path === volume.rootPath ? getVolumeIcon(volume) : 'folder-music';
}

function describeRoot({ path, volume }: FileRoot, entryCount: number | undefined): string {
	if (!volume) return 'Insert the card or drive to open it';
	const parentName = volume.name + getParentPath(path).slice(volume.rootPath.length);
	return joinDetails([
		path === volume.rootPath ? 'All folders' : parentName,
		entryCount !== undefined && formatCount(entryCount, 'item').replace(' ', NO_BREAK_SPACE),
	]);
}

interface RootCardProps {
	readonly root: FileRoot;
	readonly onNavigate: (location: FileLocation) => void;
}

export function RootCard({ root, onNavigate }: RootCardProps): ReactElement {
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();
	const { path, volume } = root;
	const entryCount = useEntryCount(path, volume !== null).data;
	const location = volume && { volume, rootPath: path, path };
	const unmountedName = getFileName(removeVolumeRoot(path)) || 'SD card';

	return (
		<Touchable
			onPress={location ? () => onNavigate(location) : undefined}
			style={[styles.card, { backgroundColor: colors.surfaceContainer }]}
		>
			{!hasLargeText && (
				<Scallop size={64} color={volume ? colors.primary : colors.outline}>
					<Icon
						name={getRootIcon(root)}
						size={28}
						color={volume ? 'onPrimary' : 'surface'}
					/>
				</Scallop>
			)}
			<View style={styles.text}>
				<AppText variant="headlineSmall" numberOfLines={1}>
					{location ? getLocationName(location) : unmountedName}
				</AppText>
				<AppText color="onSurfaceVariant">{describeRoot(root, entryCount)}</AppText>
			</View>
			{location && <Icon name="chevron-right" />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		margin: SPACING.xs,
		padding: SPACING.lg,
		borderRadius: RADIUS.sheet,
	},
	text: { flex: 1 },
});
