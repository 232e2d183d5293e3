import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Scallop } from '@/src/components/ui/scallop';

interface NoPlaylistsStateProps {
	readonly onCreate: () => void;
	readonly onImport: () => void;
}

/** A card, because the full-height `EmptyState` does not fit under the smart playlists. */
export function NoPlaylistsState({ onCreate, onImport }: NoPlaylistsStateProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View style={[styles.card, { backgroundColor: colors.surfaceContainerLow }]}>
			<Scallop size={64} color={colors.primaryContainer}>
				<Icon name="playlist-music" size={28} color="onPrimaryContainer" />
			</Scallop>
			<View>
				<AppText variant="titleMedium" isCentered>
					No playlists yet
				</AppText>
				<AppText color="onSurfaceVariant" isCentered>
					Start one, or bring one in from an M3U file.
				</AppText>
			</View>
			<View style={styles.actions}>
				<Button label="Create playlist" onPress={onCreate} />
				<Button variant="tonal" label="Import" onPress={onImport} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		alignItems: 'center',
		gap: SPACING.md,
		marginHorizontal: SPACING.lg,
		marginTop: SPACING.xs,
		padding: SPACING.xl,
		borderRadius: RADIUS.group,
	},
	actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
