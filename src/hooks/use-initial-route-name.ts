import { useState } from 'react';

import type { Services } from '@/src/application/create-services';
import { hasAnyDirectory } from '@/src/domain/libraries/library';

import { useServices } from './use-services';

type InitialRouteName = 'FirstRun' | 'DirectoryPicker' | 'Tabs';

/** Returns the step at which the first run resumes, or `Tabs` once it is finished or declined. */
export function useInitialRouteName(): InitialRouteName {
	const services = useServices();
	const [routeName] = useState(() => getInitialRouteName(services));
	return routeName;
}

function getInitialRouteName({ access, libraries, settingsStore }: Services): InitialRouteName {
	if (hasAnyDirectory(libraries.store.getState().libraries)) return 'Tabs';
	if (settingsStore.getState().hasDeclinedAccess) return 'Tabs';

	const { readStatus } = access.store.getState();
	if (readStatus === 'undetermined') return 'FirstRun';
	return readStatus === 'granted' ? 'DirectoryPicker' : 'Tabs';
}
