import { useAccessActions, useReadStatus } from '@/src/hooks/access/use-access';
import { useActiveLibrary } from '@/src/hooks/libraries/use-libraries';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { useScanActions } from './use-scan';

/** Returns a function that starts a scan and shows it, or asks for the access or directories it lacks. */
export function useStartScan(): () => Promise<void> {
	const navigation = useAppNavigation();
	const readStatus = useReadStatus();
	const { requestAccess } = useAccessActions();
	const { directories } = useActiveLibrary();
	const { scanLibrary } = useScanActions();

	return async () => {
		if (readStatus !== 'granted' && !(await requestAccess())) return;
		if (directories.length === 0) {
			navigation.navigate('DirectoryPicker');
			return;
		}
		void scanLibrary();
		navigation.navigate('ScanProgress');
	};
}
