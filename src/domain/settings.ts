import { z } from 'zod';

export const THEME_COUNT = 40;
export const MAX_CROSSFADE_SEC = 12;
export const MIN_PLAYBACK_SPEED = 0.5;
export const MAX_PLAYBACK_SPEED = 2;

const sortOrderSchema = z.object({
	field: z.enum(['title', 'artist', 'year', 'addedAt', 'rating', 'trackCount']),
	isDescending: z.boolean(),
});

export const settingsSchema = z.object({
	themeId: z
		.int()
		.min(0)
		.max(THEME_COUNT - 1),
	isSystemModeEnabled: z.boolean(),
	isArtColorEnabled: z.boolean(),
	crossfadeSec: z.int().min(0).max(MAX_CROSSFADE_SEC),
	gapless: z.boolean(),
	lockscreenControls: z.boolean(),
	isLockScreenExtensionEnabled: z.boolean(),
	playbackSpeed: z.number().min(MIN_PLAYBACK_SPEED).max(MAX_PLAYBACK_SPEED),
	replayGainMode: z.enum(['off', 'track', 'album']),
	eqMasterEnabled: z.boolean(),
	artFetch: z.enum(['off', 'wifi', 'always']),
	hasAnsweredArtFetch: z.boolean(),
	hasDeclinedAccess: z.boolean(),
	sortOrders: z.object({
		tracks: sortOrderSchema,
		albums: sortOrderSchema,
		artists: sortOrderSchema,
		albumArtists: sortOrderSchema,
		genres: sortOrderSchema,
		directories: sortOrderSchema,
	}),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SortOrder = z.infer<typeof sortOrderSchema>;

const TITLE_ORDER: SortOrder = { field: 'title', isDescending: false };

export const DEFAULT_SETTINGS: Settings = {
	themeId: 26,
	isSystemModeEnabled: true,
	isArtColorEnabled: true,
	crossfadeSec: 0,
	gapless: true,
	lockscreenControls: true,
	isLockScreenExtensionEnabled: false,
	playbackSpeed: 1,
	replayGainMode: 'off',
	eqMasterEnabled: false,
	artFetch: 'off',
	hasAnsweredArtFetch: false,
	hasDeclinedAccess: false,
	sortOrders: {
		tracks: TITLE_ORDER,
		albums: TITLE_ORDER,
		artists: TITLE_ORDER,
		albumArtists: TITLE_ORDER,
		genres: TITLE_ORDER,
		directories: TITLE_ORDER,
	},
};
