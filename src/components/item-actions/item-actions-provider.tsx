import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ItemActionsContext, type ItemActionsRequest } from '@/src/hooks/browse/use-item-actions';

import { ItemActionsHost } from './item-actions-host';

interface ActiveRequest {
	/** Remounts the host when a request replaces one whose flow is still running. */
	readonly key: number;
	readonly request: ItemActionsRequest;
}

/** Hosts the long-press sheet above the navigator, so that a flow outlives the row that began it. */
export function ItemActionsProvider({ children }: PropsWithChildren): ReactElement {
	const [active, setActive] = useState<ActiveRequest | null>(null);

	const showSheet = useCallback((request: ItemActionsRequest) => {
		setActive((current) => ({ key: (current?.key ?? 0) + 1, request }));
	}, []);

	const handleClose = useCallback(() => {
		setActive((current) => (current === active ? null : current));
	}, [active]);

	return (
		<ItemActionsContext value={showSheet}>
			{children}
			{active && (
				<ItemActionsHost key={active.key} request={active.request} onClose={handleClose} />
			)}
		</ItemActionsContext>
	);
}
