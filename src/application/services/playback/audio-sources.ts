import type { AudioMetadata, AudioSource } from '@/src/application/ports/audio-engine';
import { createId } from '@/src/domain/id';
import { logError } from '@/src/domain/log-error';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { FULL_VOLUME, getReplayGainVolume } from '@/src/domain/playback/replay-gain';
import { UNKNOWN_ALBUM, UNKNOWN_ARTIST } from '@/src/domain/track';

import type { PlaybackSession } from './playback-session';

/** Resolves with null when the track has no URI, as when the locker credential is gone. */
export async function createAudioSource(
	session: PlaybackSession,
	track: PlayerTrack
): Promise<AudioSource | null> {
	try {
		return {
			sourceId: createId(),
			uri: await getSourceUri(session, track),
			format: track.format,
			durationMs: track.durationMs,
			volume: getSourceVolume(session, track),
			metadata: getSourceMetadata(track),
		};
	} catch (error) {
		logError(`Cannot resolve the URI of trackId ${track.id}`, error);
		return null;
	}
}

export function getSourceMetadata({ title, artist, album, artPath }: PlayerTrack): AudioMetadata {
	return {
		title,
		artist: artist ?? UNKNOWN_ARTIST,
		album: album ?? UNKNOWN_ALBUM,
		artUri: artPath,
	};
}

export function getSourceVolume(session: PlaybackSession, track: PlayerTrack): number {
	if (track.id === null) return FULL_VOLUME;
	return getReplayGainVolume(track, session.settingsStore.getState().replayGainMode);
}

/** Returns true when the file was moved or rewritten between two reads of the same track. */
export function hasFileChanged(previousTrack: PlayerTrack, track: PlayerTrack): boolean {
	if (previousTrack.id === null || track.id === null) return false;
	return (
		previousTrack.uri !== track.uri ||
		previousTrack.sizeBytes !== track.sizeBytes ||
		previousTrack.fileModifiedAt !== track.fileModifiedAt
	);
}

/**
 * Returns true when the file changed after the engine opened it. The open descriptor keeps
 * playing, but a seek would reopen the previous path at the previous byte offsets.
 */
export function isCurrentSourceStale({ current, store }: PlaybackSession): boolean {
	const { currentTrack } = store.getState();
	return current !== null && currentTrack !== null && hasFileChanged(current.track, currentTrack);
}

async function getSourceUri(
	{ locker, storage }: PlaybackSession,
	track: PlayerTrack
): Promise<string> {
	if (track.id === null) return track.uri;
	return track.source === 'cloud'
		? locker.getStreamUrl(track.uri)
		: storage.getFileUri(track.uri);
}
