import type { UseQueryResult } from '@tanstack/react-query';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { EmptyLibraryState } from '@/src/components/scan/empty-library-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { Icon } from '@/src/components/ui/icon';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { getFailureReason } from '@/src/domain/files/failure-reason';
import { type FileLocation, type FileRoot } from '@/src/domain/files/file-entry';
import { formatCount, joinDetails } from '@/src/domain/format';
import { getFileName, getParentPath } from '@/src/domain/path';
import { useEntryCount } from '@/src/hooks/files/use-file-queries';
import { useToast } from '@/src/hooks/use-toast';

interface RootRowProps {
	readonly root: FileRoot;
	readonly onNavigate: (location: FileLocation) => void;
}

function RootRow({ root: { path, volume }, onNavigate }: RootRowProps): ReactElement {
	const { showToast } = useToast();
	const entryCount = useEntryCount(path, volume !== null).data;

	if (!volume) {
		return (
			<ListRow
				title={getFileName(path)}
				subtitle="Its SD card or drive was removed"
				leading={
					<IconBadge icon="folder-off-outline" shape="square" size={THUMBNAIL_SIZE} />
				}
				onPress={() => showToast('Insert the SD card or drive to open this folder')}
			/>
		);
	}

	const location = { volume, rootPath: path, path };
	const relativeParentPath = getParentPath(path).slice(volume.rootPath.length + 1);
	return (
		<ListRow
			title={path === volume.rootPath ? 'All folders' : getFileName(path)}
			subtitle={joinDetails([
				entryCount === undefined ? 'Folder' : formatCount(entryCount, 'item'),
				relativeParentPath && `in ${relativeParentPath}`,
			])}
			leading={<IconBadge icon="folder-music" shape="square" size={THUMBNAIL_SIZE} />}
			trailing={<Icon name="chevron-right" />}
			onPress={() => onNavigate(location)}
		/>
	);
}

interface RootListProps {
	readonly rootsQuery: UseQueryResult<FileRoot[]>;
	readonly bottomPadding: number;
	readonly onNavigate: (location: FileLocation) => void;
}

export function RootList({ rootsQuery, bottomPadding, onNavigate }: RootListProps): ReactElement {
	if (rootsQuery.isPending) return <ListSkeleton />;
	if (rootsQuery.isError) {
		return (
			<ErrorState
				error={getFailureReason(rootsQuery.error)}
				onRetry={() => void rootsQuery.refetch()}
			/>
		);
	}
	const roots = rootsQuery.data;
	if (roots.length === 0) return <EmptyLibraryState />;
	const isFirstOnVolume = (index: number): boolean =>
		index === 0 || roots[index]?.volume?.rootPath !== roots[index - 1]?.volume?.rootPath;

	return (
		<FlashList
			data={roots}
			keyExtractor={({ path }) => path}
			contentContainerStyle={{ paddingBottom: bottomPadding }}
			renderItem={({ item, index }) => (
				<>
					{isFirstOnVolume(index) && (
						<SectionHeading
							title={item.volume?.name ?? 'Not connected'}
							variant="display"
						/>
					)}
					<RootRow root={item} onNavigate={onNavigate} />
				</>
			)}
		/>
	);
}
