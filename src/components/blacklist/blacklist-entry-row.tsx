import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { Artwork } from '@/src/components/ui/artwork';
import { Button } from '@/src/components/ui/button';
import type { IconName } from '@/src/components/ui/icon';
import { IconButton } from '@/src/components/ui/icon-button';
import { ListRow } from '@/src/components/ui/list-row';
import type { BlacklistEntry, BlacklistType } from '@/src/domain/blacklist';
import { formatCount, joinDetails } from '@/src/domain/format';
import { useBlacklistActions } from '@/src/hooks/blacklist/use-blacklist-actions';
import { useWindowClass } from '@/src/hooks/use-window-class';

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
	const { hasLargeText } = useWindowClass();
	const { label, icon } = TYPE_APPEARANCES[entry.type];
	const isArtist = entry.type === 'artist';
	const subtitle = joinDetails([
		label,
		isArtist ? formatCount(entry.trackCount, 'song') : entry.artist,
	]);
	const restoreAction = {
		accessibilityLabel: `Restore ${entry.name}`,
		onPress: () => restoreEntry(entry),
	};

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
				hasLargeText ? (
					<IconButton {...restoreAction} icon="eye-outline" color="primary" />
				) : (
					<Button {...restoreAction} variant="text" label="Restore" />
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	row: { paddingRight: SPACING.xs },
});
