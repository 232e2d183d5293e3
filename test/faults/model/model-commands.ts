import fs from 'node:fs';

import { expect } from 'vitest';

import { SD_CARD_ROOT } from '@/dev/volume-roots';
import { parseBackup } from '@/src/domain/backup/parse-backup';
import type { FileClipboard } from '@/src/domain/files/file-operation';
import { getTrackByPath, moveHostFile } from '@/test/support/scan-fixture';
import { startTestApp, type TestApp } from '@/test/support/test-app';

import {
	findFile,
	getDirectoryPath,
	getFilePath,
	isMounted,
	isPlayable,
	LIBRARY_ROOTS,
	type CollectionModel,
	type ModelContext,
	type ModelDirectory,
	type ModelFile,
} from './collection-model';

export interface CommandArguments {
	readonly file: ModelFile;
	readonly directory: ModelDirectory;
	readonly fileName: string;
	readonly artist: string;
	readonly rating: number;
}

/** Changes the app and the model alike, or neither when the command does not apply. */
export type Command = (
	context: ModelContext,
	commandArguments: CommandArguments
) => Promise<unknown>;

async function getTrackId(app: TestApp, file: ModelFile) {
	return (await getTrackByPath(app, getFilePath(file)))!.id;
}

async function pasteEntry(
	app: TestApp,
	mode: FileClipboard['mode'],
	path: string,
	directoryPath: string
) {
	const { failures } = await app.services.files.pasteFiles(
		{ mode, paths: [path] },
		directoryPath,
		{
			resolveConflict: async () => ({ action: 'replace', isAppliedToAll: true }),
		}
	);
	expect(failures).toEqual([]);
}

function removeFile(model: CollectionModel, file: ModelFile, successor?: ModelFile) {
	model.files = model.files.filter((other) => other !== file);
	model.playlistFiles = model.playlistFiles.flatMap((other) =>
		other === file ? (successor ?? []) : other
	);
}

function moveExternally({ app, model }: ModelContext, file: ModelFile, directory: ModelDirectory) {
	if (!isMounted(model, file.directory, directory) || findFile(model, directory, file.name))
		return;
	moveHostFile(app.device, getFilePath(file), getFilePath({ ...file, directory }));
	file.directory = directory;
}

/** What the user does in the app. Any of these may run during a scan. */
export const USER_COMMANDS: Record<string, Command> = {
	async rateTrack({ app }, { file, rating }) {
		await app.services.catalog.setRating(await getTrackId(app, file), rating);
		file.rating = rating;
	},
	async addToPlaylist({ app, model, playlistId }, { file }) {
		await app.services.playlists.addTracks(playlistId, [await getTrackId(app, file)]);
		model.playlistFiles.push(file);
	},
	playPlaylist: ({ app, playlistId }) =>
		app.services.playback.playCollection({
			collection: { kind: 'playlist', playlistId },
			name: 'Mix',
		}),
	advancePlayback: ({ app }) => app.device.adapters.audioEngine.advanceTime(2500),
	async moveFile({ app, model }, { file, directory }) {
		if (file.directory === directory || !isMounted(model, file.directory, directory)) return;
		await pasteEntry(app, 'move', getFilePath(file), getDirectoryPath(directory));
		const replacedFile = findFile(model, directory, file.name);
		if (replacedFile) removeFile(model, replacedFile, file);
		file.rating ||= replacedFile?.rating ?? 0;
		file.directory = directory;
	},
	async copyFile({ app, model }, { file, directory }) {
		if (file.directory === directory || !isMounted(model, file.directory, directory)) return;
		await pasteEntry(app, 'copy', getFilePath(file), getDirectoryPath(directory));
		const replacedFile = findFile(model, directory, file.name);
		if (replacedFile) Object.assign(replacedFile, { title: file.title, artist: file.artist });
		else model.files.push({ ...file, directory, rating: 0, isBlacklisted: false });
	},
	async renameFile({ app, model }, { file, fileName }) {
		if (!isMounted(model, file.directory) || findFile(model, file.directory, fileName)) return;
		await app.services.files.renameEntry(getFilePath(file), fileName);
		file.name = fileName;
	},
	async deleteFile({ app, model }, { file }) {
		if (!isMounted(model, file.directory)) return;
		const { files } = app.services;
		await files.deleteFiles(await files.planEntryDelete([getFilePath(file)]));
		removeFile(model, file);
	},
	async moveDirectory({ app, model }, { directory }) {
		if (!model.isCardMounted) return;
		const parentPath = LIBRARY_ROOTS.find((path) => path !== directory.parentPath)!;
		await pasteEntry(app, 'move', getDirectoryPath(directory), parentPath);
		directory.parentPath = parentPath;
	},
	async renameDirectory({ app, model }, { directory }) {
		if (!isMounted(model, directory)) return;
		await app.services.files.renameEntry(getDirectoryPath(directory), `${directory.name}x`);
		directory.name += 'x';
	},
	async uppercaseDirectory({ app, model }, { directory }) {
		if (!isMounted(model, directory)) return;
		await app.services.files.renameEntry(
			getDirectoryPath(directory),
			directory.name.toUpperCase()
		);
		directory.name = directory.name.toUpperCase();
	},
	async editArtist({ app, model }, { file, artist }) {
		if (!isPlayable(model, file)) return;
		await app.services.tags.saveTags([await getTrackId(app, file)], { artist });
		file.artist = artist;
	},
	async blacklistTrack({ app }, { file }) {
		const trackIds = [await getTrackId(app, file)];
		await app.services.blacklist.addEntries({ type: 'track', keys: trackIds });
		file.isBlacklisted = true;
	},
	async blacklistArtist({ app, model }, { artist }) {
		await app.services.blacklist.hideCollection({
			kind: 'artist',
			artistKey: artist.toLowerCase(),
		});
		model.blacklistedArtists.add(artist);
	},
	async clearBlacklist({ app, model }) {
		await app.services.blacklist.removeAllEntries();
		model.blacklistedArtists.clear();
		for (const file of model.files) file.isBlacklisted = false;
	},
	async switchLibrary({ app, model, mainLibraryId, cardLibraryId }) {
		await app.services.libraries.setActiveLibrary(
			model.isCardLibraryActive ? mainLibraryId : cardLibraryId
		);
		model.isCardLibraryActive = !model.isCardLibraryActive;
	},
	async toggleExclusion({ app, model, mainLibraryId }, { directory }) {
		directory.isExcluded = !directory.isExcluded;
		const excludedPaths = model.directories
			.filter(({ isExcluded }) => isExcluded)
			.map(getDirectoryPath);
		await app.services.libraries.setDirectories(mainLibraryId, LIBRARY_ROOTS, excludedPaths);
		await app.services.scan.scanLibrary();
	},
	async restoreNewBackup({ app: { services, device } }) {
		await services.backup.saveBackup();
		await services.backup.restoreBackup(
			parseBackup(device.adapters.filePicker.savedFiles.at(-1)!.text)
		);
	},
};

/** What happens outside the app. A scan follows each, as it does on a return to the foreground. */
export const EXTERNAL_COMMANDS: Record<string, Command> = {
	moveFileExternally: async (context, { file, directory }) =>
		moveExternally(context, file, directory),
	moveFileOutOfLibraries: async (context, { file }) =>
		moveExternally(context, file, context.model.outsideDirectory),
	async deleteFileExternally({ app, model }, { file }) {
		if (!isMounted(model, file.directory)) return;
		fs.rmSync(app.device.getHostPath(getFilePath(file)));
		removeFile(model, file);
	},
	async toggleCard({ app, model }) {
		const { storage } = app.device.adapters;
		if (model.isCardMounted) storage.unmountVolume(SD_CARD_ROOT);
		else storage.mountVolume(SD_CARD_ROOT);
		model.isCardMounted = !model.isCardMounted;
	},
	async restartApp(context) {
		context.app = await startTestApp(context.app.device);
	},
};
