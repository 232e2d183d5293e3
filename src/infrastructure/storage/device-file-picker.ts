import { Directory, File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { FilePicker, PickedFile } from '@/src/application/ports/file-picker';

import { findDocumentPath, parseDocumentId } from './document-uri';
import { toStorageError } from './native-error';
import { listMountedRootPaths } from './storage-volumes';
import { pickTreeUri } from './tree-grants';
import { BINARY_MIME_TYPE } from './write-entries';

/** Below 1, the picker re-encodes every image, HEIC and WebP included, as JPEG or PNG. */
const IMAGE_QUALITY = 0.92;
const PNG_FIRST_BYTE = 0x89;

export function createDeviceFilePicker(): FilePicker {
	return { pickFile, pickImage, saveTextFile };
}

async function pickFile(): Promise<PickedFile | null> {
	// Providers disagree on the types of playlists and JSON, so a filter would hide valid files.
	const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
	if (!file) return null;

	// `File.name` is the URI's last segment, which for most providers is an opaque id.
	const document = await SpindleStorage.getDocument(file.uri);
	return {
		name: document?.name ?? file.name,
		path: findDocumentPath(file.uri, await listMountedRootPaths()),
		uri: file.uri,
		mimeType: file.type,
		sizeBytes: file.size,
		readBytes: () => file.bytes(),
	};
}

async function pickImage(): Promise<PickedFile | null> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: ['images'],
		quality: IMAGE_QUALITY,
	});
	const asset = assets?.[0];
	if (!asset) return null;

	// The asset's `mimeType` and `fileSize` describe the image before it was re-encoded.
	const file = new File(asset.uri);
	const bytes = await file.bytes();
	return {
		name: asset.fileName ?? file.name,
		path: null,
		uri: asset.uri,
		mimeType: bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg',
		sizeBytes: bytes.length,
		readBytes: async () => bytes,
	};
}

async function saveTextFile(fileName: string, text: string): Promise<string | null> {
	const treeUri = await pickTreeUri();
	if (!treeUri) return null;

	const file = new Directory(treeUri).createFile(fileName, BINARY_MIME_TYPE);
	try {
		file.write(text);
		// A cloud provider's descriptor does not support fsync.
		const isOnSharedStorage = parseDocumentId(file.uri) !== null;
		if (isOnSharedStorage) await SpindleStorage.syncDocument(file.uri);
	} catch (error) {
		file.delete();
		throw toStorageError(error, file.uri);
	}
	// The provider appends " (1)" when `fileName` is taken.
	const document = await SpindleStorage.getDocument(file.uri);
	return document?.name ?? fileName;
}
