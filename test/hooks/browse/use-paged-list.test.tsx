import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';

import type { PageRange } from '@/src/domain/catalog/library-list';
import { usePagedList } from '@/src/hooks/browse/use-paged-list';
import { createQueryClient } from '@/src/hooks/query-client';

async function renderPagedList() {
	const queryClient = createQueryClient();
	const getPage = jest.fn(async ({ offset, limit }: PageRange) =>
		Array.from({ length: limit }, (_, index) => `item ${offset + index}`)
	);
	const { result } = await renderHookAsync(
		() =>
			usePagedList({
				queryKey: ['items'],
				topics: ['tracks'],
				countItems: async () => 50_000,
				getPage,
			}),
		{
			wrapper: ({ children }) => (
				<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
			),
		}
	);
	await waitFor(() => expect(result.current.itemCount).toBe(50_000));

	async function scrollToIndex(index: number) {
		await act(async () => result.current.setVisibleRange(index, index + 10));
		await waitFor(() =>
			expect(result.current.error ?? result.current.getItem(index)).toBeDefined()
		);
	}
	return { result, queryClient, getPage, scrollToIndex };
}

describe('usePagedList', () => {
	it('skips the pages between the start and a jump target', async () => {
		const { getPage, scrollToIndex } = await renderPagedList();

		await scrollToIndex(40_045);

		expect(getPage.mock.calls).toEqual([
			[{ offset: 0, limit: 100 }],
			[{ offset: 40_000, limit: 100 }],
		]);
	});

	it('evicts pages that leave the visible range', async () => {
		const { queryClient, scrollToIndex } = await renderPagedList();

		for (const index of [1045, 2045, 3045]) await scrollToIndex(index);

		await waitFor(() =>
			expect(
				queryClient
					.getQueryCache()
					.getAll()
					.map(({ queryKey }) => queryKey)
			).toEqual([
				['items', 'head'],
				['items', 'page', 30],
			])
		);
	});

	it('keeps loaded items during a refetch', async () => {
		const { result, queryClient, getPage, scrollToIndex } = await renderPagedList();
		await scrollToIndex(1045);
		getPage.mockReturnValue(new Promise(() => {}));

		await act(async () => void queryClient.invalidateQueries());

		expect(queryClient.isFetching()).toBe(2);
		expect(result.current.getItem(1045)).toBe('item 1045');
	});

	it('reports the error of a failed page', async () => {
		const { result, getPage, scrollToIndex } = await renderPagedList();
		getPage.mockRejectedValueOnce(new Error('disk I/O error'));

		await scrollToIndex(1045);

		expect(result.current.error?.message).toBe('disk I/O error');
	});

	it('loads a failed page again on reloadItems', async () => {
		const { result, getPage, scrollToIndex } = await renderPagedList();
		getPage.mockRejectedValueOnce(new Error('disk I/O error'));
		await scrollToIndex(1045);

		await act(async () => result.current.reloadItems());

		await waitFor(() => expect(result.current.getItem(1045)).toBe('item 1045'));
	});
});
