import type { ReactElement } from 'react';

import { LibraryManager } from '@/src/components/libraries/library-manager';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';

export function LibrariesScreen(): ReactElement {
	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Libraries" />
			<ScreenScrollView>
				<LibraryManager />
			</ScreenScrollView>
		</Screen>
	);
}
