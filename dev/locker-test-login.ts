import type { LockerCredential } from '@/src/domain/locker/locker-credential';

/** The preview's canned locker accepts this user name and password at any address. */
export const LOCKER_TEST_LOGIN: LockerCredential = {
	serverUrl: 'https://locker.example',
	username: 'demo',
	password: 'spindle',
};
