import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { formatCollectionSubtitle } from '@/src/domain/browse/item-subtitle';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';

import { CollectionArtwork } from './collection-artwork';
import { OpenCollectionOutline } from './open-collection-outline';
import { OverflowButton } from './overflow-button';

interface CollectionRowProps {
	readonly summary: CollectionSummary;
}

export const CollectionRow = memo(function CollectionRow({
	summary,
}: CollectionRowProps): ReactElement {
	const { collection, name } = summary;
	const openCollection = useOpenCollection();
	const { openItemActions } = useItemActions();
	const handleOpenActions = (): void => openItemActions(summary);
	const leading =
		collection.kind === 'directory' ? (
			<IconBadge icon="folder" shape="square" size={THUMBNAIL_SIZE} />
		) : (
			<CollectionArtwork summary={summary} size={THUMBNAIL_SIZE} />
		);

	return (
		<View>
			<ListRow
				testID="collection-row"
				title={name}
				subtitle={formatCollectionSubtitle(summary)}
				subtitleIcon={summary.isCloud ? 'cloud-outline' : undefined}
				leading={leading}
				action={<OverflowButton itemName={name} onPress={handleOpenActions} />}
				onPress={() => openCollection(collection)}
				onLongPress={handleOpenActions}
			/>
			<OpenCollectionOutline
				collection={collection}
				radius={RADIUS.card}
				inset={SPACING.xxs}
			/>
		</View>
	);
});
