import type { ReactElement } from 'react';

import { BlacklistEntryRow } from '@/src/components/blacklist/blacklist-entry-row';
import { BlacklistHeader } from '@/src/components/blacklist/blacklist-header';
import { PagedList } from '@/src/components/paged-list/paged-list';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { useBlacklistEntries } from '@/src/hooks/blacklist/use-blacklist';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

export function BlacklistScreen(): ReactElement {
	const navigation = useAppNavigation();
	const entries = useBlacklistEntries();
	const handleOpenLibrary = (): void => navigation.popTo('Tabs', { screen: 'Library' });

	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Blacklist" />
			<PagedList
				list={entries}
				renderItem={(entry) => <BlacklistEntryRow entry={entry} />}
				header={<BlacklistHeader entryCount={entries.itemCount ?? 0} />}
				emptyState={
					<EmptyState
						icon="eye-off-outline"
						title="Nothing hidden"
						message="To hide an artist, album or song, touch and hold it and choose Blacklist."
						action={{ label: 'Go to Library', onPress: handleOpenLibrary }}
					/>
				}
			/>
		</Screen>
	);
}
