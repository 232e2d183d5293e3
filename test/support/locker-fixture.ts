import type { LockerClient } from '@/src/application/ports/locker-client';
import type { LockerCredential, LockerSession } from '@/src/domain/locker/locker-credential';
import type { LockerTrack } from '@/src/domain/locker/locker-track';

import type { TestApp } from './test-app';
import { readFixture } from './test-device';

export const COVER_BYTES = readFixture('directory-art/Folder.JPG');

export const CREDENTIAL: LockerCredential = {
	serverUrl: 'https://locker.test',
	username: 'marguerite',
	password: 'sesame',
};

/** Signs in and waits for the first sync. */
export async function connectLocker(
	{ services }: TestApp,
	overrides: Partial<LockerCredential> = {}
) {
	await services.locker.connect({ ...CREDENTIAL, ...overrides });
	await services.locker.syncTracks();
}

export async function listPages(client: LockerClient, session: LockerSession) {
	const pages: (readonly LockerTrack[])[] = [];
	await client.listTracks(session, async (tracks) => void pages.push(tracks));
	return pages;
}
