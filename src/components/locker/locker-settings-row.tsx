import type { ReactElement } from 'react';

import { SettingsRow } from '@/src/components/ui/settings-row';
import { useLockerState } from '@/src/hooks/locker/use-locker';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { formatLockerSummary } from './locker-messages';

export function LockerSettingsRow(): ReactElement {
	const navigation = useAppNavigation();
	const state = useLockerState();

	return (
		<SettingsRow
			icon={state.status === 'failed' ? 'cloud-alert-outline' : 'cloud-outline'}
			title="Online locker"
			subtitle={formatLockerSummary(state)}
			onPress={() => navigation.navigate('Locker')}
		/>
	);
}
