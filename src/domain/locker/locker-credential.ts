import { z } from 'zod';

import { isSecureUrl } from '@/src/domain/secure-url';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

const serverUrlSchema = z
	.string()
	.trim()
	.min(1, 'Enter the server address')
	.transform((text) => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
	.pipe(z.url('Use an address like music.example.com'))
	.transform((text) => new URL(text))
	.refine(isSecureUrl, 'Use https://. With http://, others could read your password.')
	.refine(
		(url) => url.username === '' && url.password === '',
		'Leave the user name and password out of the address'
	)
	.transform((url) => `${url.origin}${url.pathname.replace(/(\/rest)?\/*$/, '')}`);

/** Validates the sign-in form, and gives each spelling of one address the same `serverUrl`. */
export const lockerCredentialSchema = z.object({
	serverUrl: serverUrlSchema,
	username: z.string().trim().min(1, 'Enter your user name'),
	password: z.string().min(1, 'Enter your password'),
});

export type LockerCredential = z.infer<typeof lockerCredentialSchema>;

export const lockerSessionSchema = z.object({
	serverUrl: z.string(),
	username: z.string(),
	password: z.string(),
	/** Identifies the server and user without naming them. Contains no slash. */
	accountId: z.string(),
	authMethod: z.enum(['token', 'password']),
});

/** A credential that its server accepted. Only `accountId` may be stored outside the secure store. */
export type LockerSession = z.infer<typeof lockerSessionSchema>;
