import { getLibraries } from '@/src/database/libraries/library-repository';
import { getEntryTrackIds } from '@/src/database/playlists/entry-repository';
import { getPlaylists } from '@/src/database/playlists/playlist-repository';
import { getEqProfile } from '@/src/database/equalizer/eq-profile-repository';
import type { SqlReader } from '@/src/database/sql-client';
import type {
	Backup,
	BackupBlacklistEntry,
	BackupPlaylist,
	BackupTrack,
} from '@/src/domain/backup/backup-format';

type BackupData = Omit<Backup, 'format' | 'version' | 'createdAt' | 'settings'>;

interface TrackRow extends Omit<BackupTrack, 'isBlacklisted' | 'eqProfile'> {
	readonly id: string;
	readonly isBlacklisted: number;
	readonly eqProfile: string | null;
}

/** Reads base tables, so hidden and unavailable tracks are included. Call it in a transaction. */
export async function readBackupData(sql: SqlReader): Promise<BackupData> {
	const libraries = await getLibraries(sql);
	const trackRows = await getTrackRows(sql);
	return {
		libraries: libraries.map(({ name, isActive, directories, excludedDirectories }) => ({
			name,
			isActive,
			directories,
			excludedDirectories,
		})),
		globalEqProfile: await getEqProfile(sql, null),
		blacklist: await sql.getRows<BackupBlacklistEntry>(
			`SELECT type, key, name FROM blacklist_entries WHERE type <> 'track' ORDER BY type, key`
		),
		playlists: await getBackupPlaylists(sql, trackRows),
		tracks: trackRows.map(toBackupTrack),
	};
}

/** Omits tracks that hold nothing but what a scan can read again. */
function getTrackRows(sql: SqlReader): Promise<TrackRow[]> {
	return sql.getRows(
		`SELECT tracks.id, uri, title, duration_ms AS durationMs, rating, play_count AS playCount,
			last_played_at AS lastPlayedAt, blacklist.id IS NOT NULL AS isBlacklisted,
			iif(profile.id IS NULL, NULL, json_object(
				'bandsDb', json(bands_db), 'bassBoost', bass_boost, 'virtualizer', virtualizer,
				'reverbPreset', reverb_preset
			)) AS eqProfile
		FROM tracks
		LEFT JOIN eq_profiles AS profile ON profile.track_id = tracks.id AND profile.enabled = 1
		LEFT JOIN blacklist_entries AS blacklist ON type = 'track' AND key = tracks.id
		WHERE rating > 0 OR play_count > 0 OR last_played_at IS NOT NULL
			OR profile.id IS NOT NULL OR blacklist.id IS NOT NULL
			OR tracks.id IN (SELECT track_id FROM playlist_entries)
		ORDER BY uri`
	);
}

function toBackupTrack(row: TrackRow): BackupTrack {
	return {
		uri: row.uri,
		title: row.title,
		durationMs: row.durationMs,
		rating: row.rating,
		playCount: row.playCount,
		lastPlayedAt: row.lastPlayedAt,
		isBlacklisted: row.isBlacklisted === 1,
		eqProfile: row.eqProfile === null ? null : JSON.parse(row.eqProfile),
	};
}

async function getBackupPlaylists(
	sql: SqlReader,
	trackRows: readonly TrackRow[]
): Promise<BackupPlaylist[]> {
	const indexesById = new Map(trackRows.map(({ id }, index) => [id, index]));
	const playlists: BackupPlaylist[] = [];
	for (const playlist of await getPlaylists(sql)) {
		const trackIds = await getEntryTrackIds(sql, playlist.id);
		playlists.push({
			...playlist,
			trackIndexes: trackIds.flatMap((id) => indexesById.get(id) ?? []),
		});
	}
	return playlists;
}
