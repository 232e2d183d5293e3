import fs from 'node:fs';

import type { FileClipboard, PasteOptions } from '@/src/domain/files/file-operation';

import { MUSIC_PATH } from './scan-fixture';
import { scanDirectories, startTestApp, type TestApp } from './test-app';

export function toMusicPath(relativePath: string) {
	return `${MUSIC_PATH}/${relativePath}`;
}

/** Maps each path below Music to an MP3's title or another file's text, and scans Music. */
export async function startAppWithFiles(files: Record<string, string>) {
	const app = await startTestApp();
	for (const [relativePath, text] of Object.entries(files)) {
		const path = toMusicPath(relativePath);
		if (path.endsWith('.mp3')) await app.device.addTaggedFile(path, { title: text });
		else app.device.addFile(path, text);
	}
	await scanDirectories(app, [MUSIC_PATH]);
	return app;
}

/** Lists every file and directory below Music, dot files included. */
export function listDiskEntries({ device }: TestApp) {
	return fs
		.readdirSync(device.getHostPath(MUSIC_PATH), { recursive: true, encoding: 'utf8' })
		.sort();
}

export function readDiskFile({ device }: TestApp, relativePath: string) {
	return fs.readFileSync(device.getHostPath(toMusicPath(relativePath)));
}

/** Maps each track's path below Music to its title. */
export async function getTitlesByPath({ sql }: TestApp) {
	const rows = await sql.getRows<{ uri: string; title: string }>('SELECT uri, title FROM tracks');
	return Object.fromEntries(
		rows.map(({ uri, title }) => [uri.replace(`${MUSIC_PATH}/`, ''), title])
	);
}

export async function getTrackId({ sql }: TestApp, relativePath: string) {
	const row = await sql.getRow<{ id: string }>('SELECT id FROM tracks WHERE uri = ?', [
		toMusicPath(relativePath),
	]);
	if (!row) throw new Error(`No track has relativePath ${relativePath}`);
	return row.id;
}

/** Pastes entries below Music, replacing on conflict unless `options` resolve it otherwise. */
export function pasteEntries(
	{ services }: TestApp,
	mode: FileClipboard['mode'],
	relativePaths: string[],
	relativeDestination: string,
	options: Partial<PasteOptions> = {}
) {
	return services.files.pasteFiles(
		{ mode, paths: relativePaths.map(toMusicPath) },
		toMusicPath(relativeDestination),
		{
			resolveConflict: async () => ({ action: 'replace', isAppliedToAll: true }),
			...options,
		}
	);
}
