import { millisecondsInSecond } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioSource } from '@/src/application/ports/audio-engine';
import type { ServiceContext } from '@/src/application/service-context';
import type { CatalogService } from '@/src/application/services/catalog/catalog-service';
import type { LockerService } from '@/src/application/services/locker/locker-service';
import { createResumeStore, type ResumeStore } from '@/src/application/state/resume-store';
import {
	isPlaybackActive,
	type PlaybackProgress,
	type PlayerState,
	type PlayerTrack,
} from '@/src/domain/playback/player-state';
import type { SleepTimerState } from '@/src/domain/playback/sleep-timer';
import type { CrossfadePhase } from '@/src/domain/playback/transition';
import { EMPTY_QUEUE, isQueueShuffled, type Queue } from '@/src/domain/queue/queue';
import type { QueueRemoval } from '@/src/domain/queue/queue-restore';
import type { Track } from '@/src/domain/track';

export interface PlaybackDependencies extends Pick<
	ServiceContext,
	'sql' | 'changes' | 'settingsStore' | 'stateStorage' | 'audioEngine' | 'networkMonitor'
> {
	readonly storage: Pick<ServiceContext['storage'], 'getFileUri' | 'getVolumes'>;
	readonly catalog: Pick<CatalogService, 'getTrack' | 'getTrackIds' | 'getTrackSummaries'>;
	readonly locker: Pick<LockerService, 'getStreamUrl'>;
}

interface CurrentSource {
	readonly source: AudioSource;
	/** The track as it was when the engine opened its file. */
	readonly track: PlayerTrack;
	readonly fadeInEndMs: number;
}

export interface NextSource {
	readonly source: AudioSource;
	readonly track: Track;
	readonly itemId: number;
	readonly isCrossfade: boolean;
}

export interface TrackPlay {
	readonly trackId: string;
	readonly playedAt: number;
}

interface EngineOptions {
	readonly speed: number;
	readonly progressIntervalMs: number;
	readonly hasLockScreenControls: boolean;
}

/** The state that the modules of the playback service share. Operations on it run one at a time. */
export interface PlaybackSession extends PlaybackDependencies {
	readonly store: StoreApi<PlayerState>;
	readonly progressStore: StoreApi<PlaybackProgress>;
	readonly sleepTimerStore: StoreApi<SleepTimerState>;
	readonly resumeStore: ResumeStore;
	queue: Queue;
	/** Items removed for a deleted or blacklisted track. They return if the track does. */
	exclusions: readonly QueueRemoval[];
	/** The items, removed ones included, whose track was deleted or blacklisted at the last check. */
	excludedItemIds: ReadonlySet<number>;
	/** Null while the engine holds nothing, as after a restart. */
	current: CurrentSource | null;
	next: NextSource | null;
	/** Replaced next sources. The engine may have advanced to one before the replacement reached it. */
	readonly discardedSourceIds: Set<string>;
	failedPreloadItemId: number | null;
	engineOptions: EngineOptions | null;
	crossfadePhase: CrossfadePhase;
	/** Played duration of the current track, excluding seeks. */
	playedMs: number;
	/** Plays that are counted but not yet written to the database. */
	readonly unsavedPlays: TrackPlay[];
	consecutiveFailureCount: number;
}

const INITIAL_PLAYER_STATE: PlayerState = {
	status: 'idle',
	currentTrack: null,
	currentItemId: null,
	currentIndex: 0,
	itemCount: 0,
	queueRevision: 0,
	context: null,
	isShuffled: false,
	repeatMode: 'off',
	abRange: null,
	notice: null,
};

export function createPlaybackSession(dependencies: PlaybackDependencies): PlaybackSession {
	return {
		...dependencies,
		store: createStore(() => INITIAL_PLAYER_STATE),
		progressStore: createStore<PlaybackProgress>(() => ({ positionMs: 0, durationMs: 0 })),
		sleepTimerStore: createStore<SleepTimerState>(() => ({ sleepTimer: null })),
		resumeStore: createResumeStore(dependencies.stateStorage),
		queue: EMPTY_QUEUE,
		exclusions: [],
		excludedItemIds: new Set(),
		current: null,
		next: null,
		discardedSourceIds: new Set(),
		failedPreloadItemId: null,
		engineOptions: null,
		crossfadePhase: 'idle',
		playedMs: 0,
		unsavedPlays: [],
		consecutiveFailureCount: 0,
	};
}

/** Replaces the queue and publishes its summary together with `stateUpdate`. */
export function setQueue(
	session: PlaybackSession,
	queue: Queue,
	stateUpdate: Partial<PlayerState> = {}
): void {
	const hasOrderChanged = queue.itemIds !== session.queue.itemIds;
	session.queue = queue;
	session.store.setState(({ queueRevision }) => ({
		currentIndex: queue.currentIndex,
		itemCount: queue.itemIds.length,
		isShuffled: isQueueShuffled(queue),
		queueRevision: hasOrderChanged ? queueRevision + 1 : queueRevision,
		...stateUpdate,
	}));
}

export function isSessionPlaying(session: PlaybackSession): boolean {
	return isPlaybackActive(session.store.getState().status);
}

export function isExternalSourceCurrent(session: PlaybackSession): boolean {
	return session.store.getState().currentTrack?.id === null;
}

export function getCrossfadeMs(session: PlaybackSession): number {
	return session.settingsStore.getState().crossfadeSec * millisecondsInSecond;
}
