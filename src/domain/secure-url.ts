const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Returns true for HTTPS, and for HTTP that does not leave the device. */
export function isSecureUrl({ protocol, hostname }: URL): boolean {
	return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
}
