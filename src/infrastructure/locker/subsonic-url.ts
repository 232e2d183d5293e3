import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

import { encodeHex } from '@/src/domain/encode-hex';
import type { LockerSession } from '@/src/domain/locker/locker-credential';

const CLIENT_NAME = 'Spindle';
const SALT_BYTE_COUNT = 12;

/** The lowest versions with tokens and with `search3`. A server refuses one newer than its own. */
const PROTOCOL_VERSIONS = { token: '1.13.0', password: '1.8.0' };

export type SubsonicLogin = Omit<LockerSession, 'accountId'>;
export type SubsonicParameters = Readonly<Record<string, string | number>>;

export async function createSubsonicUrl(
	login: SubsonicLogin,
	endpoint: string,
	parameters: SubsonicParameters = {}
): Promise<string> {
	const allParameters = {
		u: login.username,
		...(await createSecretParameters(login)),
		v: PROTOCOL_VERSIONS[login.authMethod],
		c: CLIENT_NAME,
		f: 'json',
		...parameters,
	};
	const query = Object.entries(allParameters)
		.map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
		.join('&');
	return `${login.serverUrl}/rest/${endpoint}.view?${query}`;
}

async function createSecretParameters({
	authMethod,
	password,
}: SubsonicLogin): Promise<SubsonicParameters> {
	if (authMethod === 'password')
		return { p: `enc:${encodeHex(new TextEncoder().encode(password))}` };

	const salt = encodeHex(getRandomValues(new Uint8Array(SALT_BYTE_COUNT)));
	return { s: salt, t: await digestStringAsync(CryptoDigestAlgorithm.MD5, `${password}${salt}`) };
}
