import type { ReactElement } from 'react';

import { COLLECTION_ICONS } from '@/src/components/browse/collection-artwork';
import { EmptyState } from '@/src/components/ui/empty-state';
import type { CollectionRef } from '@/src/domain/collection';

import { COLLECTION_KIND_LABELS } from './collection-kind-labels';

interface MissingCollectionStateProps {
	readonly kind: CollectionRef['kind'];
	readonly onBack?: () => void;
}

export function MissingCollectionState({
	kind,
	onBack,
}: MissingCollectionStateProps): ReactElement {
	const isPlaylist = kind === 'playlist';

	return (
		<EmptyState
			icon={COLLECTION_ICONS[kind]}
			title={
				isPlaylist ? 'Playlist deleted' : `${COLLECTION_KIND_LABELS[kind]} no longer here`
			}
			message={
				isPlaylist
					? 'Its songs are still in your library.'
					: 'Its songs were hidden, moved, retagged or deleted, or are in another library.'
			}
			action={onBack && { label: 'Go back', onPress: onBack }}
		/>
	);
}
