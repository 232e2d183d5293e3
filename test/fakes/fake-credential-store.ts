import type { CredentialStore } from '@/src/application/ports/credential-store';
import type { LockerSession } from '@/src/domain/locker/locker-credential';

export function createFakeCredentialStore(): CredentialStore {
	let storedSession: LockerSession | null = null;

	return {
		loadSession: async () => storedSession,
		async saveSession(session) {
			storedSession = session;
		},
		async deleteSession() {
			storedSession = null;
		},
	};
}
