import { execFileSync } from 'node:child_process';

export function runPythonScript(scriptName: string, ...parameters: string[]) {
	return execFileSync('/usr/bin/python3', [`test/interop/${scriptName}`, ...parameters], {
		encoding: 'utf8',
	});
}

/** Returns a hash of the samples that ffmpeg decodes. */
export function computeAudioHash(hostPath: string) {
	const parameters = ['-v', 'quiet', '-i', hostPath, '-map', '0:a', '-f', 'hash', '-'];
	return execFileSync('ffmpeg', parameters, { encoding: 'utf8' });
}
