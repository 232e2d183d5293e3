import type { ReactElement } from 'react';

import { FileManager } from '@/src/components/files/file-manager';
import { Screen } from '@/src/components/ui/screen';

export function FilesScreen(): ReactElement {
	return (
		<Screen isWidthLimited>
			<FileManager />
		</Screen>
	);
}
