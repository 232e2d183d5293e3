import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { lockerCredentialSchema } from '@/src/domain/locker/locker-credential';

function parseAddress(serverUrl: string) {
	return lockerCredentialSchema.safeParse({ serverUrl, username: ' ada ', password: ' a b ' });
}

describe('lockerCredentialSchema', () => {
	it.each([
		[' Music.Example.com ', 'https://music.example.com'],
		['nas:4533', 'https://nas:4533'],
		['https://example.com:443/music/', 'https://example.com/music'],
		['https://example.com/music/rest/?u=ada#top', 'https://example.com/music'],
		['http://localhost:4533', 'http://localhost:4533'],
		['http://127.0.0.1:4533', 'http://127.0.0.1:4533'],
	])('normalizes %j to %s', (address, expected) => {
		expect(parseAddress(address).data?.serverUrl).toBe(expected);
	});

	it.each([
		[' ', /^Enter the server address/],
		['my music', /^Use an address like/],
		['https://', /^Use an address like/],
		['http://music.example.com', /^Use https/],
		['http://localhost.example.com', /^Use https/],
		['ftp://localhost', /^Use https/],
		['https://ada:sesame@example.com', /^Leave the user name and password out/],
	])('refuses %j', (address, expected) => {
		expect(parseAddress(address).error?.issues[0]?.message).toMatch(expected);
	});

	it('trims the user name but not the password', () => {
		expect(parseAddress('example.com').data).toMatchObject({
			username: 'ada',
			password: ' a b ',
		});
	});

	it('never throws', () => {
		const addresses = fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl());

		fc.assert(
			fc.property(
				addresses,
				(address) => void expect(() => parseAddress(address)).not.toThrow()
			),
			{ seed: 1 }
		);
	});
});
