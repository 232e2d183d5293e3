import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { Button } from '@/src/components/ui/button';
import { Dialog } from '@/src/components/ui/dialog';
import { formatNumber } from '@/src/domain/format';
import type { PlaylistAddition } from '@/src/domain/playlists/playlist';

function formatDuplicateSubject({ trackIds, newTrackIds }: PlaylistAddition): string {
	if (trackIds.length === 1) return 'This song is';
	if (newTrackIds.length === 0) return 'These songs are';
	const duplicateCount = trackIds.length - newTrackIds.length;
	return `${formatNumber(duplicateCount)} of these songs ${duplicateCount === 1 ? 'is' : 'are'}`;
}

interface DuplicateTracksDialogProps {
	readonly addition: PlaylistAddition;
	readonly onAdd: (trackIds: readonly string[]) => void;
	readonly onDismiss: () => void;
}

export function DuplicateTracksDialog({
	addition,
	onAdd,
	onDismiss,
}: DuplicateTracksDialogProps): ReactElement {
	const { playlist, trackIds, newTrackIds } = addition;
	const actions = (
		<View style={styles.actions}>
			{newTrackIds.length > 0 && (
				<Button label="Skip duplicates" onPress={() => onAdd(newTrackIds)} />
			)}
			<Button variant="outlined" label="Add anyway" onPress={() => onAdd(trackIds)} />
			<Button variant="text" label="Cancel" onPress={onDismiss} />
		</View>
	);

	return (
		<Dialog
			isVisible
			title="Already added"
			message={`${formatDuplicateSubject(addition)} already in “${playlist.name}”.`}
			actions={actions}
			onDismiss={onDismiss}
		/>
	);
}

const styles = StyleSheet.create({
	actions: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.sm },
});
