import { keepPreviousData, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { ChangeTopic } from '@/src/application/change-notifier';
import type { PageRange } from '@/src/domain/catalog/library-list';
import { getWindowPosition, WINDOW_SIZE, type WindowPosition } from '@/src/domain/list-window';
import { useActionToasts } from '@/src/hooks/use-action-toasts';

interface ListWindowOptions<Item> {
	readonly queryKey: QueryKey;
	readonly topics: readonly ChangeTopic[];
	readonly itemCount: number;
	readonly initialIndex?: number;
	readonly getItems: (range: PageRange) => Promise<readonly Item[]>;
	/** `toIndex` is the item's final index in the whole list. */
	readonly moveItem: (item: Item, toIndex: number) => Promise<unknown>;
	readonly removeItem: (item: Item) => Promise<unknown>;
}

export interface WindowContent<Item> extends WindowPosition {
	readonly items: Item[];
}

export interface ListWindow<Item> {
	readonly itemCount: number;
	/** Undefined until the first window has loaded. */
	readonly content: WindowContent<Item> | undefined;
	readonly error: Error | null;
	readonly reloadItems: () => void;
	readonly setPosition: (position: WindowPosition) => void;
	readonly moveItem: (item: Item, toIndex: number) => void;
	readonly removeItem: (item: Item) => void;
}

/** Loads a bounded window of a long list, and shows each edit before it has been stored. */
export function useListWindow<Item>(options: ListWindowOptions<Item>): ListWindow<Item> {
	const { itemCount, topics, initialIndex = 0 } = options;
	const queryClient = useQueryClient();
	const { reportFailure } = useActionToasts();
	const [requestedPosition, setPosition] = useState(() =>
		getWindowPosition(initialIndex, itemCount)
	);
	const position =
		requestedPosition.offset < itemCount
			? requestedPosition
			: getWindowPosition(itemCount, itemCount);

	const queryKey = [...options.queryKey, position];
	const {
		data: content,
		error,
		refetch,
	} = useQuery<WindowContent<Item>>({
		queryKey,
		queryFn: async () => ({
			...position,
			items: [...(await options.getItems({ offset: position.offset, limit: WINDOW_SIZE }))],
		}),
		placeholderData: keepPreviousData,
		gcTime: 0,
		meta: { topics },
	});

	/** Shows `item` at `toIndex`, or not at all if that is null or outside the window. */
	async function applyEdit(
		item: Item,
		toIndex: number | null,
		edit: Promise<unknown>
	): Promise<void> {
		if (content) {
			const items = content.items.filter((otherItem) => otherItem !== item);
			const windowIndex = toIndex === null ? -1 : toIndex - content.offset;
			if (windowIndex >= 0 && windowIndex <= items.length) items.splice(windowIndex, 0, item);
			queryClient.setQueryData(queryKey, { ...content, items });
		}
		await edit;
		await refetch();
	}

	return {
		itemCount,
		content,
		error,
		setPosition,
		reloadItems: () => void refetch(),
		moveItem: (item, toIndex) =>
			void applyEdit(
				item,
				toIndex,
				reportFailure(options.moveItem(item, toIndex), "Couldn't move the song")
			),
		removeItem: (item) =>
			void applyEdit(
				item,
				null,
				reportFailure(options.removeItem(item), "Couldn't remove the song")
			),
	};
}
