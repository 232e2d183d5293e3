import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { CredentialStore } from '@/src/application/ports/credential-store';
import { lockerSessionSchema } from '@/src/domain/locker/locker-credential';

const SESSION_KEY = 'lockerSession';

export function createSecureCredentialStore(): CredentialStore {
	return {
		async loadSession() {
			const sessionJson = await getItemAsync(SESSION_KEY);
			return sessionJson === null ? null : lockerSessionSchema.parse(JSON.parse(sessionJson));
		},
		saveSession: (session) => setItemAsync(SESSION_KEY, JSON.stringify(session)),
		deleteSession: () => deleteItemAsync(SESSION_KEY),
	};
}
