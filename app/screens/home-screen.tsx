import type { ReactElement } from 'react';

import { HomeFeed } from '@/src/components/home/home-feed';
import { Screen } from '@/src/components/ui/screen';
import { TabHeader } from '@/src/components/ui/tab-header';

export function HomeScreen(): ReactElement {
	return (
		<Screen>
			<TabHeader title="Home" />
			<HomeFeed />
		</Screen>
	);
}
