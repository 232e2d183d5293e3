import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_PORT } from './preview-port';
import { createSampleLibrary } from './sample-library/create-sample-library';
import { startStorageServer } from './storage-server/storage-server';

const STORAGE_DIRECTORY = path.join(__dirname, '.storage');
const OFFLINE_EXPO_ENVIRONMENT = {
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_UNSTABLE_HEADLESS: '1',
	EXPO_NO_TYPESCRIPT_SETUP: '1',
};

async function startPreview(): Promise<void> {
	if (!existsSync(STORAGE_DIRECTORY)) await createSampleLibrary(STORAGE_DIRECTORY);
	await startStorageServer({
		storageDirectory: STORAGE_DIRECTORY,
		previewPort: PREVIEW_PORT,
		port: PREVIEW_PORT + 1,
	});

	const expoProcess = spawn(
		process.execPath,
		[require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(PREVIEW_PORT)],
		{ cwd: __dirname, stdio: 'inherit', env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT } }
	);
	expoProcess.on('exit', (exitCode) => process.exit(exitCode));
	process.on('SIGTERM', () => expoProcess.kill());
	console.log(`Spindle preview: http://localhost:${PREVIEW_PORT}`);
}

void startPreview();
