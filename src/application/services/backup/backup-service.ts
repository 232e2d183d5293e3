import { format } from 'date-fns/format';

import { assertFileSize, readTextFile } from '@/src/application/read-text-file';
import type { ServiceContext } from '@/src/application/service-context';
import type { ScanService } from '@/src/application/services/scan/scan-service';
import { createYieldControl } from '@/src/application/yield-control';
import { readBackupData } from '@/src/database/backup/read-backup-data';
import type { SqlTransaction } from '@/src/database/sql-client';
import { getTrackLocations } from '@/src/database/tracks/track-locations';
import {
	BACKUP_FORMAT,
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
	type DeviceState,
	type DeviceStorage,
	type RestorePlan,
} from '@/src/domain/backup/restore-plan';
import { isScannablePath } from '@/src/domain/scan/listing-rules';
import { getMountedRootPaths } from '@/src/domain/storage';
import { filterYielding, type YieldControl } from '@/src/domain/yielding-loops';

import { applyRestorePlan, hasMembershipChanges } from './apply-restore-plan';

/** Aborting a `signal` before the commit changes nothing and causes a `CancellationError`. */
export interface BackupService {
	/** Resolves with the file's name, or with null when the user cancels. */
	saveBackup(): Promise<string | null>;
	/** Resolves with null when the user cancels. An unusable file is a `FileValidationError`. */
	pickBackup(): Promise<BackupFile | null>;
	/** Resolves with what `restoreBackup` would change. Writes nothing. */
	previewRestore(backup: Backup, signal?: AbortSignal): Promise<RestorePlan>;
	/**
	 * Merges `backup` in one transaction, then applies its settings and starts a scan if one is
	 * needed. It removes nothing and is idempotent. Resolves with what it changed.
	 */
	restoreBackup(backup: Backup, signal?: AbortSignal): Promise<RestorePlan>;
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

	async function readDeviceState(
		transaction: SqlTransaction,
		deviceStorage: DeviceStorage
	): Promise<DeviceState> {
		return {
			...deviceStorage,
			current: await createBackup(transaction),
			indexedTracks: await getTrackLocations(transaction),
		};
	}

	async function mergeBackup(backup: Backup, yieldControl: YieldControl): Promise<RestorePlan> {
		const deviceStorage = await readDeviceStorage(dependencies, yieldControl);
		return sql.runTransaction(async (transaction) => {
			// A scan or a play may have changed the database since the preview.
			const device = await readDeviceState(transaction, deviceStorage);
			const plan = await planRestore(backup, device, yieldControl);
			await applyRestorePlan(transaction, plan, yieldControl);
			// A cancellation during the last write still rolls the transaction back.
			await yieldControl();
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
			return filePicker.saveTextFile(fileName, text);
		},
		async pickBackup() {
			const file = await filePicker.pickFile();
			if (!file) return null;
			return {
				name: file.name,
				backup: parseBackup(await readTextFile(file, MAX_BACKUP_SIZE_MB)),
			};
		},
		async previewRestore(backup, signal) {
			const yieldControl = createYieldControl(sql, signal);
			const deviceStorage = await readDeviceStorage(dependencies, yieldControl);
			const device = await sql.runTransaction((transaction) =>
				readDeviceState(transaction, deviceStorage)
			);
			return planRestore(backup, device, yieldControl);
		},
		async restoreBackup(backup, signal) {
			const yieldControl = createYieldControl(sql, signal);
			const plan = await storageMutex.runExclusive(() =>
				sql.runBulkWrite(() => mergeBackup(backup, yieldControl))
			);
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
async function readDeviceStorage(
	{ storage, permissions }: BackupDependencies,
	yieldControl: YieldControl
): Promise<DeviceStorage> {
	const volumes = await storage.getVolumes();
	const hasReadAccess = (await permissions.getReadStatus()) === 'granted';
	const mediaFiles = hasReadAccess ? await storage.listMediaFiles() : [];
	return {
		mountedRootPaths: getMountedRootPaths(volumes),
		audioFiles: await filterYielding(mediaFiles, yieldControl, ({ path }) =>
			isScannablePath(path)
		),
	};
}
