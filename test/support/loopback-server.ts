import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { addCleanupTask } from './cleanup';

export type RequestHandler = (response: ServerResponse, url: URL) => unknown;

/** Starts an HTTP server on 127.0.0.1 that records each request and stops after the test. */
export async function startLoopbackServer(handleRequest: RequestHandler) {
	const requests: { url: URL; headers: IncomingHttpHeaders }[] = [];
	const server = createServer((request, response) => {
		const url = new URL(request.url ?? '/', 'http://127.0.0.1');
		requests.push({ url, headers: request.headers });
		handleRequest(response, url);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	addCleanupTask(() => server.close().closeAllConnections());
	return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function sendBody(response: ServerResponse, contentType: string, body: string | Uint8Array) {
	response.writeHead(200, { 'Content-Type': contentType }).end(body);
}

export function sendJson(response: ServerResponse, value: unknown) {
	sendBody(response, 'application/json', JSON.stringify(value));
}

export function sendSubsonicResult(response: ServerResponse, result: object = {}) {
	sendJson(response, { 'subsonic-response': { status: 'ok', ...result } });
}

export function sendSubsonicError(response: ServerResponse, code: number, message = 'Failed') {
	sendSubsonicResult(response, { status: 'failed', error: { code, message } });
}
