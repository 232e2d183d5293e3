import type { ReactElement } from 'react';

import { WriteAccessDialog } from '@/src/components/files/write-access-dialog';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import type { DirectorySelection } from '@/src/domain/libraries/directory-selection';
import { getTreeGrantPaths } from '@/src/domain/libraries/directory-tree';
import type { Library } from '@/src/domain/libraries/library';
import { useWriteAccess } from '@/src/hooks/files/use-write-access';
import { useDirectoryTree, useSaveDirectories } from '@/src/hooks/libraries/use-directory-picker';
import { useScanActions } from '@/src/hooks/scan/use-scan';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { DirectoryPickerForm } from './directory-picker-form';

interface DirectoryPickerProps {
	readonly library: Library;
}

export function DirectoryPicker({ library }: DirectoryPickerProps): ReactElement {
	const navigation = useAppNavigation();
	const { data: tree, error, refetch } = useDirectoryTree(library.id);
	const { mutate: saveDirectories, isPending, isSuccess } = useSaveDirectories(library);
	const { ensureWriteAccess, prompt } = useWriteAccess();
	const { scanLibrary } = useScanActions();

	if (error) {
		return <ErrorState title="Couldn't list your folders" error={error} onRetry={refetch} />;
	}
	if (!tree) return <ListSkeleton />;

	const startScan = async (
		isLibraryActive: boolean,
		selection: DirectorySelection
	): Promise<void> => {
		// The grant is optional here, but without it the scan cannot see directory art.
		await ensureWriteAccess(getTreeGrantPaths(tree, selection));
		void scanLibrary();
		if (isLibraryActive) navigation.replace('ScanProgress');
		else navigation.goBack();
	};

	return (
		<>
			<DirectoryPickerForm
				library={library}
				tree={tree}
				isSaving={isPending || isSuccess}
				onSave={(selection) => saveDirectories(selection, { onSuccess: startScan })}
			/>
			<WriteAccessDialog prompt={prompt} />
		</>
	);
}
