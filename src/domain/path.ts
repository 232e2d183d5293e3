// Paths are absolute, separated by "/", and have no trailing separator.

export function joinPath(directoryPath: string, name: string): string {
	return `${directoryPath}/${name}`;
}

export function getParentPath(path: string): string {
	return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getFileName(path: string): string {
	return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the file name without its extension. */
export function getFileStem(path: string): string {
	const fileName = getFileName(path);
	const dotIndex = fileName.lastIndexOf('.');
	return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

/** Returns the lowercase extension without the dot, or an empty string. */
export function getExtension(path: string): string {
	return getFileName(path)
		.slice(getFileStem(path).length + 1)
		.toLowerCase();
}

/** Android's shared storage ignores letter case, so paths with equal keys name one file. */
export function getPathKey(path: string): string {
	return path.toLowerCase();
}

export function isSamePath(firstPath: string, secondPath: string): boolean {
	return getPathKey(firstPath) === getPathKey(secondPath);
}

/** Returns true when `path` is `directoryPath` or one of its descendants. */
export function isWithinDirectory(path: string, directoryPath: string): boolean {
	return `${getPathKey(path)}/`.startsWith(`${getPathKey(directoryPath)}/`);
}

/** Percent-encodes each segment of `path` for use in a URI. */
export function encodePath(path: string): string {
	return path.split('/').map(encodeURIComponent).join('/');
}
