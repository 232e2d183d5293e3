import type { ReactElement } from 'react';

import { EqualizerView } from '@/src/components/equalizer/equalizer-view';
import { Screen } from '@/src/components/ui/screen';

export function EqualizerScreen(): ReactElement {
	return (
		<Screen isWidthLimited>
			<EqualizerView />
		</Screen>
	);
}
