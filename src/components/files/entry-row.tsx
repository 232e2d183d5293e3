import type { ReactElement } from 'react';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { Artwork } from '@/src/components/ui/artwork';
import type { IconName } from '@/src/components/ui/icon';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { isSupportedAudioPath } from '@/src/domain/audio-format';
import { formatFileDetails, type FileEntry } from '@/src/domain/files/file-entry';
import { formatCount } from '@/src/domain/format';
import { getExtension, getParentPath } from '@/src/domain/path';
import { useEntryCount } from '@/src/hooks/files/use-file-queries';
import { useIsCurrentTrack } from '@/src/hooks/playback/use-is-current-track';

const ICONS_BY_EXTENSION = new Map<string, IconName>([
	['jpg', 'image-outline'],
	['jpeg', 'image-outline'],
	['png', 'image-outline'],
	['m3u', 'playlist-music-outline'],
	['m3u8', 'playlist-music-outline'],
]);
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

function getEntryIcon({ path, isDirectory }: FileEntry): IconName {
	if (isDirectory) return 'folder';
	if (isSupportedAudioPath(path)) return 'file-music-outline';
	return ICONS_BY_EXTENSION.get(getExtension(path)) ?? 'file-outline';
}

interface EntryRowProps {
	readonly entry: FileEntry;
	/** Undefined outside selection mode. */
	readonly isSelected?: boolean;
	readonly onPress: (entry: FileEntry) => void;
	readonly onLongPress: (entry: FileEntry) => void;
}

export function EntryRow({ entry, isSelected, onPress, onLongPress }: EntryRowProps): ReactElement {
	const entryCount = useEntryCount(entry.path, entry.isDirectory).data;
	const isCurrentTrack = useIsCurrentTrack(entry.trackId ?? '');
	const directoryDetails = entryCount === undefined ? 'Folder' : formatCount(entryCount, 'item');
	const thumbnail = entry.trackId ? (
		<Artwork artPath={entry.artPath} name={getParentPath(entry.path)} size={THUMBNAIL_SIZE} />
	) : (
		<IconBadge icon={getEntryIcon(entry)} shape="square" size={THUMBNAIL_SIZE} />
	);

	return (
		<ListRow
			title={entry.name}
			titleEllipsizeMode="middle"
			subtitle={entry.isDirectory ? directoryDetails : formatFileDetails(entry)}
			leading={thumbnail}
			isActive={isCurrentTrack}
			isSelected={isSelected}
			onPress={() => onPress(entry)}
			onLongPress={() => onLongPress(entry)}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={() => onLongPress(entry)}
		/>
	);
}
