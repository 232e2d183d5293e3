import { millisecondsInSecond } from 'date-fns/constants';
import TrackPlayer, { type AddTrack } from 'react-native-track-player';

import { SpindleAudio, type MidiCacheLimits } from '@/modules/spindle-audio/spindle-audio';
import type { AudioSource } from '@/src/application/ports/audio-engine';
import { isMidiFormat } from '@/src/domain/audio-format';
import { logError } from '@/src/domain/log-error';

const MAX_WAV_BYTES = 128 * 1024 * 1024;

/** Three files fit, because the outgoing, current and next sources can be open at once. */
const MIDI_CACHE_LIMITS: MidiCacheLimits = {
	maxFileBytes: MAX_WAV_BYTES,
	maxCacheBytes: 3 * MAX_WAV_BYTES,
};

/** Returns null for a MIDI file that cannot be rendered. Rendering can take several seconds. */
export async function createNativeTrack(source: AudioSource): Promise<AddTrack | null> {
	const url = isMidiFormat(source.format) ? await renderMidi(source) : source.uri;
	if (url === null) return null;
	const { title, artist, album } = source.metadata;
	return {
		sourceId: source.sourceId,
		url,
		title,
		artist,
		album,
		duration: source.durationMs / millisecondsInSecond,
	};
}

/** Applies the volume and notification metadata of `source`, which must be the active track. */
export async function applySourceProperties({ metadata, volume }: AudioSource): Promise<void> {
	const { artUri, ...text } = metadata;
	await SpindleAudio.setVolume(volume);
	await TrackPlayer.updateNowPlayingMetadata({ ...text, artwork: artUri ?? undefined });
}

async function renderMidi(source: AudioSource): Promise<string | null> {
	// The renderer reads local files only, and its error would contain the authenticated URL.
	if (isStreamUri(source.uri)) return null;
	try {
		return await SpindleAudio.renderMidi(source.uri, MIDI_CACHE_LIMITS);
	} catch (error) {
		logError(`renderMidi failed for sourceId ${source.sourceId}`, error);
		return null;
	}
}

export function isStreamUri(uri: string): boolean {
	return /^https?:/i.test(uri);
}
