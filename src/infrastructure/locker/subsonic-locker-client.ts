import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { LockerClient } from '@/src/application/ports/locker-client';
import type { LockerCredential, LockerSession } from '@/src/domain/locker/locker-credential';
import { parseImageResponse } from '@/src/infrastructure/network/http-client';

import { listSubsonicTracks } from './subsonic-listing';
import {
	callEndpoint,
	ERROR_CODES,
	hasErrorCode,
	parseEnvelope,
	sendSubsonicRequest,
	throwIfFailed,
	type SubsonicCaller,
} from './subsonic-request';
import { createSubsonicUrl } from './subsonic-url';

const ACCOUNT_ID_LENGTH = 12;
const COVER_SIZE_PX = 720;

export function createSubsonicLockerClient(): LockerClient {
	return {
		connect: async (credential, signal) => ({
			...credential,
			authMethod: await negotiateAuthMethod(credential, signal),
			accountId: await computeAccountId(credential),
		}),
		listTracks: (login, onPage, signal) => listSubsonicTracks({ login, signal }, onPage),
		fetchCover: (login, coverId, signal) => fetchCover({ login, signal }, coverId),
		getStreamUrl: (login, remoteId) => createSubsonicUrl(login, 'stream', { id: remoteId }),
	};
}

async function negotiateAuthMethod(
	credential: LockerCredential,
	signal?: AbortSignal
): Promise<LockerSession['authMethod']> {
	const tokenCaller: SubsonicCaller = { login: { ...credential, authMethod: 'token' }, signal };
	const response = parseEnvelope(await sendSubsonicRequest(tokenCaller, 'ping'));
	if (hasErrorCode(response, ERROR_CODES.tokenUnsupported)) {
		await callEndpoint({ login: { ...credential, authMethod: 'password' }, signal }, 'ping');
		return 'password';
	}
	throwIfFailed(response);
	return 'token';
}

/** The result is part of each stored track URI, so changing this function requires a migration. */
async function computeAccountId({ serverUrl, username }: LockerCredential): Promise<string> {
	const digest = await digestStringAsync(
		CryptoDigestAlgorithm.SHA256,
		`${serverUrl}\n${username}`
	);
	return digest.slice(0, ACCOUNT_ID_LENGTH);
}

async function fetchCover(caller: SubsonicCaller, coverId: string): Promise<Uint8Array | null> {
	const parameters = { id: coverId, size: COVER_SIZE_PX };
	const httpResponse = await sendSubsonicRequest(caller, 'getCoverArt', parameters);
	if (httpResponse.contentType.includes('json')) {
		const response = parseEnvelope(httpResponse);
		if (hasErrorCode(response, ERROR_CODES.notFound)) return null;
		throwIfFailed(response);
	}
	return parseImageResponse(httpResponse);
}
