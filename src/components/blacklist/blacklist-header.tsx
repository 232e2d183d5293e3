import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { formatCount, formatNumber } from '@/src/domain/format';
import { useBlacklistActions } from '@/src/hooks/blacklist/use-blacklist-actions';

interface BlacklistHeaderProps {
	readonly entryCount: number;
}

export function BlacklistHeader({ entryCount }: BlacklistHeaderProps): ReactElement {
	const { colors } = useAppTheme();
	const { restoreAllEntries } = useBlacklistActions();
	const [isConfirming, setIsConfirming] = useState(false);
	const restoreAllAction = { label: 'Restore all', onPress: () => setIsConfirming(true) };

	const handleDismiss = (): void => setIsConfirming(false);
	const handleConfirm = (): void => {
		setIsConfirming(false);
		restoreAllEntries();
	};

	return (
		<>
			<View style={[styles.note, { backgroundColor: colors.surfaceContainer }]}>
				<IconBadge icon="eye-off-outline" />
				<AppText color="onSurfaceVariant" style={styles.noteText}>
					Hidden music stays out of your libraries, search and playlists. Its files are
					untouched.
				</AppText>
			</View>
			<SectionHeading
				title={`${formatNumber(entryCount)} hidden`}
				action={entryCount > 1 ? restoreAllAction : undefined}
			/>
			<ConfirmDialog
				isVisible={isConfirming}
				title="Restore everything?"
				message={`All ${formatCount(entryCount, 'hidden item')} return to your library, and the blacklist is emptied.`}
				confirmLabel="Restore"
				onConfirm={handleConfirm}
				onDismiss={handleDismiss}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	note: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		marginHorizontal: SPACING.lg,
		marginVertical: SPACING.sm,
		padding: SPACING.lg,
		borderRadius: RADIUS.group,
	},
	noteText: { flex: 1 },
});
