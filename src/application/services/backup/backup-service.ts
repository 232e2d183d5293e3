import { format } from 'date-fns/format';

import { assertFileSize, readTextFile } from '@/src/application/read-text-file';
import type { ServiceContext } from '@/src/application/service-context';
import type { ScanService } from '@/src/application/services/scan/scan-service';
import { readBackupData } from '@/src/database/backup/read-backup-data';
import type { SqlTransaction } from '@/src/database/sql-client';
import { getTrackLocations } from '@/src/database/tracks/track-locations';
import {
	BACKUP_FORMAT,
	BACKUP_MIME_TYPE,
	BACKUP_VERSION,
	backupSettingsSchema,
	MAX_BACKUP_SIZE_MB,
	type Backup,
	type BackupFile,
	type BackupSettings,
} from '@/src/domain/backup/backup-format';
import { parseBackup } from '@/src/domain/backup/parse-backup';
import {
	planRestore,
	type DeviceStorage,
	type RestorePlan,
} from '@/src/domain/backup/restore-plan';
import { isScannablePath } from '@/src/domain/scan/listing-rules';
import { getMountedRootPaths } from '@/src/domain/storage';

import { applyRestorePlan, hasMembershipChanges } from './apply-restore-plan';

export interface BackupService {
	/** Resolves with the file's name, or with null when the user cancels. */
	saveBackup(): Promise<string | null>;
	/** Resolves with null when the user cancels. An unusable file is a `FileValidationError`. */
	pickBackup(): Promise<BackupFile | null>;
	/** Resolves with what `restoreBackup` would change. Writes nothing. */
	previewRestore(backup: Backup): Promise<RestorePlan>;
	/**
	 * Merges `backup` in one transaction, then applies its settings and starts a scan if one is
	 * needed. It removes nothing and is idempotent. Resolves with what it changed.
	 */
	restoreBackup(backup: Backup): Promise<RestorePlan>;
}

type BackupDependencies = Pick<
	ServiceContext,
	'sql' | 'changes' | 'settingsStore' | 'filePicker' | 'storage' | 'storageMutex' | 'permissions'
> & {
	readonly scan: Pick<ScanService, 'rescanInBackground'>;
};

export function createBackupService(dependencies: BackupDependencies): BackupService {
	const { sql, changes, settingsStore, filePicker, storageMutex, scan } = dependencies;

	async function createBackup(transaction: SqlTransaction): Promise<Backup> {
		return {
			format: BACKUP_FORMAT,
			version: BACKUP_VERSION,
			createdAt: Date.now(),
			settings: backupSettingsSchema.parse(settingsStore.getState()),
			...(await readBackupData(transaction)),
		};
	}

	async function createPlan(
		transaction: SqlTransaction,
		backup: Backup,
		deviceStorage: DeviceStorage
	): Promise<RestorePlan> {
		return planRestore(backup, {
			...deviceStorage,
			current: await createBackup(transaction),
			indexedTracks: await getTrackLocations(transaction),
		});
	}

	async function mergeBackup(backup: Backup): Promise<RestorePlan> {
		const deviceStorage = await readDeviceStorage(dependencies);
		return sql.runTransaction(async (transaction) => {
			// A scan or a play may have changed the database since the preview.
			const plan = await createPlan(transaction, backup, deviceStorage);
			await applyRestorePlan(transaction, plan);
			return plan;
		});
	}

	function applySettings(settings: BackupSettings): void {
		settingsStore.setState(
			settings.artFetch ? { ...settings, hasAnsweredArtFetch: true } : settings
		);
	}

	return {
		async saveBackup() {
			const backup = await sql.runTransaction(createBackup);
			const text = JSON.stringify(backup);
			assertFileSize(new TextEncoder().encode(text).length, MAX_BACKUP_SIZE_MB);
			const fileName = `spindle-backup-${format(backup.createdAt, 'yyyy-MM-dd')}.json`;
			return filePicker.saveTextFile(fileName, BACKUP_MIME_TYPE, text);
		},
		async pickBackup() {
			const file = await filePicker.pickFile();
			if (!file) return null;
			return {
				name: file.name,
				backup: parseBackup(await readTextFile(file, MAX_BACKUP_SIZE_MB)),
			};
		},
		async previewRestore(backup) {
			const deviceStorage = await readDeviceStorage(dependencies);
			return sql.runTransaction((transaction) =>
				createPlan(transaction, backup, deviceStorage)
			);
		},
		async restoreBackup(backup) {
			const plan = await storageMutex.runExclusive(() => mergeBackup(backup));
			applySettings(plan.changedSettings);
			await changes.publish(
				'libraries',
				'tracks',
				'trackVisibility',
				'trackStatistics',
				'playlists',
				'eqProfiles'
			);
			if (hasMembershipChanges(plan)) scan.rescanInBackground();
			return plan;
		},
	};
}

/** Takes seconds on a large collection, so it must not run inside a transaction. */
async function readDeviceStorage({
	storage,
	permissions,
}: BackupDependencies): Promise<DeviceStorage> {
	const volumes = await storage.getVolumes();
	const hasReadAccess = (await permissions.getReadStatus()) === 'granted';
	const mediaFiles = hasReadAccess ? await storage.listMediaFiles() : [];
	return {
		mountedRootPaths: getMountedRootPaths(volumes),
		audioFiles: mediaFiles.filter(({ path }) => isScannablePath(path)),
	};
}
