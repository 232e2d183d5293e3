export type TrackSource = 'local' | 'cloud';
export type TrackArtSource = 'embedded' | 'directory' | 'fetched' | 'none';

/** The fields that a list row shows. An absent tag is null. */
export interface TrackSummary {
	readonly id: string;
	readonly source: TrackSource;
	readonly title: string;
	/** The whole credit, such as "Moss feat. Mara". */
	readonly artist: string | null;
	readonly album: string | null;
	readonly trackNumber: number | null;
	readonly discNumber: number | null;
	readonly durationMs: number;
	/** URI of the stored, downscaled image. */
	readonly artPath: string | null;
}

export interface ReplayGain {
	readonly trackGainDb: number | null;
	readonly trackPeak: number | null;
	readonly albumGainDb: number | null;
	readonly albumPeak: number | null;
}

/** Fields ending in `At` are milliseconds since the Unix epoch. */
export interface Track extends TrackSummary, ReplayGain {
	/** The absolute path of a local track, or the locker URI of a cloud track. */
	readonly uri: string;
	readonly albumArtist: string | null;
	readonly albumKey: string;
	readonly genre: string | null;
	readonly year: number | null;
	/** Lowercase file extension. */
	readonly format: string;
	readonly sizeBytes: number;
	readonly embeddedLyrics: string | null;
	readonly artSource: TrackArtSource;
	readonly rating: number;
	readonly playCount: number;
	readonly lastPlayedAt: number | null;
	readonly addedAt: number;
	readonly fileModifiedAt: number;
}

export const MAX_RATING = 5;

export const UNKNOWN_ARTIST = 'Unknown artist';
export const UNKNOWN_ALBUM = 'Unknown album';
export const UNKNOWN_GENRE = 'Unknown genre';
