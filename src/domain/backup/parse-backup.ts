import { z } from 'zod';

import { FileValidationError } from '@/src/domain/files/failure-reason';

import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backup-format';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().catch(0) });

/** Throws a `FileValidationError` that says why `text` is not a backup of a supported version. */
export function parseBackup(text: string): Backup {
	const value = parseJson(text);

	const header = headerSchema.safeParse(value);
	if (!header.success) throw new FileValidationError("This file isn't a Spindle backup.");
	if (header.data.version > BACKUP_VERSION) {
		throw new FileValidationError(
			'This backup was made by a newer version of Spindle. Update the app, then try again.'
		);
	}

	const backup = backupSchema.safeParse(value);
	if (backup.success) return backup.data;
	const fieldPath = backup.error.issues[0]?.path.join('.');
	throw new FileValidationError(`This backup is damaged: “${fieldPath}” is missing or invalid.`, {
		cause: backup.error.issues[0],
	});
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch (error) {
		throw new FileValidationError("This file is damaged or isn't a Spindle backup.", {
			cause: error,
		});
	}
}
