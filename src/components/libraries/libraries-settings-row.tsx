import type { ReactElement } from 'react';

import { SettingsRow } from '@/src/components/ui/settings-row';
import { useLibraries } from '@/src/hooks/libraries/use-libraries';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

export function LibrariesSettingsRow(): ReactElement {
	const navigation = useAppNavigation();
	const libraryNames = useLibraries().map((library) => library.name);

	return (
		<SettingsRow
			icon="bookshelf"
			title="Libraries"
			subtitle={libraryNames.join(', ')}
			onPress={() => navigation.navigate('Libraries')}
		/>
	);
}
