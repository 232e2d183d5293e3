import type { Settings } from '@/src/domain/settings';
import type { ReplayGain } from '@/src/domain/track';

export const FULL_VOLUME = 1;

/**
 * Returns the linear volume for `mode`, using the other mode's tags when its own are absent. The
 * player cannot amplify, so a positive gain gives full volume.
 */
export function getReplayGainVolume(tags: ReplayGain, mode: Settings['replayGainMode']): number {
	if (mode === 'off') return FULL_VOLUME;
	const track = { gainDb: tags.trackGainDb, peak: tags.trackPeak };
	const album = { gainDb: tags.albumGainDb, peak: tags.albumPeak };
	const [preferred, fallback] = mode === 'album' ? [album, track] : [track, album];
	const { gainDb, peak } = preferred.gainDb === null ? fallback : preferred;
	if (gainDb === null) return FULL_VOLUME;

	const clippingLimit = peak !== null && peak > 0 ? 1 / peak : FULL_VOLUME;
	return Math.min(10 ** (gainDb / 20), clippingLimit, FULL_VOLUME);
}
