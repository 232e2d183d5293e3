import type { z } from 'zod';

import { NetworkError, throwIfCancelled } from '@/src/domain/network-error';
import { isSecureUrl } from '@/src/domain/secure-url';
import { concatenateBytes } from '@/src/domain/tags/bytes';

export const HTTP_STATUS = {
	ok: 200,
	unauthorized: 401,
	forbidden: 403,
	notFound: 404,
	internalError: 500,
	unavailable: 503,
} as const;

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;

export interface RequestOptions {
	readonly headers?: Readonly<Record<string, string>>;
	/** Covers redirects and the whole body. */
	readonly timeoutMs?: number;
	readonly signal?: AbortSignal;
}

export interface HttpResponse {
	readonly status: number;
	readonly contentType: string;
	readonly body: Uint8Array;
}

/** Resolves for every HTTP status. Rejects with a `NetworkError` that does not contain the query. */
export async function sendGetRequest(
	url: string,
	{ headers, timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions = {}
): Promise<HttpResponse> {
	const parsedUrl = new URL(url);
	const detail = `GET ${parsedUrl.origin}${parsedUrl.pathname}`;
	if (!isSecureUrl(parsedUrl)) throw new NetworkError('insecureUrl', detail);
	throwIfCancelled(signal);

	const controller = new AbortController();
	const abortRequest = (): void => controller.abort();
	const timer = setTimeout(abortRequest, timeoutMs);
	signal?.addEventListener('abort', abortRequest);
	try {
		// Without `no-store`, OkHttp's disk cache records the URL, which may hold a credential.
		const response = await fetch(url, {
			headers: { ...headers, 'Cache-Control': 'no-store' },
			credentials: 'omit',
			signal: controller.signal,
		});
		const contentType = response.headers.get('content-type')?.toLowerCase() ?? '';
		return { status: response.status, contentType, body: await readBody(response) };
	} catch (error) {
		const hasTimedOut = controller.signal.aborted;
		abortRequest();
		throwIfCancelled(signal);
		if (error instanceof NetworkError) throw error;
		// The platform's error is not kept as a cause because its message may quote the URL.
		throw new NetworkError(hasTimedOut ? 'timeout' : 'unreachable', detail);
	} finally {
		clearTimeout(timer);
		signal?.removeEventListener('abort', abortRequest);
	}
}

export function parseJsonResponse<Value>(response: HttpResponse, schema: z.ZodType<Value>): Value {
	assertSuccess(response);
	try {
		return schema.parse(JSON.parse(new TextDecoder().decode(response.body)));
	} catch (error) {
		const detail = error instanceof SyntaxError ? 'body is not JSON' : 'body fails its schema';
		throw new NetworkError('invalidResponse', detail);
	}
}

/** Returns null for status 404. */
export function parseImageResponse(response: HttpResponse): Uint8Array | null {
	if (response.status === HTTP_STATUS.notFound) return null;
	assertSuccess(response);
	if (!response.contentType.startsWith('image/')) {
		throw new NetworkError('invalidResponse', 'body is not an image');
	}
	return response.body;
}

function assertSuccess({ status }: HttpResponse): void {
	if (status === HTTP_STATUS.ok) return;
	const code = status >= HTTP_STATUS.internalError ? 'serverError' : 'invalidResponse';
	throw new NetworkError(code, `HTTP status ${status}`);
}

/** The global `fetch` is Expo's, which streams, so an oversized body is never held whole. */
async function readBody({ body }: Response): Promise<Uint8Array> {
	if (!body) return new Uint8Array();
	const reader = body.getReader();
	const chunks: Uint8Array[] = [];
	let byteCount = 0;
	for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
		byteCount += chunk.value.length;
		if (byteCount > MAX_RESPONSE_BYTES) {
			throw new NetworkError('invalidResponse', `body exceeds ${MAX_RESPONSE_BYTES} bytes`);
		}
		chunks.push(chunk.value);
	}
	return concatenateBytes(chunks);
}
