import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
	getCheckState,
	isPathIncluded,
	relocateSelection,
	setDirectoryIncluded,
	type DirectorySelection,
} from '@/src/domain/libraries/directory-selection';
import {
	buildDirectoryTree,
	countSelectedTracks,
	flattenDirectoryTree,
	getInitialExpandedPaths,
	getTreeGrantPaths,
} from '@/src/domain/libraries/directory-tree';
import { isWithinDirectory } from '@/src/domain/path';

const VOLUMES = [
	{ rootPath: '/phone', name: 'Internal storage', isRemovable: false, isMounted: true },
	{ rootPath: '/card', name: 'SD card', isRemovable: true, isMounted: false },
];
const FILE_PATHS = [
	'/phone/Music/a.mp3',
	'/phone/Music/CD10/b.mp3',
	'/phone/Music/CD2/c.mp3',
	'/phone/Music/CD2/d.mp3',
	'/phone/Calls/e.mp3',
];
const TREE = buildDirectoryTree(VOLUMES, FILE_PATHS, []);

function createSelection(
	directories: string[],
	excludedDirectories: string[] = []
): DirectorySelection {
	return { directories, excludedDirectories };
}

describe('directory tree', () => {
	it('lists expanded directories in natural order with recursive counts', () => {
		const rows = flattenDirectoryTree(TREE, new Set(['/phone', '/phone/Music']));

		expect(rows.map(({ node, depth }) => [depth, node.name, node.trackCount])).toEqual([
			[0, 'Internal storage', 5],
			[1, 'Calls', 1],
			[1, 'Music', 4],
			[2, 'CD2', 2],
			[2, 'CD10', 1],
		]);
	});

	it('keeps a node for a selected directory on an ejected card', () => {
		const tree = buildDirectoryTree(VOLUMES, FILE_PATHS, ['/card/FLAC']);

		expect(tree[1]).toMatchObject({ name: 'FLAC', kind: 'unmounted' });
	});

	it('initially expands the ancestors of a selected directory', () => {
		expect(getInitialExpandedPaths(TREE, createSelection(['/phone/Music/CD2']))).toEqual([
			'/phone',
			'/phone/Music',
		]);
	});

	it('requests tree grants for the included subdirectories of a selected root', () => {
		expect(getTreeGrantPaths(TREE, createSelection(['/phone'], ['/phone/Calls']))).toEqual([
			'/phone/Music',
		]);
	});
});

describe('directory selection', () => {
	it("keeps a parent's own files when one subdirectory is unticked", () => {
		const selection = setDirectoryIncluded(
			createSelection(['/phone/Music']),
			'/phone/Music/CD2',
			false
		);

		expect(isPathIncluded(selection, '/phone/Music/a.mp3')).toBe(true);
		expect(countSelectedTracks(TREE, selection)).toBe(2);
	});

	it.each([
		['/phone', 'indeterminate'],
		['/phone/Music', 'indeterminate'],
		['/phone/Music/CD10', 'checked'],
		['/phone/Music/CD2', 'unchecked'],
		['/phone/Musicals', 'unchecked'],
	])('shows %s as %s', (path, expectedState) => {
		expect(getCheckState(createSelection(['/phone/Music'], ['/phone/Music/CD2']), path)).toBe(
			expectedState
		);
	});

	it('follows a renamed directory', () => {
		const selection = relocateSelection(
			createSelection(['/a/b', '/c'], ['/a/b/d']),
			'/a',
			'/z'
		);

		expect(selection).toEqual({ directories: ['/z/b', '/c'], excludedDirectories: ['/z/b/d'] });
	});

	it('includes a path exactly when the latest change that covers it was a tick', () => {
		const pathArbitrary = fc.constantFrom('/a', '/a/b', '/a/b/c', '/a/b/d', '/a/e', '/f');
		const changesArbitrary = fc.array(
			fc.record({ path: pathArbitrary, isIncluded: fc.boolean() })
		);

		fc.assert(
			fc.property(changesArbitrary, pathArbitrary, (changes, path) => {
				const selection = changes.reduce(
					(current, change) =>
						setDirectoryIncluded(current, change.path, change.isIncluded),
					createSelection([])
				);
				const latestChange = changes.findLast((change) =>
					isWithinDirectory(path, change.path)
				);
				expect(isPathIncluded(selection, path)).toBe(latestChange?.isIncluded ?? false);
			}),
			{ seed: 1 }
		);
	});
});
