import type { Settings } from '@/src/domain/settings';
import type { TrackSummary } from '@/src/domain/track';

export type WidgetTrack = Pick<TrackSummary, 'title' | 'artist' | 'artPath'>;

export interface WidgetRow extends Pick<TrackSummary, 'title' | 'artist' | 'durationMs'> {
	readonly itemId: number;
	readonly isCurrent: boolean;
}

export interface WidgetTheme extends Pick<Settings, 'themeId' | 'isSystemModeEnabled'> {
	/** Replaces the colour of `themeId` when it is not null. */
	readonly artSeedColor: string | null;
}

/** Everything that the home screen widget shows. It excludes the playback position. */
export interface WidgetSnapshot {
	readonly theme: WidgetTheme;
	readonly track: WidgetTrack | null;
	readonly isPlaying: boolean;
	readonly rows: readonly WidgetRow[];
}
