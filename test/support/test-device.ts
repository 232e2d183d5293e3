import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { updateBuffer } from 'music-metadata';

import { getDefaultVolumes } from '@/dev/node/host-volumes';
import { createNodeAdapters } from '@/dev/node/node-adapters';
import { getExtension } from '@/src/domain/path';

import { addCleanupTask } from './cleanup';

export const FIXTURE_LIBRARY_DIRECTORY = path.resolve('test/fixtures/library');

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Creates the state that outlives an app process: files, database, settings and permissions. */
export function createTestDevice(getVolumes = getDefaultVolumes) {
	const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'spindle-test-'));
	addCleanupTask(() => fs.rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }));
	const volumes = getVolumes(rootDirectory);
	for (const { hostPath } of volumes) fs.mkdirSync(hostPath, { recursive: true });
	const adapters = createNodeAdapters(rootDirectory, volumes);
	const { getHostPath } = adapters.storage;

	function addFile(devicePath: string, contents: Uint8Array | string) {
		fs.mkdirSync(path.dirname(getHostPath(devicePath)), { recursive: true });
		fs.writeFileSync(getHostPath(devicePath), contents);
	}

	/** Copies a file or directory of the fixture library. */
	function addFixture(fixturePath: string, devicePath: string) {
		const sourcePath = path.join(FIXTURE_LIBRARY_DIRECTORY, fixturePath);
		fs.cpSync(sourcePath, getHostPath(devicePath), { recursive: true });
	}

	/** Adds the fixture tone of the same format, with `tags` written over its own. */
	async function addTaggedFile(devicePath: string, tags: Parameters<typeof updateBuffer>[1]) {
		addFile(
			devicePath,
			await updateBuffer(readFixture(`formats/tone.${getExtension(devicePath)}`), tags)
		);
	}

	return { rootDirectory, volumes, adapters, getHostPath, addFile, addFixture, addTaggedFile };
}

export function readFixture(fixturePath: string) {
	return new Uint8Array(fs.readFileSync(path.join(FIXTURE_LIBRARY_DIRECTORY, fixturePath)));
}
