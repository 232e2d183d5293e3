import type { LockerSession } from '@/src/domain/locker/locker-credential';

/** Encrypted storage for the one locker credential. */
export interface CredentialStore {
	loadSession(): Promise<LockerSession | null>;
	saveSession(session: LockerSession): Promise<void>;
	deleteSession(): Promise<void>;
}
