import type { Library } from '@/src/domain/libraries/library';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

/** `createLibrary` and `renameLibrary` reject on failure; the others show a toast. */
interface LibraryActions {
	readonly createLibrary: (name: string) => Promise<Library>;
	readonly renameLibrary: (libraryId: string, name: string) => Promise<void>;
	readonly switchLibrary: (libraryId: string) => Promise<void>;
	readonly deleteLibrary: (library: Library) => Promise<void>;
}

export function useLibraryActions(): LibraryActions {
	const { libraries } = useServices();
	const { showToast, reportFailure } = useActionToasts();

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
