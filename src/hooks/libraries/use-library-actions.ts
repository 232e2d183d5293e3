import type { Library } from '@/src/domain/libraries/library';
import { useFailureToast } from '@/src/hooks/player/use-failure-toast';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

/** `createLibrary` and `renameLibrary` reject on failure; the others show a toast. */
interface LibraryActions {
	readonly createLibrary: (name: string) => Promise<Library>;
	readonly renameLibrary: (libraryId: string, name: string) => Promise<void>;
	readonly switchLibrary: (libraryId: string) => Promise<void>;
	readonly deleteLibrary: (library: Library) => Promise<void>;
}

export function useLibraryActions(): LibraryActions {
	const { libraries } = useServices();
	const { showToast } = useToast();
	const reportFailure = useFailureToast();

	return {
		createLibrary: libraries.createLibrary,
		renameLibrary: libraries.renameLibrary,
		switchLibrary: (libraryId) =>
			reportFailure(libraries.setActiveLibrary(libraryId), "Couldn't switch library"),
		deleteLibrary: ({ id, name }) =>
			reportFailure(
				libraries.deleteLibrary(id).then(() => showToast(`Deleted “${name}”`)),
				`Couldn't delete “${name}”`
			),
	};
}
