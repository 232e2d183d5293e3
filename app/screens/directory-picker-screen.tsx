import type { ReactElement } from 'react';

import { DirectoryPicker } from '@/src/components/directory-picker/directory-picker';
import { NoAccessState } from '@/src/components/scan/no-access-state';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { useAccessActions, useReadStatus } from '@/src/hooks/access/use-access';
import { useActiveLibrary, useLibraries } from '@/src/hooks/libraries/use-libraries';
import type { RootScreenProps } from '@/src/hooks/use-app-navigation';
import { useBackHandler } from '@/src/hooks/use-back-handler';

export function DirectoryPickerScreen({
	navigation,
	route,
}: RootScreenProps<'DirectoryPicker'>): ReactElement {
	const activeLibrary = useActiveLibrary();
	const library =
		useLibraries().find(({ id }) => id === route.params?.libraryId) ?? activeLibrary;
	const hasAccess = useReadStatus() === 'granted';
	const { requestAccess } = useAccessActions();

	// On the first run there is no screen under this one.
	const isRootScreen = !navigation.canGoBack();
	const handleSkip = (): void => navigation.replace('Tabs');
	useBackHandler(isRootScreen, handleSkip);

	return (
		<Screen isWidthLimited>
			<ScreenHeader
				title="Choose folders"
				onNavigate={isRootScreen ? handleSkip : undefined}
			/>
			{hasAccess ? (
				<DirectoryPicker library={library} />
			) : (
				<NoAccessState onGrant={requestAccess} />
			)}
		</Screen>
	);
}
