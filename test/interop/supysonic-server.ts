import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { vi } from 'vitest';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 60_000;

/** Scans `musicDirectory` and serves it on loopback. The server's files go in `dataDirectory`. */
export async function startSupysonic(dataDirectory: string, musicDirectory: string) {
	const username = 'listener';
	const password = `clé &+${randomUUID()}`;
	writeConfiguration(dataDirectory);
	const runCli = (...parameters: string[]) =>
		execFileSync('supysonic-cli', parameters, { cwd: dataDirectory, stdio: 'pipe' });
	runCli('user', 'add', username, '-p', password);
	runCli('folder', 'add', 'Music', musicDirectory);
	runCli('folder', 'scan', '--foreground', 'Music');

	const port = await findFreePort();
	const serverUrl = `http://${HOST}:${port}`;
	const serverProcess = spawn(
		'supysonic-server',
		['-S', 'waitress', '--host', HOST, '--port', String(port)],
		{ cwd: dataDirectory, stdio: 'ignore' }
	);
	const processExit = once(serverProcess, 'exit');
	const stopServer = async () => {
		serverProcess.kill();
		await processExit;
	};

	try {
		await vi.waitFor(() => fetch(`${serverUrl}/rest/ping.view`), {
			timeout: STARTUP_TIMEOUT_MS,
			interval: 200,
		});
	} catch (error) {
		await stopServer();
		throw error;
	}
	return { credential: { serverUrl, username, password }, stopServer };
}

function writeConfiguration(dataDirectory: string) {
	const lines = [
		'[base]',
		`database_uri = sqlite:///${path.join(dataDirectory, 'supysonic.db')}`,
		'[webapp]',
		`cache_dir = ${path.join(dataDirectory, 'cache')}`,
		'[daemon]',
		`socket = ${path.join(dataDirectory, 'daemon.sock')}`,
	];
	fs.writeFileSync(path.join(dataDirectory, 'supysonic.conf'), lines.join('\n'));
}

async function findFreePort() {
	const server = createServer().listen(0, HOST);
	await once(server, 'listening');
	const { port } = server.address() as AddressInfo;
	await once(server.close(), 'close');
	return port;
}
