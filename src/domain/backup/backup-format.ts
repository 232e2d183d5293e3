import { maxTime } from 'date-fns/constants';
import { z } from 'zod';

import {
	BAND_FREQUENCIES_HZ,
	MAX_BAND_GAIN_DB,
	MAX_EFFECT_STRENGTH,
	REVERB_PRESETS,
} from '@/src/domain/equalizer/eq-settings';
import { libraryNameSchema } from '@/src/domain/libraries/library';
import { playlistNameSchema } from '@/src/domain/playlists/playlist';
import { settingsSchema } from '@/src/domain/settings';
import { getGroupingKey } from '@/src/domain/text-keys';
import { MAX_RATING } from '@/src/domain/track';

// docs/formats.md specifies this format. Every later release must still read version 1.

export const BACKUP_FORMAT = 'spindle-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 50;

const timestampSchema = z.int().min(0).max(maxTime);

const directoryPathSchema = z
	.string()
	.startsWith('/')
	.refine((path) => !/\/\.{0,2}(\/|$)/.test(path), 'Path has an empty, "." or ".." segment');

const eqProfileSchema = z.object({
	bandsDb: z
		.array(z.number().min(-MAX_BAND_GAIN_DB).max(MAX_BAND_GAIN_DB))
		.length(BAND_FREQUENCIES_HZ.length)
		.readonly(),
	bassBoost: z.number().min(0).max(MAX_EFFECT_STRENGTH),
	virtualizer: z.number().min(0).max(MAX_EFFECT_STRENGTH),
	reverbPreset: z.enum(REVERB_PRESETS),
});

const librarySchema = z.object({
	name: libraryNameSchema,
	isActive: z.boolean(),
	directories: z.array(directoryPathSchema).readonly(),
	excludedDirectories: z.array(directoryPathSchema).readonly(),
});

const trackSchema = z.object({
	uri: z.string().min(1),
	title: z.string(),
	durationMs: z.number().min(0),
	rating: z.int().min(0).max(MAX_RATING),
	playCount: z.int().min(0),
	lastPlayedAt: timestampSchema.nullable(),
	isBlacklisted: z.boolean(),
	eqProfile: eqProfileSchema.nullable(),
});

const playlistSchema = z.object({
	id: z.string().min(1),
	name: playlistNameSchema,
	createdAt: timestampSchema,
	trackIndexes: z.array(z.int().min(0)),
});

const blacklistEntrySchema = z.object({
	type: z.enum(['artist', 'album']),
	key: z.string(),
	name: z.string().nullable(),
});

/** Omits the settings that record this installation's first run. */
export const backupSettingsSchema = settingsSchema
	.omit({ hasAnsweredArtFetch: true, hasDeclinedAccess: true })
	.partial();

export const backupSchema = z
	.object({
		format: z.literal(BACKUP_FORMAT),
		version: z.literal(BACKUP_VERSION),
		createdAt: timestampSchema,
		settings: backupSettingsSchema,
		libraries: z
			.array(librarySchema)
			.refine((libraries) =>
				hasUniqueValues(libraries.map(({ name }) => getGroupingKey(name)))
			),
		globalEqProfile: eqProfileSchema.nullable(),
		blacklist: z.array(blacklistEntrySchema),
		playlists: z
			.array(playlistSchema)
			.refine((playlists) => hasUniqueValues(playlists.map(({ id }) => id))),
		tracks: z.array(trackSchema),
	})
	.refine(
		({ playlists, tracks }) =>
			playlists.every(({ trackIndexes }) =>
				trackIndexes.every((index) => index < tracks.length)
			),
		{ path: ['playlists'] }
	);

export type Backup = z.infer<typeof backupSchema>;
export type BackupSettings = z.infer<typeof backupSettingsSchema>;
export type BackupLibrary = z.infer<typeof librarySchema>;
export type BackupTrack = z.infer<typeof trackSchema>;
export type BackupPlaylist = z.infer<typeof playlistSchema>;
export type BackupBlacklistEntry = z.infer<typeof blacklistEntrySchema>;

export interface BackupFile {
	readonly name: string;
	readonly backup: Backup;
}

function hasUniqueValues(values: readonly string[]): boolean {
	return new Set(values).size === values.length;
}
