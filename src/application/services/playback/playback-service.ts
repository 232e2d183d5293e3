import type { StoreApi } from 'zustand/vanilla';

import type { NamedCollection } from '@/src/domain/collection';
import type { AbRange, AbRangeError } from '@/src/domain/playback/ab-range';
import type {
	ExternalSource,
	PlaybackProgress,
	PlayerState,
	PlayOptions,
	PlayResult,
} from '@/src/domain/playback/player-state';
import type { SleepTimer, SleepTimerState } from '@/src/domain/playback/sleep-timer';
import type { UndoAction } from '@/src/domain/undo-action';

import { restoreSession } from './library-sync';
import { createOperationRunner } from './operation-runner';
import {
	cycleRepeatMode,
	markAbPoint,
	setAbRange,
	setSleepTimer,
	toggleShuffle,
} from './playback-modes';
import { createPlaybackPersistence } from './playback-persistence';
import { createPlaybackSession, type PlaybackDependencies } from './playback-session';
import { subscribeToInputs } from './playback-subscriptions';
import {
	addCollection,
	clearQueue,
	moveQueueItem,
	playCollection,
	playQueueItem,
	removeQueueItems,
} from './queue-commands';
import { createQueueReader, type QueueReader } from './queue-reader';
import {
	pausePlayback,
	playExternalSource,
	resumePlayback,
	seekToPosition,
	skipToNext,
	skipToPrevious,
	togglePlayback,
} from './transport';

/** Owns the queue and drives the audio engine. Commands run one at a time, in call order. */
export interface PlaybackService extends QueueReader {
	readonly store: StoreApi<PlayerState>;
	/** Changes several times a second, so it is separate from `store`. */
	readonly progressStore: StoreApi<PlaybackProgress>;
	readonly sleepTimerStore: StoreApi<SleepTimerState>;
	start(): Promise<void>;
	/** Replaces the queue, unless none of the collection's tracks can play. */
	playCollection(target: NamedCollection, options?: PlayOptions): Promise<PlayResult>;
	/** Resolves with the number of added tracks. */
	playNext(target: NamedCollection): Promise<number>;
	/** Resolves with the number of added tracks. */
	addToQueue(target: NamedCollection): Promise<number>;
	/** Ignores an `itemId` that is no longer in the queue. */
	playQueueItem(itemId: number): Promise<void>;
	moveQueueItem(itemId: number, toIndex: number): Promise<void>;
	removeQueueItem(itemId: number): Promise<UndoAction>;
	/** Keeps the current item, unless it is the only one. */
	clearQueue(): Promise<UndoAction>;
	/** Interrupts the queue, which is current again when the source ends or is skipped. */
	playExternalSource(source: ExternalSource): Promise<void>;
	play(): Promise<void>;
	pause(): Promise<void>;
	togglePlayback(): Promise<void>;
	skipToNext(): Promise<void>;
	skipToPrevious(): Promise<void>;
	seekTo(positionMs: number): Promise<void>;
	toggleShuffle(): Promise<void>;
	cycleRepeatMode(): Promise<void>;
	/** Marks A, then B, then clears the range. A refused B resolves with the reason and keeps A. */
	markAbPoint(): Promise<AbRangeError | null>;
	/** Seeks to A when the position is outside `abRange`. An invalid range changes nothing. */
	setAbRange(abRange: AbRange | null): Promise<AbRangeError | null>;
	setSleepTimer(sleepTimer: SleepTimer | null): Promise<void>;
}

export function createPlaybackService(dependencies: PlaybackDependencies): PlaybackService {
	const session = createPlaybackSession(dependencies);
	const persistence = createPlaybackPersistence(session);
	const runner = createOperationRunner(session, persistence);
	const { runOperation } = runner;

	async function runUndoable(operation: () => Promise<UndoAction>): Promise<UndoAction> {
		const undo = await runOperation(operation);
		return () => runOperation(undo);
	}

	return {
		...createQueueReader(session),
		store: session.store,
		progressStore: session.progressStore,
		sleepTimerStore: session.sleepTimerStore,
		async start() {
			await runOperation(async () => restoreSession(session, await persistence.readQueue()));
			subscribeToInputs(session, runner);
		},
		async playCollection(target, options) {
			const { trackCount, undo } = await runOperation(() =>
				playCollection(session, target, options)
			);
			return { trackCount, undo: undo && (() => runOperation(undo)) };
		},
		playNext: (target) => runOperation(() => addCollection(session, target, 'next')),
		addToQueue: (target) => runOperation(() => addCollection(session, target, 'enqueue')),
		playQueueItem: (itemId) => runOperation(() => playQueueItem(session, itemId)),
		moveQueueItem: (itemId, toIndex) =>
			runOperation(() => moveQueueItem(session, itemId, toIndex)),
		removeQueueItem: (itemId) =>
			runUndoable(() => removeQueueItems(session, new Set([itemId]))),
		clearQueue: () => runUndoable(() => clearQueue(session)),
		playExternalSource: (source) => runOperation(() => playExternalSource(session, source)),
		play: () => runOperation(() => resumePlayback(session)),
		pause: () => runOperation(() => pausePlayback(session)),
		togglePlayback: () => runOperation(() => togglePlayback(session)),
		skipToNext: () => runOperation(() => skipToNext(session)),
		skipToPrevious: () => runOperation(() => skipToPrevious(session)),
		seekTo: (positionMs) => runOperation(() => seekToPosition(session, positionMs)),
		toggleShuffle: () => runOperation(() => toggleShuffle(session)),
		cycleRepeatMode: () => runOperation(() => cycleRepeatMode(session)),
		markAbPoint: () => runOperation(() => markAbPoint(session)),
		setAbRange: (abRange) => runOperation(() => setAbRange(session, abRange)),
		setSleepTimer: (sleepTimer) => runOperation(() => setSleepTimer(session, sleepTimer)),
	};
}
