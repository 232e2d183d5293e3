import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import { recordPlay } from '@/src/database/playback/playback-track-repository';
import { getStoredQueue, updateStoredQueue } from '@/src/database/playback/queue-repository';
import { logError } from '@/src/domain/log-error';
import { EMPTY_QUEUE, type Queue } from '@/src/domain/queue/queue';

import { getResumePoint } from './current-track';
import type { PlaybackSession, TrackPlay } from './playback-session';

const POSITION_SAVE_INTERVAL_MS = 5000;

export interface PlaybackPersistence {
	/** A damaged queue is read as empty, so that the app still starts. */
	readQueue(): Promise<Queue>;
	/** Writes what has changed. A failure, such as a full disk, is logged and stops no playback. */
	saveChanges(): Promise<void>;
}

export function createPlaybackPersistence(session: PlaybackSession): PlaybackPersistence {
	const queueMutex = new Mutex();
	let storedQueue = EMPTY_QUEUE;
	/** Retried at the next save. In `unsavedPlays` they would cause a save at every progress event. */
	const failedPlays: TrackPlay[] = [];

	async function saveQueue(): Promise<void> {
		const { queue, sql } = session;
		if (queue.itemIds === storedQueue.itemIds) return;
		await sql.runTransaction((transaction) =>
			updateStoredQueue(transaction, storedQueue, queue)
		);
		storedQueue = queue;
	}

	async function savePlays(): Promise<void> {
		const plays = [...failedPlays.splice(0), ...session.unsavedPlays.splice(0)];
		if (plays.length === 0) return;
		try {
			await session.sql.runTransaction(async (transaction) => {
				for (const { trackId, playedAt } of plays)
					await recordPlay(transaction, trackId, playedAt);
			});
		} catch (error) {
			failedPlays.push(...plays);
			throw error;
		}
		await session.changes.publish('trackStatistics');
	}

	return {
		async readQueue() {
			try {
				storedQueue = await getStoredQueue(session.sql);
			} catch (error) {
				if (!(error instanceof SyntaxError)) throw error;
				logError('The stored queue is not valid JSON', error);
			}
			return storedQueue;
		},
		async saveChanges() {
			await queueMutex.runExclusive(saveQueue).catch(logSaveError);
			await saveResumeState(session).catch(logSaveError);
			await savePlays().catch(logSaveError);
		},
	};
}

function logSaveError(error: unknown): void {
	logError('Saving the playback state failed', error);
}

export async function saveResumeState(session: PlaybackSession): Promise<void> {
	const saved = session.resumeStore.getState();
	const { repeatMode } = session.store.getState();
	const resumePoint = getResumePoint(session);
	if (repeatMode === saved.repeatMode && shallow(resumePoint, saved.resumePoint)) return;
	// The persist middleware makes `setState` return the promise of the storage write.
	await session.resumeStore.setState({ repeatMode, resumePoint });
}

/** Returns true when enough has been played since the last save to justify another. */
export function hasUnsavedProgress(session: PlaybackSession): boolean {
	const savedMs = session.resumeStore.getState().resumePoint?.playedMs ?? 0;
	const playedMs = getResumePoint(session)?.playedMs ?? 0;
	return playedMs - savedMs >= POSITION_SAVE_INTERVAL_MS || session.unsavedPlays.length > 0;
}
