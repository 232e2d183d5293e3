import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { Artwork } from '@/src/components/ui/artwork';
import { Button } from '@/src/components/ui/button';
import type { IconName } from '@/src/components/ui/icon';
import { ListRow } from '@/src/components/ui/list-row';
import type { BlacklistEntry, BlacklistType } from '@/src/domain/blacklist';
import { formatCount, joinDetails } from '@/src/domain/format';
import { useBlacklistActions } from '@/src/hooks/blacklist/use-blacklist-actions';

const TYPE_APPEARANCES: Readonly<Record<BlacklistType, { label: string; icon: IconName }>> = {
	artist: { label: 'Artist', icon: 'account-music' },
	album: { label: 'Album', icon: 'album' },
	track: { label: 'Song', icon: 'music-note' },
};

interface BlacklistEntryRowProps {
	readonly entry: BlacklistEntry;
}

export function BlacklistEntryRow({ entry }: BlacklistEntryRowProps): ReactElement {
	const { restoreEntry } = useBlacklistActions();
	const { label, icon } = TYPE_APPEARANCES[entry.type];
	const isArtist = entry.type === 'artist';
	const subtitle = joinDetails([
		label,
		isArtist ? formatCount(entry.trackCount, 'song') : entry.artist,
	]);
	const handleRestore = (): void => restoreEntry(entry);

	return (
		<ListRow
			title={entry.name}
			subtitle={subtitle}
			style={styles.row}
			leading={
				<Artwork
					artPath={entry.artPath}
					name={entry.name}
					icon={icon}
					size={THUMBNAIL_SIZE}
					shape={isArtist ? 'circle' : 'square'}
				/>
			}
			action={
				<Button
					variant="text"
					label="Restore"
					accessibilityLabel={`Restore ${entry.name}`}
					onPress={handleRestore}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create({
	row: { paddingRight: SPACING.xs },
});
