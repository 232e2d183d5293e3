import { getFileName, getParentPath, getPathKey, isSamePath } from '@/src/domain/path';
import type { StorageVolume } from '@/src/domain/storage';
import { getSortKey } from '@/src/domain/text-keys';

import { getCheckState, isPathIncluded, type DirectorySelection } from './directory-selection';

export interface DirectoryNode {
	readonly path: string;
	readonly name: string;
	/** An `unmounted` node is a selected directory whose volume is not mounted. */
	readonly kind: 'internalVolume' | 'removableVolume' | 'directory' | 'unmounted';
	/** Includes the tracks of all descendants. */
	readonly trackCount: number;
	readonly children: readonly DirectoryNode[];
}

export interface DirectoryTreeRow {
	readonly node: DirectoryNode;
	readonly depth: number;
	readonly isExpanded: boolean;
}

interface MutableNode extends DirectoryNode {
	readonly sortKey: string;
	trackCount: number;
	readonly children: MutableNode[];
}

/**
 * Returns one root for each mounted volume, with the directories that contain `filePaths`. Each of
 * `selectedPaths` gets a node even without files, so that the user can still untick it.
 */
export function buildDirectoryTree(
	volumes: readonly StorageVolume[],
	filePaths: readonly string[],
	selectedPaths: readonly string[]
): DirectoryNode[] {
	const roots = volumes.filter((volume) => volume.isMounted).map(createVolumeNode);
	const nodesByKey = new Map(roots.map((root) => [getPathKey(root.path), root]));

	function getOrCreateNode(path: string): MutableNode | undefined {
		const existingNode = nodesByKey.get(getPathKey(path));
		if (existingNode || path === '') return existingNode;
		const parent = getOrCreateNode(getParentPath(path));
		if (!parent) return undefined;

		const node = createNode(path, getFileName(path), 'directory');
		parent.children.push(node);
		nodesByKey.set(getPathKey(path), node);
		return node;
	}

	for (const filePath of filePaths) {
		const node = getOrCreateNode(getParentPath(filePath));
		if (node) node.trackCount += 1;
	}
	for (const path of selectedPaths) {
		if (!getOrCreateNode(path)) roots.push(createNode(path, getFileName(path), 'unmounted'));
	}
	roots.forEach(sortAndSumChildren);
	return roots;
}

/** Returns the rows that are on screen when `expandedPaths` are open, in display order. */
export function flattenDirectoryTree(
	nodes: readonly DirectoryNode[],
	expandedPaths: ReadonlySet<string>,
	depth = 0
): DirectoryTreeRow[] {
	return nodes.flatMap((node) => {
		const isExpanded = expandedPaths.has(node.path);
		const childRows = isExpanded
			? flattenDirectoryTree(node.children, expandedPaths, depth + 1)
			: [];
		return [{ node, depth, isExpanded }, ...childRows];
	});
}

/** Returns the paths to expand so that each volume and each entry of `selection` is on screen. */
export function getInitialExpandedPaths(
	nodes: readonly DirectoryNode[],
	selection: DirectorySelection
): string[] {
	return nodes
		.filter(
			(node) =>
				node.kind !== 'directory' || getCheckState(selection, node.path) === 'indeterminate'
		)
		.flatMap((node) => [node.path, ...getInitialExpandedPaths(node.children, selection)]);
}

export function countSelectedTracks(
	nodes: readonly DirectoryNode[],
	selection: DirectorySelection
): number {
	return nodes.reduce((total, node) => total + countSelectedNodeTracks(node, selection), 0);
}

/**
 * Returns the directories to request tree grants for. Android issues none for a volume's root, so
 * a selected root is replaced by its included subdirectories.
 */
export function getTreeGrantPaths(
	roots: readonly DirectoryNode[],
	selection: DirectorySelection
): string[] {
	return selection.directories.flatMap((path) => {
		const root = roots.find((node) => isSamePath(node.path, path));
		const paths = root ? root.children.map((child) => child.path) : [path];
		return paths.filter((candidate) => isPathIncluded(selection, candidate));
	});
}

function countSelectedNodeTracks(node: DirectoryNode, selection: DirectorySelection): number {
	const checkState = getCheckState(selection, node.path);
	if (checkState !== 'indeterminate') return checkState === 'checked' ? node.trackCount : 0;

	const ownTrackCount = node.trackCount - sumTrackCounts(node.children);
	const selectedOwnCount = isPathIncluded(selection, node.path) ? ownTrackCount : 0;
	return selectedOwnCount + countSelectedTracks(node.children, selection);
}

function createVolumeNode({ rootPath, name, isRemovable }: StorageVolume): MutableNode {
	return createNode(rootPath, name, isRemovable ? 'removableVolume' : 'internalVolume');
}

function createNode(path: string, name: string, kind: DirectoryNode['kind']): MutableNode {
	return { path, name, kind, sortKey: getSortKey(name), trackCount: 0, children: [] };
}

function sortAndSumChildren(node: MutableNode): void {
	node.children.forEach(sortAndSumChildren);
	node.children.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
	node.trackCount += sumTrackCounts(node.children);
}

function sumTrackCounts(nodes: readonly DirectoryNode[]): number {
	return nodes.reduce((total, node) => total + node.trackCount, 0);
}
