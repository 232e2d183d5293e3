import type { LibraryList } from '@/src/domain/catalog/library-list';
import type { SortOrder } from '@/src/domain/settings';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';

/** Returns the persisted sort order of `list` and its setter. */
export function useSortOrder(list: LibraryList): [SortOrder, (sortOrder: SortOrder) => void] {
	const sortOrders = useSetting('sortOrders');
	const updateSettings = useUpdateSettings();

	return [
		sortOrders[list],
		(sortOrder) => updateSettings({ sortOrders: { ...sortOrders, [list]: sortOrder } }),
	];
}
