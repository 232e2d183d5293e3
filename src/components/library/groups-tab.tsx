import type { ReactElement } from 'react';

import { AlbumGrid } from '@/src/components/browse/album-grid';
import { CollectionRow } from '@/src/components/browse/collection-row';
import { PagedList } from '@/src/components/paged-list/paged-list';
import { EmptyLibraryState } from '@/src/components/scan/empty-library-state';
import type { GroupList } from '@/src/domain/catalog/library-list';
import { useGroupList } from '@/src/hooks/browse/use-catalog-lists';
import { useSortOrder } from '@/src/hooks/browse/use-sort-order';

import { LIST_TOOLBAR_HEIGHT, ListToolbar, ListToolbarSkeleton } from './list-toolbar';

export function GroupsTab({ list }: { readonly list: GroupList }): ReactElement {
	const [sortOrder] = useSortOrder(list);
	const groups = useGroupList(list, sortOrder);
	const listProps = {
		list: groups,
		sectionSource: { list, sortOrder },
		header: <ListToolbar list={list} itemCount={groups.itemCount ?? 0} />,
		topInset: LIST_TOOLBAR_HEIGHT,
		emptyState: <EmptyLibraryState />,
	};

	return (
		<>
			{groups.isLoading && <ListToolbarSkeleton />}
			{list === 'albums' ? (
				<AlbumGrid {...listProps} />
			) : (
				<PagedList
					{...listProps}
					renderItem={(summary) => <CollectionRow summary={summary} />}
				/>
			)}
		</>
	);
}
