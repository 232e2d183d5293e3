import type { TrackSummary } from '@/src/domain/track';

import type { CollectionSummary } from './collection-summary';

export interface HomeSections {
	readonly trackCount: number;
	readonly albumCount: number;
	readonly artistCount: number;
	/** The first tracks of the `recentPlayed` smart playlist. */
	readonly recentlyPlayedTracks: readonly TrackSummary[];
	/** The first tracks of the `top25` smart playlist. */
	readonly mostPlayedTracks: readonly TrackSummary[];
	readonly recentlyAddedAlbums: readonly CollectionSummary[];
	/** A pseudorandom selection that changes once a day. */
	readonly suggestedAlbums: readonly CollectionSummary[];
	/** The artists with the most tracks. */
	readonly topArtists: readonly CollectionSummary[];
	/** The genres with the most tracks. */
	readonly topGenres: readonly CollectionSummary[];
}
