import Constants from 'expo-constants';
import { z } from 'zod';

import type { Adapters } from '@/src/application/adapters';
import { createMusicBrainzArtSource } from '@/src/infrastructure/artwork/musicbrainz-art-source';
import { createSecureCredentialStore } from '@/src/infrastructure/locker/secure-credential-store';
import { createSubsonicLockerClient } from '@/src/infrastructure/locker/subsonic-locker-client';

import { createExpoNetworkMonitor } from './expo-network-monitor';

const appConfigSchema = z.object({
	version: z.string(),
	extra: z.object({
		artLookup: z.object({
			musicBrainzUrl: z.url(),
			coverArtArchiveUrl: z.url(),
			contact: z.string().min(1),
		}),
	}),
});

type NetworkAdapters = Pick<
	Adapters,
	'artSource' | 'lockerClient' | 'credentialStore' | 'networkMonitor'
>;

export function createDeviceNetwork(): NetworkAdapters {
	const { version, extra } = appConfigSchema.parse(Constants.expoConfig);

	return {
		artSource: createMusicBrainzArtSource({ ...extra.artLookup, appVersion: version }),
		lockerClient: createSubsonicLockerClient(),
		credentialStore: createSecureCredentialStore(),
		networkMonitor: createExpoNetworkMonitor(),
	};
}
