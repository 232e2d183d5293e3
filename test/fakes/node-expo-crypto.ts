import { createHash, randomFillSync } from 'node:crypto';

// The part of expo-crypto that the Subsonic client uses, implemented with Node's crypto.

export const CryptoDigestAlgorithm = { MD5: 'md5', SHA256: 'sha256' };

export async function digestStringAsync(algorithm: string, text: string) {
	return createHash(algorithm).update(text).digest('hex');
}

export function getRandomValues(bytes: Uint8Array) {
	return randomFillSync(bytes);
}
