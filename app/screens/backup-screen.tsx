import type { ReactElement } from 'react';

import { BackupView } from '@/src/components/backup/backup-view';
import { Screen } from '@/src/components/ui/screen';

export function BackupScreen(): ReactElement {
	return (
		<Screen isWidthLimited>
			<BackupView />
		</Screen>
	);
}
