import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { selectActiveLibrary, type Library } from '@/src/domain/libraries/library';
import { getFileName, isSamePath } from '@/src/domain/path';
import { useServices } from '@/src/hooks/use-services';

export function useLibraries(): readonly Library[] {
	return useStore(useServices().libraries.store, (state) => state.libraries);
}

export function useActiveLibrary(): Library {
	return selectActiveLibrary(useLibraries());
}

/** Returns the track counts by library id, without the empty libraries, once they have loaded. */
export function useLibraryTrackCounts(): Readonly<Record<string, number>> | undefined {
	const { libraries } = useServices();
	return useQuery({
		queryKey: ['libraryTrackCounts'],
		queryFn: () => libraries.getTrackCounts(),
		meta: { topics: ['tracks', 'trackVisibility'] },
	}).data;
}

/** Returns the name that the user knows each directory by; a volume's root has the volume's name. */
export function useDirectoryNames(directoryPaths: readonly string[]): string[] {
	const { libraries } = useServices();
	const { data: volumes = [] } = useQuery({
		queryKey: ['libraryVolumes'],
		queryFn: () => libraries.getVolumes(),
		meta: { topics: ['libraries'] },
	});
	return directoryPaths.map(
		(path) =>
			volumes.find(({ rootPath }) => isSamePath(rootPath, path))?.name ?? getFileName(path)
	);
}
