import {
	hashKey,
	keepPreviousData,
	useQueries,
	useQuery,
	type QueryKey,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { ChangeTopic } from '@/src/application/change-notifier';
import {
	getPageIndex,
	getPageWindow,
	listPageIndexes,
	PAGE_SIZE,
} from '@/src/domain/browse/page-window';
import type { PageRange } from '@/src/domain/catalog/library-list';

export interface PagedSource<Item> {
	readonly queryKey: QueryKey;
	readonly topics: readonly ChangeTopic[];
	readonly countItems: () => Promise<number>;
	readonly getPage: (range: PageRange) => Promise<readonly Item[]>;
}

export interface PagedItems<Item> {
	/** Changes with the source's `queryKey`. */
	readonly sourceKey: string;
	/** Undefined until the first page has loaded. */
	readonly itemCount: number | undefined;
	readonly isLoading: boolean;
	readonly error: Error | null;
	/** Returns undefined while the page that holds `index` is not loaded. */
	readonly getItem: (index: number) => Item | undefined;
	readonly setVisibleRange: (firstIndex: number, lastIndex: number) => void;
	readonly reloadItems: () => void;
}

/**
 * Keeps the count, the first page and the pages around the visible range in memory, and drops
 * every other page. Loaded items stay on screen during a refetch.
 */
export function usePagedList<Item>({
	queryKey,
	topics,
	countItems,
	getPage,
}: PagedSource<Item>): PagedItems<Item> {
	const [pageWindow, setPageWindow] = useState(() => getPageWindow(0, 0));
	const sharedOptions = { meta: { topics }, gcTime: 0 };
	const loadPage = (pageIndex: number): Promise<readonly Item[]> =>
		getPage({ offset: pageIndex * PAGE_SIZE, limit: PAGE_SIZE });

	const headQuery = useQuery({
		...sharedOptions,
		queryKey: [...queryKey, 'head'],
		queryFn: async () => {
			const [itemCount, firstPage] = await Promise.all([countItems(), loadPage(0)]);
			return { itemCount, firstPage };
		},
		placeholderData: keepPreviousData,
	});
	const itemCount = headQuery.data?.itemCount;

	const pageIndexes = listPageIndexes(pageWindow, itemCount ?? 0).filter((index) => index > 0);
	const pageQueries = useQueries({
		queries: pageIndexes.map((pageIndex) => ({
			...sharedOptions,
			queryKey: [...queryKey, 'page', pageIndex],
			queryFn: () => loadPage(pageIndex),
		})),
	});
	const pages = new Map(
		pageIndexes.map((pageIndex, index) => [pageIndex, pageQueries[index]?.data])
	);
	pages.set(0, headQuery.data?.firstPage);
	const queries = [headQuery, ...pageQueries];

	const setVisibleRange = useCallback((firstIndex: number, lastIndex: number) => {
		const nextWindow = getPageWindow(firstIndex, lastIndex);
		setPageWindow((current) => (shallow(current, nextWindow) ? current : nextWindow));
	}, []);

	return {
		sourceKey: hashKey(queryKey),
		itemCount,
		isLoading: headQuery.isPending,
		error: queries.find((query) => query.error)?.error ?? null,
		getItem: (index) => pages.get(getPageIndex(index))?.[index % PAGE_SIZE],
		setVisibleRange,
		reloadItems: () => queries.forEach((query) => void query.refetch()),
	};
}
