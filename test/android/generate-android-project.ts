import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Runs `expo prebuild` offline on a copy of its inputs, because it also edits package.json. */
export function generateAndroidProject(projectDirectory: string) {
	for (const name of PREBUILD_INPUTS) {
		fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
	}
	fs.symlinkSync(
		path.resolve('node_modules'),
		path.join(projectDirectory, 'node_modules'),
		'junction'
	);
	execFileSync(
		process.execPath,
		[
			path.resolve('node_modules/expo/bin/cli'),
			'prebuild',
			'--platform',
			'android',
			'--no-install',
		],
		{
			cwd: projectDirectory,
			env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
			stdio: 'pipe',
		}
	);
}

/** Lists the manifests of the direct dependencies and local modules, which Gradle merges. */
export function listLibraryManifestPaths() {
	const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
	return [
		...Object.keys(dependencies).map((name) => `node_modules/${name}`),
		...fs.readdirSync('modules').map((name) => `modules/${name}`),
	]
		.map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
		.filter((manifestPath) => fs.existsSync(manifestPath));
}
