import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { NO_BREAK_SPACE, TYPOGRAPHY } from '@/lib/theme/typography';
import { AppText } from '@/src/components/ui/app-text';
import { Touchable } from '@/src/components/ui/touchable';
import { isArtistCollection } from '@/src/domain/browse/collection-identity';
import { formatDirectoryLocation } from '@/src/domain/browse/item-subtitle';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { formatCount, formatTotalDuration, joinDetails } from '@/src/domain/format';
import { UNKNOWN_ARTIST } from '@/src/domain/track';
import { useRelatedCollections } from '@/src/hooks/browse/use-collection-details';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';

import { COLLECTION_KIND_LABELS } from './collection-kind-labels';

/** Enlarges the link's touch target without adding to the height of its line. */
const LINK_PADDING = (TOUCH_TARGET_SIZE - TYPOGRAPHY.titleMedium.lineHeight) / 2;

function AlbumArtistLink({ album }: { readonly album: CollectionSummary }): ReactElement {
	const artist = useRelatedCollections(album.collection)?.artists[0];
	const openCollection = useOpenCollection();

	return (
		<Touchable
			accessibilityRole={artist ? 'link' : 'text'}
			onPress={artist && (() => openCollection(artist.collection))}
			style={styles.link}
		>
			<AppText variant="titleMedium" color="primary" numberOfLines={1}>
				{album.artist ?? UNKNOWN_ARTIST}
			</AppText>
		</Touchable>
	);
}

function preventLineBreaks(text: string): string {
	return text.replaceAll(' ', NO_BREAK_SPACE);
}

function formatStatistics(summary: CollectionSummary): string {
	const { collection, year, albumCount, trackCount, durationMs } = summary;

	return joinDetails([
		collection.kind !== 'album' && COLLECTION_KIND_LABELS[collection.kind],
		collection.kind === 'directory' && formatDirectoryLocation(collection.path),
		year,
		isArtistCollection(collection) && preventLineBreaks(formatCount(albumCount, 'album')),
		preventLineBreaks(formatCount(trackCount, 'song')),
		preventLineBreaks(formatTotalDuration(durationMs)),
	]).replaceAll(' ·', preventLineBreaks);
}

interface DetailSubtitleProps {
	readonly summary: CollectionSummary;
	readonly isCentered: boolean;
}

export function DetailSubtitle({ summary, isCentered }: DetailSubtitleProps): ReactElement {
	return (
		<View style={{ alignItems: isCentered ? 'center' : 'flex-start' }}>
			{summary.collection.kind === 'album' && <AlbumArtistLink album={summary} />}
			<AppText color="onSurfaceVariant" isCentered={isCentered}>
				{formatStatistics(summary)}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	link: {
		maxWidth: '100%',
		zIndex: 1,
		marginVertical: -LINK_PADDING,
		paddingVertical: LINK_PADDING,
		borderRadius: RADIUS.thumbnail,
	},
});
