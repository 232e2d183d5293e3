import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';
import { formatCount } from '@/src/domain/format';
import { toPlaylistCollection, type Playlist } from '@/src/domain/playlists/playlist';

import { PlaylistRow } from './playlist-row';
import { RenamePlaylistFlow } from './rename-playlist-flow';

interface PlaylistEditorHeaderProps {
	readonly playlist: Playlist;
	readonly hiddenCount: number;
}

export function PlaylistEditorHeader({
	playlist,
	hiddenCount,
}: PlaylistEditorHeaderProps): ReactElement {
	const { colors } = useAppTheme();
	const [isRenaming, setIsRenaming] = useState(false);

	return (
		<View style={styles.header}>
			<PlaylistRow
				playlist={playlist}
				accessibilityLabel={`Rename ${playlist.name}`}
				trailing={<Icon name="pencil-outline" color="primary" />}
				onPress={() => setIsRenaming(true)}
				style={[styles.card, { backgroundColor: colors.surfaceContainer }]}
			/>
			{hiddenCount > 0 && (
				<AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
					{`Also keeps ${formatCount(hiddenCount, 'hidden or unavailable song')}`}
				</AppText>
			)}
			{isRenaming && (
				<RenamePlaylistFlow
					target={toPlaylistCollection(playlist)}
					onClose={() => setIsRenaming(false)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
	card: { borderRadius: RADIUS.group, overflow: 'hidden' },
});
