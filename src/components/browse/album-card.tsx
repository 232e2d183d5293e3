import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { Subtitle } from '@/src/components/ui/subtitle';
import { Touchable } from '@/src/components/ui/touchable';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { UNKNOWN_ARTIST } from '@/src/domain/track';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';
import { useSelectableItem } from '@/src/hooks/browse/use-selectable-item';

import { CollectionArtwork } from './collection-artwork';
import { OpenCollectionOutline } from './open-collection-outline';

const OUTLINE_OFFSET = 5;

interface AlbumCardProps {
	readonly album: CollectionSummary;
	/** Without it, the card is as wide as its parent. */
	readonly width?: number;
	/** Defaults to the album artist. */
	readonly subtitle?: string;
}

export const AlbumCard = memo(function AlbumCard({
	album,
	width,
	subtitle = album.artist ?? UNKNOWN_ARTIST,
}: AlbumCardProps): ReactElement {
	const { colors } = useAppTheme();
	const openCollection = useOpenCollection();
	const { isSelected, ...pressHandlers } = useSelectableItem({
		kind: 'albums',
		key: album.key,
		target: album,
		onPress: () => openCollection(album.collection),
	});
	const labelParts = [album.name, subtitle, album.isCloud && 'cloud album'];
	const selectedStyle = isSelected && [
		styles.selectedArtwork,
		{ backgroundColor: colors.secondaryContainer },
	];

	return (
		<View style={{ width }}>
			<Touchable
				{...pressHandlers}
				testID="album-card"
				accessibilityLabel={labelParts.filter(Boolean).join(', ')}
				aria-selected={isSelected}
				style={styles.card}
			>
				<View style={[styles.artwork, selectedStyle]}>
					<CollectionArtwork summary={album} />
				</View>
				{isSelected && (
					<View style={styles.checkMark}>
						<IconBadge icon="check" tone="primary" size={SPACING.xxl} />
					</View>
				)}
				<AppText variant="titleMedium" numberOfLines={1}>
					{album.name}
				</AppText>
				<Subtitle text={subtitle} icon={album.isCloud ? 'cloud-outline' : undefined} />
			</Touchable>
			<View style={styles.outlineBounds}>
				<OpenCollectionOutline
					collection={album.collection}
					radius={RADIUS.card + OUTLINE_OFFSET}
					inset={-OUTLINE_OFFSET}
				/>
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	card: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
	artwork: { marginBottom: SPACING.sm, borderRadius: RADIUS.card },
	selectedArtwork: { padding: SPACING.lg },
	checkMark: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
	outlineBounds: { position: 'absolute', width: '100%', aspectRatio: 1, pointerEvents: 'none' },
});
