import type { CredentialStore } from '@/src/application/ports/credential-store';

const STORAGE_KEY = 'previewSecureStore';

/** Not encrypted. It only ever holds the test login, since the canned locker accepts no other. */
export function createBrowserCredentialStore(): CredentialStore {
	return {
		loadSession: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
		saveSession: async (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
		deleteSession: async () => localStorage.removeItem(STORAGE_KEY),
	};
}
