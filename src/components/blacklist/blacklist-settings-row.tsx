import type { ReactElement } from 'react';

import { SettingsRow } from '@/src/components/ui/settings-row';
import { formatNumber } from '@/src/domain/format';
import { useBlacklistEntryCount } from '@/src/hooks/blacklist/use-blacklist';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

function formatEntryCount(entryCount: number | undefined): string {
	if (entryCount === undefined) return 'Hidden music';
	return entryCount === 0 ? 'Nothing hidden' : `${formatNumber(entryCount)} hidden`;
}

export function BlacklistSettingsRow(): ReactElement {
	const navigation = useAppNavigation();
	const { data: entryCount } = useBlacklistEntryCount();

	return (
		<SettingsRow
			icon="eye-off-outline"
			title="Blacklist"
			subtitle={formatEntryCount(entryCount)}
			onPress={() => navigation.navigate('Blacklist')}
		/>
	);
}
