import fs from 'node:fs';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';
import type { Backup } from '@/src/domain/backup/backup-format';

import { startTestApp, type TestApp } from './test-app';

export const BACKUP_V1_TEXT = fs.readFileSync('test/fixtures/formats/backup-v1.json', 'utf8');

/** Starts a fresh install that has the local files of the backup fixture and has scanned nothing. */
export async function startRestoreTarget({
	musicDirectory = `${INTERNAL_ROOT}/Music`,
	flacDirectory = `${SD_CARD_ROOT}/FLAC`,
} = {}) {
	const app = await startTestApp();
	for (const title of ['Afterglow', 'Vacancy']) {
		await app.device.addTaggedFile(`${musicDirectory}/Low Sun/${title}.mp3`, {
			title,
			album: 'Low Sun',
		});
	}
	await app.device.addTaggedFile(`${flacDirectory}/Café Été.flac`, { title: 'Café Été' });
	return app;
}

/** Restores `backup`, then waits for the scan that the restore may have started. */
export async function restoreAndScan({ services }: TestApp, backup: Backup) {
	const plan = await services.backup.restoreBackup(backup);
	if (services.scan.store.getState().progress) await services.scan.scanLibrary();
	return plan;
}
