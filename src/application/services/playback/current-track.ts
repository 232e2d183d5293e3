import { shallow } from 'zustand/vanilla/shallow';

import type { ResumePoint } from '@/src/application/state/resume-store';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { getCurrentItem, type Queue } from '@/src/domain/queue/queue';

import { getSourceMetadata, getSourceVolume } from './audio-sources';
import { setQueue, type PlaybackSession } from './playback-session';

interface TrackSelection {
	readonly queue: Queue;
	/** The track of the queue's current item, or an external track. */
	readonly track: PlayerTrack | null;
	/** Ignored unless it belongs to the queue's current item. */
	readonly resumePoint?: ResumePoint | null;
}

/** Publishes a new current track and resets the state that belongs to one. Loads nothing. */
export function setCurrentTrack(
	session: PlaybackSession,
	{ queue, track, resumePoint }: TrackSelection
): void {
	const item = track?.id === null ? null : getCurrentItem(queue);
	const startPoint = resumePoint?.itemId === item?.id ? resumePoint : null;
	session.playedMs = startPoint?.playedMs ?? 0;
	session.failedPreloadItemId = null;
	session.progressStore.setState({
		positionMs: startPoint?.positionMs ?? 0,
		durationMs: track?.durationMs ?? 0,
	});
	setQueue(session, queue, {
		currentTrack: track,
		currentItemId: item?.id ?? null,
		context: item?.context ?? null,
		abRange: startPoint?.abRange ?? null,
	});
}

/** Returns where the queue resumes. While an external source plays, that is the saved point. */
export function getResumePoint(session: PlaybackSession): ResumePoint | null {
	const { currentItemId, abRange } = session.store.getState();
	if (currentItemId === null) return session.resumeStore.getState().resumePoint;
	const { positionMs } = session.progressStore.getState();
	return { itemId: currentItemId, positionMs, playedMs: session.playedMs, abRange };
}

/** Reads the current track again, for a changed path, tag, cover or rating. */
export async function refreshCurrentTrack({ store, catalog }: PlaybackSession): Promise<void> {
	const { currentTrack } = store.getState();
	if (!currentTrack?.id) return;
	const track = await catalog.getTrack(currentTrack.id);
	if (track && !shallow(track, currentTrack)) store.setState({ currentTrack: track });
}

/** Sends the engine the current track's metadata and volume when either has changed. */
export async function updateCurrentSource(session: PlaybackSession): Promise<void> {
	const { current, store, audioEngine } = session;
	const { currentTrack } = store.getState();
	if (!current || !currentTrack) return;
	const metadata = getSourceMetadata(currentTrack);
	const volume = getSourceVolume(session, currentTrack);
	if (volume === current.source.volume && shallow(metadata, current.source.metadata)) return;
	await audioEngine.updateCurrentSource({ metadata, volume });
	session.current = { ...current, source: { ...current.source, metadata, volume } };
}
