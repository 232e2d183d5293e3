import {
	useMutation,
	useQuery,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';

import type { Backup, BackupFile } from '@/src/domain/backup/backup-format';
import type { RestorePlan } from '@/src/domain/backup/restore-plan';
import { logError } from '@/src/domain/log-error';
import { useReadStatus } from '@/src/hooks/access/use-access';
import {
	useCancellableMutation,
	type CancellableMutation,
} from '@/src/hooks/use-cancellable-mutation';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

// A backup or a plan can hold every track, so `gcTime: 0` releases it with its screen.

export function useSaveBackup(): UseMutationResult<string | null, Error, void> {
	const services = useServices();
	const { showToast } = useToast();

	return useMutation({
		mutationFn: () => services.backup.saveBackup(),
		onSuccess(fileName) {
			if (fileName !== null) showToast(`Saved “${fileName}”`);
		},
		onError: (error) => logError('Saving a backup failed', error),
	});
}

export function usePickBackup(): UseMutationResult<BackupFile | null, Error, void> {
	const services = useServices();

	return useMutation({
		mutationFn: () => services.backup.pickBackup(),
		onError: (error) => logError('Reading a backup failed', error),
		gcTime: 0,
	});
}

/** Unmounting cancels a preview that is still running. */
export function useRestorePreview({ name, backup }: BackupFile): UseQueryResult<RestorePlan> {
	const services = useServices();
	const readStatus = useReadStatus();

	return useQuery({
		queryKey: ['restorePreview', name, backup.createdAt, readStatus],
		queryFn: ({ signal }) => services.backup.previewRestore(backup, signal),
		gcTime: 0,
	});
}

export function useRestoreBackup(): CancellableMutation<RestorePlan, Backup> {
	const services = useServices();

	return useCancellableMutation(
		(backup, signal) => services.backup.restoreBackup(backup, signal),
		{
			onError: (error) => logError('Restoring a backup failed', error),
			gcTime: 0,
		}
	);
}
