import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/ui/empty-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { useReadStatus } from '@/src/hooks/access/use-access';
import { useActiveLibrary } from '@/src/hooks/libraries/use-libraries';
import { useIsScanning, useLastScanResult } from '@/src/hooks/scan/use-scan';
import { useStartScan } from '@/src/hooks/scan/use-start-scan';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { NoAccessState } from './no-access-state';
import { INCOMPLETE_SCAN_MESSAGES } from './scan-messages';

/** Says why the active library has no tracks, and offers the next step. */
export function EmptyLibraryState(): ReactElement {
	const navigation = useAppNavigation();
	const readStatus = useReadStatus();
	const hasDirectories = useActiveLibrary().directories.length > 0;
	const isScanning = useIsScanning();
	const outcome = useLastScanResult()?.outcome;
	const startScan = useStartScan();

	if (readStatus !== 'granted') return <NoAccessState onGrant={startScan} />;
	if (hasDirectories && isScanning) return <ListSkeleton />;
	if (hasDirectories && (outcome === 'failed' || outcome === 'diskFull')) {
		const advice = INCOMPLETE_SCAN_MESSAGES[outcome];
		return <ErrorState title="Couldn't finish the scan" advice={advice} onRetry={startScan} />;
	}

	const message = hasDirectories
		? "This library's folders have no songs to show. Songs on a removed SD card or on the blacklist are left out."
		: 'Choose the folders where you keep your music.';
	const restoreAction = {
		label: 'Restore a backup',
		onPress: () => navigation.navigate('Backup'),
	};
	return (
		<EmptyState
			icon="folder-music-outline"
			title="No music found"
			message={message}
			action={{
				label: 'Choose folders',
				onPress: () => navigation.navigate('DirectoryPicker'),
			}}
			secondaryAction={hasDirectories ? undefined : restoreAction}
		/>
	);
}
