import {
	clearDeletedTracks,
	isTrackAvailable,
} from '@/src/database/playback/playback-track-repository';
import { logError } from '@/src/domain/log-error';
import { selectItem, type Queue } from '@/src/domain/queue/queue';
import { getSkipSearch } from '@/src/domain/queue/queue-search';

import { refreshCurrentTrack } from './current-track';
import { isSessionPlaying, type PlaybackSession } from './playback-session';
import { applyExclusions, applyQueueEdit } from './queue-updates';
import { loadPlayableItem, selectWithoutLoading, unloadEngine } from './track-loading';

/** Restores the saved queue and position, paused, without a call to the engine. */
export async function restoreSession(session: PlaybackSession, storedQueue: Queue): Promise<void> {
	await session.resumeStore.loadState();
	const { repeatMode, resumePoint } = session.resumeStore.getState();
	session.store.setState({ repeatMode });
	const queue = await applyExclusions(session, selectItem(storedQueue, resumePoint?.itemId));
	await selectWithoutLoading(session, queue, resumePoint);
	// Only at startup can no Undo return an item, and only if none was removed is that state saved.
	if (queue.itemIds !== storedQueue.itemIds) return;
	await session.sql
		.runTransaction(clearDeletedTracks)
		.catch((error: unknown) => logError('Clearing deleted_tracks failed', error));
}

export async function handleVisibilityChange(session: PlaybackSession): Promise<void> {
	await applyQueueEdit(session, await applyExclusions(session, session.queue));
	await refreshCurrentTrack(session);
	await leaveUnavailableTrack(session);
}

/** A paused track keeps its position, so that it resumes when its volume returns. */
async function leaveUnavailableTrack(session: PlaybackSession): Promise<void> {
	const trackId = session.current?.track.id;
	if (!trackId || (await isTrackAvailable(session.sql, trackId))) return;
	const search = getSkipSearch(session.queue, 1, session.store.getState().repeatMode);
	const hasSkipped =
		isSessionPlaying(session) &&
		(await loadPlayableItem(session, search, { shouldPlay: true }));
	if (!hasSkipped) await unloadEngine(session, 'paused');
}
