import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { Icon } from '@/src/components/ui/icon';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import type { FileLocation, FileRoot } from '@/src/domain/files/file-entry';
import { formatCount, joinDetails } from '@/src/domain/format';
import { getFileName, getParentPath } from '@/src/domain/path';
import { useEntryCount } from '@/src/hooks/files/use-file-queries';
import { useToast } from '@/src/hooks/use-toast';

import { getVolumeIcon } from './volume-icon';

interface RootCardProps {
	readonly root: FileRoot;
	readonly onNavigate: (location: FileLocation) => void;
}

export function RootCard({ root: { path, volume }, onNavigate }: RootCardProps): ReactElement {
	const { colors } = useAppTheme();
	const { showToast } = useToast();
	const entryCount = useEntryCount(path, volume !== null).data;
	const cardStyle = [styles.card, { backgroundColor: colors.surfaceContainer }];

	if (!volume) {
		return (
			<ListRow
				title={getFileName(path)}
				subtitle="Its SD card or drive was removed"
				leading={
					<IconBadge
						icon="folder-off-outline"
						shape="square"
						tone="error"
						size={THUMBNAIL_SIZE}
					/>
				}
				onPress={() => showToast('Insert the SD card or drive to open this folder')}
				style={cardStyle}
			/>
		);
	}

	const isVolumeRoot = path === volume.rootPath;
	const icon = isVolumeRoot ? getVolumeIcon(volume) : 'folder-music';
	const relativeParentPath = getParentPath(path).slice(volume.rootPath.length + 1);
	return (
		<ListRow
			title={isVolumeRoot ? 'All folders' : getFileName(path)}
			subtitle={joinDetails([
				entryCount === undefined ? 'Folder' : formatCount(entryCount, 'item'),
				relativeParentPath && `in ${relativeParentPath}`,
			])}
			leading={<IconBadge icon={icon} shape="square" tone="primary" size={THUMBNAIL_SIZE} />}
			trailing={<Icon name="chevron-right" />}
			onPress={() => onNavigate({ volume, rootPath: path, path })}
			style={cardStyle}
		/>
	);
}

const styles = StyleSheet.create({
	card: {
		marginHorizontal: SPACING.lg,
		marginBottom: SPACING.sm,
		borderRadius: RADIUS.group,
		overflow: 'hidden',
	},
});
