import type { ReactElement } from 'react';

import { ProgressBar } from '@/src/components/ui/progress-bar';
import { SettingsRow } from '@/src/components/ui/settings-row';
import type { SyncProgress } from '@/src/domain/locker/locker-state';
import { useLockerActions } from '@/src/hooks/locker/use-locker';

import { formatSyncProgress } from './locker-messages';

interface SyncRowProps {
	readonly title: string;
	readonly idleText: string;
	readonly progress: SyncProgress | null;
}

export function SyncRow({ title, idleText, progress }: SyncRowProps): ReactElement {
	const { syncTracks, cancelSync } = useLockerActions();
	const hasTotal = progress !== null && progress.phase !== 'listing';
	const fraction = hasTotal ? progress.completedCount / progress.totalCount : undefined;

	return (
		<SettingsRow
			icon={progress ? 'stop' : 'sync'}
			title={progress ? 'Stop syncing' : title}
			subtitle={progress ? formatSyncProgress(progress) : idleText}
			trailing={null}
			onPress={progress ? cancelSync : syncTracks}
		>
			{progress && <ProgressBar progress={fraction} accessibilityLabel="Sync progress" />}
		</SettingsRow>
	);
}
