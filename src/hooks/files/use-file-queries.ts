import { useFocusEffect } from '@react-navigation/native';
import {
	keepPreviousData,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { DirectoryListing, FileRoot } from '@/src/domain/files/file-entry';
import { useActiveLibrary } from '@/src/hooks/libraries/use-libraries';
import { useServices } from '@/src/hooks/use-services';

const FILES_KEY = 'files';

export function useFileRoots(): UseQueryResult<FileRoot[]> {
	const { files } = useServices();
	const { directories } = useActiveLibrary();
	return useQuery({
		queryKey: [FILES_KEY, 'roots', directories],
		queryFn: () => files.listRoots(),
		placeholderData: keepPreviousData,
		meta: { topics: ['trackVisibility'] },
	});
}

export function useDirectoryListing(path: string): UseQueryResult<DirectoryListing> {
	const { files } = useServices();
	return useQuery({
		queryKey: [FILES_KEY, 'listing', path],
		queryFn: () => files.listDirectory(path),
		meta: { topics: ['files', 'tracks', 'trackVisibility'] },
	});
}

export function useEntryCount(path: string, isEnabled: boolean): UseQueryResult<number> {
	const { files } = useServices();
	return useQuery({
		queryKey: [FILES_KEY, 'entryCount', path],
		queryFn: () => files.countEntries(path),
		enabled: isEnabled,
		meta: { topics: ['files'] },
	});
}

/** Other apps publish no topic, so listings reload when the screen or the app regains focus. */
export function useFileRefreshOnFocus(): void {
	const queryClient = useQueryClient();
	useFocusEffect(
		useCallback(() => {
			const refreshListings = (): void =>
				void queryClient.invalidateQueries({ queryKey: [FILES_KEY] });
			refreshListings();
			const subscription = AppState.addEventListener('change', (state) => {
				if (state === 'active') refreshListings();
			});
			return () => subscription.remove();
		}, [queryClient])
	);
}
