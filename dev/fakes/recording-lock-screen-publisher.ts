import type {
	LockScreenEntry,
	LockScreenPublisher,
} from '@/src/application/ports/lock-screen-publisher';

export interface RecordingLockScreenPublisher extends LockScreenPublisher {
	/** Each `clearEntry` call is recorded as null. */
	readonly entries: (LockScreenEntry | null)[];
}

export function createRecordingLockScreenPublisher(): RecordingLockScreenPublisher {
	const entries: (LockScreenEntry | null)[] = [];

	return {
		entries,
		publishEntry: (entry) => void entries.push(entry),
		clearEntry: () => void entries.push(null),
	};
}
