import { z } from 'zod';
import type { StateStorage } from 'zustand/middleware';

import { REPEAT_MODES } from '@/src/domain/playback/repeat-mode';

import { createPersistedStore, type PersistedStore } from './persisted-store';

const timeSchema = z.number().min(0);

const resumePointSchema = z.object({
	itemId: z.int(),
	positionMs: timeSchema,
	playedMs: timeSchema,
	abRange: z.object({ startMs: timeSchema, endMs: timeSchema.nullable() }).nullable(),
});

const resumeStateSchema = z.object({
	repeatMode: z.enum(REPEAT_MODES),
	resumePoint: resumePointSchema.nullable(),
});

/**
 * The queue and this state are saved separately, and the process may exit between the two writes.
 * A resume point therefore applies only to a queue that contains its `itemId`.
 */
export type ResumePoint = z.infer<typeof resumePointSchema>;
export type ResumeStore = PersistedStore<z.infer<typeof resumeStateSchema>>;

export function createResumeStore(stateStorage: StateStorage): ResumeStore {
	return createPersistedStore({
		storageKey: 'player',
		stateStorage,
		schema: resumeStateSchema,
		defaultState: { repeatMode: 'off', resumePoint: null },
	});
}
