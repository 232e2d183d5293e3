import type { ReactElement } from 'react';

import { LibraryView } from '@/src/components/library/library-view';
import { Screen } from '@/src/components/ui/screen';

export function LibraryScreen(): ReactElement {
	return (
		<Screen>
			<LibraryView />
		</Screen>
	);
}
