import type { ReactElement } from 'react';

import { AboutHeader } from '@/src/components/about/about-header';
import { LicenseList } from '@/src/components/about/license-list';
import { PrivacyStatement } from '@/src/components/about/privacy-statement';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';

export function AboutScreen(): ReactElement {
	return (
		<Screen isWidthLimited>
			<ScreenHeader title="About" />
			<ScreenScrollView>
				<AboutHeader />
				<PrivacyStatement />
				<LicenseList />
			</ScreenScrollView>
		</Screen>
	);
}
