import { format } from 'date-fns/format';

import { formatCount } from '@/src/domain/format';
import { getSectionLetter } from '@/src/domain/text-keys';

import type { SortField } from './library-list';

/** Formats an item's `sortValue` for the fast scroller. A text value is a sort key. */
export function formatSectionLabel(field: SortField, sortValue: string | number | null): string {
	if (sortValue === null) return 'Unknown';
	if (typeof sortValue === 'string') return getSectionLetter(sortValue);

	switch (field) {
		case 'addedAt':
			return format(sortValue, 'MMM yyyy');
		case 'rating':
			return sortValue === 0 ? 'Unrated' : `${Math.round(sortValue)} ★`;
		case 'trackCount':
			return formatCount(sortValue, 'song');
		default:
			return String(sortValue);
	}
}
