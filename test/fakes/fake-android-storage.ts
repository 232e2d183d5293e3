import type { NativeEntry, SpindleStorageModule } from '@/modules/spindle-storage/spindle-storage';
import { getFileName, getParentPath, isSamePath, isWithinDirectory } from '@/src/domain/path';

// Models the native module and expo-file-system over Android 11's scoped storage.

export const PRIMARY_ROOT = '/storage/emulated/0';
export const MUSIC_TREE_URI =
	'content://com.android.externalstorage.documents/tree/primary%3AMusic';

function createInitialState() {
	return {
		/** A directory's value is null. */
		entries: new Map<string, Uint8Array | null>([[`${PRIMARY_ROOT}/Music`, null]]),
		treeUris: [MUSIC_TREE_URI],
		volumeState: 'mounted',
		/** What the next system picker returns; null cancels it. */
		pickedUri: null as string | null,
		initialPickerUri: undefined as string | undefined,
		syncedSizes: new Map<string, number>(),
		/** The modification time of every entry. */
		modifiedAt: 1500,
		openDescriptors: new Map<number, Uint8Array>(),
		lastDescriptorId: 0,
	};
}

export const androidState = createInitialState();

export function resetAndroidState() {
	Object.assign(androidState, createInitialState());
}

function toPath(uri: string) {
	if (uri.startsWith('file://')) return decodeURIComponent(new URL(uri).pathname);
	if (
		uri.includes('/tree/') &&
		!androidState.treeUris.some((treeUri) => uri.startsWith(treeUri))
	) {
		throw new Error('java.lang.SecurityException: Permission Denial');
	}
	const documentId = decodeURIComponent(getFileName(uri.replace(/\/$/, '')));
	return documentId.replace('primary:', `${PRIMARY_ROOT}/`);
}

/** The audio permission exposes only what the media index classifies as audio. */
function isVisibleByPath(path: string) {
	return (
		path.endsWith('.mp3') ||
		androidState.entries.get(path) === null ||
		path.startsWith('/data/')
	);
}

function findEntry(path: string): NativeEntry | null {
	const match = [...androidState.entries].find(([entryPath]) => isSamePath(entryPath, path));
	if (!match || !androidState.volumeState.startsWith('mounted')) return null;
	const [entryPath, bytes] = match;
	return {
		name: getFileName(entryPath),
		isDirectory: !bytes,
		sizeBytes: bytes?.length ?? 0,
		modifiedAt: androidState.modifiedAt,
	};
}

function listEntries(directoryPath: string, isVisible = (_path: string) => true) {
	return [...androidState.entries.keys()]
		.filter((path) => getParentPath(path) === directoryPath && isVisible(path))
		.flatMap((path) => findEntry(path) ?? []);
}

function readBytes(uri: string) {
	const path = toPath(uri);
	const bytes = androidState.entries.get(path);
	if (!bytes || !findEntry(path))
		throw new Error('java.io.FileNotFoundException: open failed: ENOENT');
	if (uri.startsWith('file:') && !isVisibleByPath(path)) {
		throw new Error('java.io.FileNotFoundException: open failed: EACCES');
	}
	return bytes;
}

/** Like the provider, substitutes reserved characters and makes a taken name unique. */
function addDocument(uri: string, parentPath: string, name: string, bytes: Uint8Array | null) {
	let path = `${parentPath}/${name.replace(/["*:<>?|]/g, '_')}`;
	if (findEntry(path)) path = path.replace(/(\.\w+)?$/, ' (1)$1');
	androidState.entries.set(path, bytes);
	const treeUri = uri.replace(/(\/document\/.*|\/)$/, '');
	return `${treeUri}/document/${encodeURIComponent(path.replace(`${PRIMARY_ROOT}/`, 'primary:'))}`;
}

const SpindleStorage: SpindleStorageModule = {
	getPersistedTreeUris: () => androidState.treeUris,
	getStorageVolumes: async () => [
		{
			rootPath: PRIMARY_ROOT,
			name: 'Internal',
			isRemovable: false,
			state: androidState.volumeState,
		},
	],
	statPath: async (path) => findEntry(path),
	getModificationTimes: async (paths) => paths.map((path) => findEntry(path)?.modifiedAt ?? 0),
	async openDescriptor(uri) {
		const bytes = readBytes(uri);
		androidState.lastDescriptorId += 1;
		androidState.openDescriptors.set(androidState.lastDescriptorId, bytes);
		return { descriptorId: androidState.lastDescriptorId, sizeBytes: bytes.length };
	},
	async readDescriptor(descriptorId, offset, length) {
		const bytes = androidState.openDescriptors.get(descriptorId);
		if (!bytes) throw new Error(`Descriptor id ${descriptorId} is not open`);
		return bytes.slice(offset, offset + length);
	},
	async closeDescriptor(descriptorId) {
		androidState.openDescriptors.delete(descriptorId);
	},
	listPath: async (path) => listEntries(path, isVisibleByPath),
	async getDocument(uri) {
		const entry = findEntry(toPath(uri));
		if (entry) return entry;
		throw new Error(
			'java.lang.IllegalArgumentException: java.io.FileNotFoundException: Missing file'
		);
	},
	listDocuments: async (uri) => listEntries(toPath(uri)),
	async appendDocument(uri, bytes) {
		new File(uri).write(Buffer.concat([readBytes(uri), bytes]));
	},
	async copyDocument(sourceUri, destinationUri) {
		new File(destinationUri).write(readBytes(sourceUri));
	},
	async renameDocument(uri, name) {
		const newUri = addDocument(uri, getParentPath(toPath(uri)), name, readBytes(uri));
		androidState.entries.delete(toPath(uri));
		return newUri;
	},
	async syncDocument(uri) {
		androidState.syncedSizes.set(toPath(uri), readBytes(uri).length);
	},
	async scanMediaFiles() {},
};

class File {
	readonly uri: string;

	constructor(...segments: string[]) {
		this.uri = segments.join('/');
	}

	static async pickFileAsync() {
		const { pickedUri } = androidState;
		return { canceled: !pickedUri, result: pickedUri ? new File(pickedUri) : null };
	}

	get exists() {
		const path = toPath(this.uri);
		return (
			findEntry(path) !== null && (this.uri.startsWith('content:') || isVisibleByPath(path))
		);
	}

	get size() {
		return readBytes(this.uri).length;
	}

	async bytes() {
		return readBytes(this.uri);
	}

	async text() {
		return Buffer.from(readBytes(this.uri)).toString();
	}

	write(contents: Uint8Array | string) {
		androidState.entries.set(toPath(this.uri), new Uint8Array(Buffer.from(contents)));
	}

	delete() {
		androidState.entries.delete(toPath(this.uri));
	}
}

class Directory {
	readonly uri: string;

	constructor(uri: string) {
		this.uri = `${uri}/`;
	}

	createFile(name: string, mimeType: string | null) {
		const fullName = mimeType === 'application/octet-stream' ? name : `${name}.txt`;
		return new File(addDocument(this.uri, toPath(this.uri), fullName, new Uint8Array()));
	}

	createDirectory(name: string) {
		return new Directory(addDocument(this.uri, toPath(this.uri), name, null));
	}

	delete() {
		for (const path of androidState.entries.keys()) {
			if (isWithinDirectory(path, toPath(this.uri))) androidState.entries.delete(path);
		}
	}
}

const StorageAccessFramework = {
	async requestDirectoryPermissionsAsync(initialUri?: string) {
		const { pickedUri } = androidState;
		androidState.initialPickerUri = initialUri;
		if (!pickedUri) return { granted: false };
		androidState.treeUris.push(pickedUri);
		return { granted: true, directoryUri: pickedUri };
	},
};

export const fakeLegacyFileSystem = { StorageAccessFramework };
export const fakeStorageModule = { SpindleStorage };
export const fakeFileSystem = { Directory, File, Paths: { cache: 'file:///data/cache' } };
