import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { CollectionArtwork } from '@/src/components/browse/collection-artwork';
import { AppText } from '@/src/components/ui/app-text';
import { Touchable } from '@/src/components/ui/touchable';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';

import { Carousel } from './carousel';

const ARTIST_CARD_WIDTH = 104;

interface ArtistCarouselProps {
	readonly artists: readonly CollectionSummary[];
}

export function ArtistCarousel({ artists }: ArtistCarouselProps): ReactElement {
	const openCollection = useOpenCollection();
	const { openItemActions } = useItemActions();

	return (
		<Carousel title="Your artists">
			{artists.map((artist) => (
				<Touchable
					key={artist.key}
					onPress={() => openCollection(artist.collection)}
					onLongPress={() => openItemActions(artist)}
					style={styles.card}
				>
					<CollectionArtwork summary={artist} size={ARTIST_CARD_WIDTH} />
					<AppText
						variant="titleSmall"
						isCentered
						numberOfLines={2}
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{artist.name}
					</AppText>
				</Touchable>
			))}
		</Carousel>
	);
}

const styles = StyleSheet.create({
	card: { width: ARTIST_CARD_WIDTH, gap: SPACING.sm, borderRadius: RADIUS.thumbnail },
});
