export type NetworkErrorCode =
	| 'offline'
	/** No response arrived: name resolution, the connection or the TLS handshake failed. */
	| 'unreachable'
	| 'timeout'
	| 'cancelled'
	| 'insecureUrl'
	/** The server refused the credential. */
	| 'rejected'
	| 'serverError'
	| 'invalidResponse';

/** `detail` is logged, so it must not hold a URL's query or text that a server sent. */
export class NetworkError extends Error {
	readonly code: NetworkErrorCode;

	constructor(code: NetworkErrorCode, detail: string) {
		super(`Request failed with code ${code}: ${detail}`);
		this.name = 'NetworkError';
		this.code = code;
	}
}

export function isNetworkError(error: unknown, ...codes: NetworkErrorCode[]): boolean {
	return error instanceof NetworkError && codes.includes(error.code);
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
	if (signal?.aborted) throw new NetworkError('cancelled', 'signal is aborted');
}
