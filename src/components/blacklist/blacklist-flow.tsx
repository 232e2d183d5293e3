import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { isSingleBlacklistItem } from '@/src/domain/blacklist';
import { useBlacklistActions } from '@/src/hooks/blacklist/use-blacklist-actions';

import { HideTracksDialog } from './hide-tracks-dialog';

/** Hides one artist, album or track on mount. For any other collection, it asks first. */
export function BlacklistFlow({ target, onConfirm, onClose }: ItemFlowProps): ReactElement | null {
	const { hideCollection } = useBlacklistActions();
	const isImmediate = isSingleBlacklistItem(target.collection);

	const handleHide = (): void => {
		hideCollection(target);
		onConfirm?.();
		onClose();
	};

	const hideOnMount = useEffectEvent(handleHide);
	useEffect(() => {
		if (isImmediate) hideOnMount();
	}, [isImmediate]);

	if (isImmediate) return null;
	return <HideTracksDialog target={target} onConfirm={handleHide} onDismiss={onClose} />;
}
