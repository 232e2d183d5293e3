import type { NamedCollection } from '@/src/domain/collection';
import type { SortOrder } from '@/src/domain/settings';
import type { Track, TrackSummary } from '@/src/domain/track';
import type { UndoAction } from '@/src/domain/undo-action';

import type { AbRange } from './ab-range';
import type { RepeatMode } from './repeat-mode';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error';

/** A file opened from another app. It is never stored, and `uri` goes to the engine unchanged. */
export type ExternalSource = Pick<
	Track,
	'uri' | 'title' | 'artist' | 'album' | 'artPath' | 'durationMs' | 'format' | 'embeddedLyrics'
>;

/** `id !== null` narrows it to a library track. */
export type PlayerTrack = Track | (ExternalSource & { readonly id: null });

export interface PlaybackNotice {
	/** `failureLimitReached` replaces `trackFailed` for the failure that stops playback. */
	readonly kind: 'trackFailed' | 'failureLimitReached' | 'trackUnavailable' | 'offline';
	readonly trackTitle: string;
}

export interface PlayerState {
	readonly status: PlaybackStatus;
	readonly currentTrack: PlayerTrack | null;
	/** Null when the queue is empty or an external source is playing. */
	readonly currentItemId: number | null;
	/** Index of the queue's current item in play order; 0 for an empty queue. */
	readonly currentIndex: number;
	readonly itemCount: number;
	/** Increases when the items or their order change. */
	readonly queueRevision: number;
	/** The collection for "Playing from". Null for an item that the user added to the queue. */
	readonly context: NamedCollection | null;
	readonly isShuffled: boolean;
	readonly repeatMode: RepeatMode;
	readonly abRange: AbRange | null;
	/** The latest notice. Each occurrence is a new object. */
	readonly notice: PlaybackNotice | null;
}

export interface PlaybackProgress {
	readonly positionMs: number;
	readonly durationMs: number;
}

export interface QueueRow {
	readonly itemId: number;
	readonly index: number;
	readonly track: TrackSummary;
	/** False for a track that playback skips, such as one on an ejected card. */
	readonly isAvailable: boolean;
}

export interface PlayOptions {
	/** Defaults to the first track, or to a random one when shuffled. */
	readonly startIndex?: number;
	/** The track that the user saw at `startIndex`. A running scan may have shifted it since. */
	readonly startTrackId?: string;
	readonly sortOrder?: SortOrder;
	/** Defaults to the current mode when `startIndex` is given, and to false otherwise. */
	readonly isShuffled?: boolean;
}

export interface PlayResult {
	readonly trackCount: number;
	/** Present when the replaced queue held items that the user had added. */
	readonly undo: UndoAction | null;
}

/** Returns true while audio is playing or about to, which is when the control shows Pause. */
export function isPlaybackActive(status: PlaybackStatus): boolean {
	return status === 'playing' || status === 'loading';
}
