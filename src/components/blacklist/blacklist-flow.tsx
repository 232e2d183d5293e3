import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { isSingleBlacklistItem } from '@/src/domain/blacklist';
import type { NamedCollection } from '@/src/domain/collection';
import { useBlacklistActions } from '@/src/hooks/blacklist/use-blacklist-actions';

import { HideTracksDialog } from './hide-tracks-dialog';

interface BlacklistFlowProps {
	readonly target: NamedCollection;
	readonly onClose: () => void;
}

/** Hides one artist, album or track on mount. For any other collection, it asks first. */
export function BlacklistFlow({ target, onClose }: BlacklistFlowProps): ReactElement | null {
	const { hideCollection } = useBlacklistActions();
	const isImmediate = isSingleBlacklistItem(target.collection);

	const handleHide = (): void => {
		hideCollection(target);
		onClose();
	};

	const hideOnMount = useEffectEvent(handleHide);
	useEffect(() => {
		if (isImmediate) hideOnMount();
	}, [isImmediate]);

	if (isImmediate) return null;
	return <HideTracksDialog target={target} onConfirm={handleHide} onDismiss={onClose} />;
}
