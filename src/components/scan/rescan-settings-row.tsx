import type { ReactElement } from 'react';

import { ProgressBar } from '@/src/components/ui/progress-bar';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { formatRelativeDateTime } from '@/src/domain/format';
import { useActiveLibrary } from '@/src/hooks/libraries/use-libraries';
import { useScanProgress } from '@/src/hooks/scan/use-scan';
import { useStartScan } from '@/src/hooks/scan/use-start-scan';

import { formatScanProgress, getProgressFraction } from './scan-messages';

export function RescanSettingsRow(): ReactElement {
	const { lastScannedAt } = useActiveLibrary();
	const progress = useScanProgress();
	const startScan = useStartScan();
	const idleText = lastScannedAt
		? `Last scanned ${formatRelativeDateTime(lastScannedAt)}`
		: 'Not scanned yet';

	return (
		<SettingsRow
			icon="refresh"
			title="Rescan"
			subtitle={progress ? formatScanProgress(progress) : idleText}
			onPress={startScan}
		>
			{progress && <ProgressBar progress={getProgressFraction(progress)} />}
		</SettingsRow>
	);
}
