import { afterEach, describe, expect, it, vi } from 'vitest';

import { sendGetRequest } from '@/src/infrastructure/network/http-client';
import { sendBody, startLoopbackServer } from '@/test/support/loopback-server';

afterEach(() => vi.unstubAllGlobals());

describe('sendGetRequest', () => {
	it('refuses HTTP outside loopback without a request', async () => {
		const fetchMock = vi.fn();
		vi.stubGlobal('fetch', fetchMock);

		await expect(sendGetRequest('http://locker.test/')).rejects.toMatchObject({
			code: 'insecureUrl',
		});
		expect(fetchMock).not.toHaveBeenCalled();
	});

	it('keeps the query out of its error', async () => {
		vi.stubGlobal('fetch', (url: string) => Promise.reject(new Error(`Cannot load ${url}`)));

		const error = await sendGetRequest('https://locker.test/ping?p=sesame').catch(
			(reason) => reason
		);

		expect(error.message).toBe(
			'Request failed with code unreachable: GET https://locker.test/ping'
		);
		expect(error.cause).toBeUndefined();
	});

	it('forbids caching', async () => {
		const { baseUrl, requests } = await startLoopbackServer((response) => response.end());

		await sendGetRequest(baseUrl);

		expect(requests[0]?.headers['cache-control']).toBe('no-store');
	});

	it('joins a body that arrives in several chunks', async () => {
		const text = 'abcdefg'.repeat(100_000);
		const { baseUrl } = await startLoopbackServer((response) => response.end(text));

		const { body } = await sendGetRequest(baseUrl);

		expect(Buffer.from(body).toString()).toBe(text);
	});

	it('refuses a body over 8 MB', async () => {
		const { baseUrl } = await startLoopbackServer((response) =>
			sendBody(response, 'image/jpeg', new Uint8Array(8_388_609))
		);

		await expect(sendGetRequest(baseUrl)).rejects.toThrow('body exceeds 8388608 bytes');
	});

	it('times out while the body stalls', async () => {
		const { baseUrl } = await startLoopbackServer((response) => response.write('{'));

		await expect(sendGetRequest(baseUrl, { timeoutMs: 200 })).rejects.toMatchObject({
			code: 'timeout',
		});
	});

	it('reports a cancellation', async () => {
		const controller = new AbortController();
		const { baseUrl } = await startLoopbackServer(() => controller.abort());

		await expect(sendGetRequest(baseUrl, { signal: controller.signal })).rejects.toMatchObject({
			code: 'cancelled',
		});
	});

	it('reports a dropped connection as unreachable', async () => {
		const { baseUrl } = await startLoopbackServer((response) => response.destroy());

		await expect(sendGetRequest(baseUrl)).rejects.toMatchObject({ code: 'unreachable' });
	});
});
