import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';
import { CARD_MUSIC_PATH, MUSIC_PATH } from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp, type TestApp } from '@/test/support/test-app';

export const ARTISTS = ['Ash', 'Birch', 'Cedar'];
export const FILE_NAMES = ['1.mp3', '2.mp3', '3.mp3', '4.mp3'];
export const LIBRARY_ROOTS = [MUSIC_PATH, CARD_MUSIC_PATH];

export interface ModelDirectory {
	parentPath: string;
	name: string;
	/** Excluded from the main library. The card library excludes nothing. */
	isExcluded: boolean;
}

export interface ModelFile {
	directory: ModelDirectory;
	name: string;
	title: string;
	artist: string;
	rating: number;
	isBlacklisted: boolean;
}

/** The expected state of the collection, which shares no code with the services. */
export interface CollectionModel {
	readonly directories: readonly ModelDirectory[];
	/** Belongs to no library. */
	readonly outsideDirectory: ModelDirectory;
	files: ModelFile[];
	playlistFiles: ModelFile[];
	readonly blacklistedArtists: Set<string>;
	isCardMounted: boolean;
	isCardLibraryActive: boolean;
}

export interface ModelContext {
	app: TestApp;
	readonly model: CollectionModel;
	readonly playlistId: string;
	readonly mainLibraryId: string;
	readonly cardLibraryId: string;
}

export function getDirectoryPath({ parentPath, name }: ModelDirectory) {
	return `${parentPath}/${name}`;
}

export function getFilePath({ directory, name }: Pick<ModelFile, 'directory' | 'name'>) {
	return `${getDirectoryPath(directory)}/${name}`;
}

export function findFile(model: CollectionModel, directory: ModelDirectory, name: string) {
	return model.files.find((file) => file.directory === directory && file.name === name);
}

export function isMounted(model: CollectionModel, ...directories: ModelDirectory[]) {
	return model.isCardMounted || !directories.some(isOnCard);
}

export function isBlacklisted(model: CollectionModel, file: ModelFile) {
	return file.isBlacklisted || model.blacklistedArtists.has(file.artist);
}

export function isPlayable(model: CollectionModel, file: ModelFile) {
	const isInAnyLibrary = isInMainLibrary(file.directory) || isOnCard(file.directory);
	return isInAnyLibrary && isMounted(model, file.directory) && !isBlacklisted(model, file);
}

export function isVisible(model: CollectionModel, file: ModelFile) {
	const isInActiveLibrary = model.isCardLibraryActive ? isOnCard : isInMainLibrary;
	return isPlayable(model, file) && isInActiveLibrary(file.directory);
}

function isOnCard({ parentPath }: ModelDirectory) {
	return parentPath.startsWith(SD_CARD_ROOT);
}

function isInMainLibrary({ parentPath, isExcluded }: ModelDirectory) {
	return LIBRARY_ROOTS.includes(parentPath) && !isExcluded;
}

function createModel(): CollectionModel {
	const directories = [MUSIC_PATH, MUSIC_PATH, CARD_MUSIC_PATH].map((parentPath, index) => ({
		parentPath,
		name: `Album ${index}`,
		isExcluded: false,
	}));
	const files = Array.from({ length: 6 }, (_element, index) => ({
		directory: directories[Math.floor(index / 2)]!,
		name: FILE_NAMES[index % FILE_NAMES.length]!,
		title: `Song ${index}`,
		artist: ARTISTS[index % ARTISTS.length]!,
		rating: index,
		isBlacklisted: false,
	}));
	return {
		directories,
		outsideDirectory: { parentPath: INTERNAL_ROOT, name: 'Podcasts', isExcluded: false },
		files,
		playlistFiles: [...files],
		blacklistedArtists: new Set(),
		isCardMounted: true,
		isCardLibraryActive: false,
	};
}

/** Starts an app whose six files are rated, in a playlist, in the playing queue and on a widget. */
export async function createModelContext(): Promise<ModelContext> {
	const model = createModel();
	const app = await startTestApp();
	const { catalog, libraries, playback, playlists } = app.services;
	for (const file of model.files) {
		await app.device.addTaggedFile(getFilePath(file), {
			title: file.title,
			artist: file.artist,
		});
	}
	const cardLibrary = await libraries.createLibrary('Card');
	await libraries.setDirectories(cardLibrary.id, [CARD_MUSIC_PATH]);
	await scanDirectories(app, LIBRARY_ROOTS);

	const trackIds = await catalog.getTrackIds({ kind: 'library' });
	for (const [rating, trackId] of trackIds.entries()) await catalog.setRating(trackId, rating);
	const playlist = await playlists.createPlaylist('Mix', { kind: 'library' });
	await playback.playCollection({ collection: { kind: 'library' }, name: 'All songs' });
	app.device.adapters.widgetPublisher.addWidget();

	return {
		app,
		model,
		playlistId: playlist.id,
		mainLibraryId: libraries.getActiveLibrary().id,
		cardLibraryId: cardLibrary.id,
	};
}
