import type { ReactElement } from 'react';

import { FirstRunIntro } from '@/src/components/first-run/first-run-intro';
import { useAccessActions } from '@/src/hooks/access/use-access';
import type { RootScreenProps } from '@/src/hooks/use-app-navigation';
import { useUpdateSettings } from '@/src/hooks/use-settings';

export function FirstRunScreen({ navigation }: RootScreenProps<'FirstRun'>): ReactElement {
	const { requestAccess } = useAccessActions();
	const updateSettings = useUpdateSettings();

	const handleDecline = (): void => {
		updateSettings({ hasDeclinedAccess: true });
		navigation.replace('Tabs');
	};

	const handleGrant = async (): Promise<void> => {
		if (await requestAccess()) navigation.replace('DirectoryPicker');
		else handleDecline();
	};

	// A backup's tracks are matched against the files on this device, which needs access.
	const handleRestore = async (): Promise<void> => {
		if (await requestAccess())
			navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Backup' }] });
		else handleDecline();
	};

	return (
		<FirstRunIntro onGrant={handleGrant} onRestore={handleRestore} onDecline={handleDecline} />
	);
}
