import { isWithinDirectory, joinPath } from '@/src/domain/path';

// A document id of Android's storage provider is "<volume id>:<path relative to the volume>".

const PROVIDER_URI = 'content://com.android.externalstorage.documents';
const PRIMARY_VOLUME_ID = 'primary';
/** Up to Android 10, the provider treats the primary volume's Documents as a separate volume. */
const HOME_ROOT_ID = /^home:/;
const SHARED_STORAGE_PATH = /^\/storage\/(?:emulated\/\d+|([^/]+))(?:\/|$)/;
const FIRST_RESTRICTING_API_LEVEL = 30;
const RESTRICTED_DOCUMENT_ID = /^[^:]+:(Download|Android|Android\/(data|obb)(\/.*)?)?$/i;

/** Returns null when `path` is outside shared storage. */
export function toDocumentId(path: string): string | null {
	const match = SHARED_STORAGE_PATH.exec(path);
	return match && `${match[1] ?? PRIMARY_VOLUME_ID}:${path.slice(match[0].length)}`;
}

/** Returns the id in a tree or document URI, or null for another provider's URI. */
export function parseDocumentId(uri: string): string | null {
	if (!uri.startsWith(`${PROVIDER_URI}/`)) return null;
	const encodedId = /([^/]+)\/?$/.exec(uri)?.[1];
	if (!encodedId) return null;
	return decodeURIComponent(encodedId)
		.replace(HOME_ROOT_ID, `${PRIMARY_VOLUME_ID}:Documents/`)
		.replace(/\/$/, '');
}

/** Returns the absolute path of a tree or document URI on one of the volumes at `rootPaths`. */
export function findDocumentPath(uri: string, rootPaths: readonly string[]): string | null {
	const documentId = parseDocumentId(uri);
	for (const rootPath of rootPaths) {
		const rootId = toDocumentId(rootPath);
		if (rootId === null || !documentId?.startsWith(rootId)) continue;
		return documentId === rootId
			? rootPath
			: joinPath(rootPath, documentId.slice(rootId.length));
	}
	return null;
}

/**
 * Returns the URI of `path` under the outermost of `treeUris` that covers it, or null. Renaming a
 * tree's own root revokes that tree's grant.
 */
export function findDocumentUri(path: string, treeUris: readonly string[]): string | null {
	const documentId = toDocumentId(path);
	if (documentId === null) return null;
	const [treeUri] = treeUris
		.filter((uri) => isWithinTree(documentId, parseDocumentId(uri)))
		.sort((first, second) => first.length - second.length);
	return treeUri ? `${treeUri}/document/${encodeURIComponent(documentId)}` : null;
}

/** Returns the URI at which the system picker opens for `path`. */
export function getInitialPickerUri(path: string): string | undefined {
	const documentId = toDocumentId(path);
	return documentId ? `${PROVIDER_URI}/document/${encodeURIComponent(documentId)}` : undefined;
}

export function isTreeGrantRestricted(directoryPath: string, apiLevel: number): boolean {
	const documentId = toDocumentId(directoryPath);
	if (documentId === null) return true;
	return apiLevel >= FIRST_RESTRICTING_API_LEVEL && RESTRICTED_DOCUMENT_ID.test(documentId);
}

function isWithinTree(documentId: string, treeId: string | null): boolean {
	if (treeId === null) return false;
	const isVolumeRoot = treeId.indexOf(':') === treeId.length - 1;
	return isVolumeRoot ? documentId.startsWith(treeId) : isWithinDirectory(documentId, treeId);
}
