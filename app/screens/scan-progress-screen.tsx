import type { ReactElement } from 'react';

import { ScanProgressView } from '@/src/components/scan/scan-progress-view';

export function ScanProgressScreen(): ReactElement {
	return <ScanProgressView />;
}
