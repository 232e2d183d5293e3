import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { BackupFailureDialog } from '@/src/components/backup/backup-failure-dialog';
import { RestoreView } from '@/src/components/backup/restore-view';
import { AppText } from '@/src/components/ui/app-text';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenHero } from '@/src/components/ui/screen-hero';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { MAX_BACKUP_SIZE_MB } from '@/src/domain/backup/backup-format';
import { usePickBackup, useSaveBackup } from '@/src/hooks/backup/use-backup';

const FOOTNOTE = `Restoring merges with what is here and deletes nothing. A backup holds no music and no locker password, and can be up to ${MAX_BACKUP_SIZE_MB} MB.`;

export function BackupScreen(): ReactElement {
	const saveMutation = useSaveBackup();
	const pickMutation = usePickBackup();

	if (pickMutation.data) {
		return (
			<Screen isWidthLimited>
				<ScreenHeader
					title="Restore"
					navigationIcon="close"
					onNavigate={pickMutation.reset}
				/>
				<RestoreView file={pickMutation.data} onClose={pickMutation.reset} />
			</Screen>
		);
	}

	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Backup" />
			<ScreenScrollView contentContainerStyle={styles.content}>
				<ScreenHero
					icon="backup-restore"
					title="Keep it all in one file"
					message="Your playlists, ratings, play counts, equalizer, blacklist, libraries and settings, ready for this phone or your next."
				/>
				<SettingsGroup>
					<SettingsRow
						icon="content-save-outline"
						title="Save a backup"
						subtitle="Choose a folder for the file"
						onPress={saveMutation.mutate}
					/>
					<SettingsRow
						icon="file-restore-outline"
						title="Restore a backup"
						subtitle="See what will change first"
						onPress={pickMutation.mutate}
					/>
				</SettingsGroup>
				<AppText variant="bodySmall" color="onSurfaceVariant" style={styles.footnote}>
					{FOOTNOTE}
				</AppText>
			</ScreenScrollView>
			<ProgressDialog isVisible={saveMutation.isPending} title="Saving backup" />
			<ProgressDialog isVisible={pickMutation.isPending} title="Opening backup" />
			<BackupFailureDialog
				title="Couldn't save the backup"
				error={saveMutation.error}
				onDismiss={saveMutation.reset}
			/>
			<BackupFailureDialog
				title="Couldn't open the backup"
				error={pickMutation.error}
				onDismiss={pickMutation.reset}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg },
	footnote: { paddingHorizontal: SPACING.md + SPACING.lg },
});
