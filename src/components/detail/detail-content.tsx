import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { TrackList } from '@/src/components/browse/track-list';
import { TintedBackdrop } from '@/src/components/shell/tinted-backdrop';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { isArtistCollection } from '@/src/domain/browse/collection-identity';
import type { CollectionDetails } from '@/src/domain/catalog/collection-summary';
import type { TrackSummary } from '@/src/domain/track';
import type { PagedItems } from '@/src/hooks/browse/use-paged-list';
import { SelectionContext, useSelection } from '@/src/hooks/browse/use-selection';
import { useTrackSelectionSource } from '@/src/hooks/browse/use-selection-sources';
import { usePrioritizedArtFetch } from '@/src/hooks/use-prioritized-art-fetch';

import { ArtistAlbums } from './artist-albums';
import { DetailHeader } from './detail-header';
import type { DetailLayout } from './detail-layout';
import { DetailSkeleton } from './detail-skeleton';
import { DetailTopBar } from './detail-top-bar';
import { EmptyPlaylistState } from './empty-playlist-state';
import { useEdgeToEdgeStyle } from './use-edge-to-edge-style';

interface DetailContentProps {
	readonly details: CollectionDetails;
	readonly tracks: PagedItems<TrackSummary>;
	readonly layout: DetailLayout;
	readonly onBack?: () => void;
}

export function DetailContent({
	details,
	tracks,
	layout,
	onBack,
}: DetailContentProps): ReactElement {
	const { collection, name } = details;
	const { collapseOffset, paddingHorizontal, topBarHeight } = layout;
	const selection = useSelection(useTrackSelectionSource(collection));
	const edgeToEdgeStyle = useEdgeToEdgeStyle();
	const scrollOffset = useSharedValue(0);
	usePrioritizedArtFetch(collection.kind === 'album' ? collection.albumKey : null);

	const backdropStyle = useAnimatedStyle(() => ({
		opacity: Math.max(1 - scrollOffset.get() / collapseOffset, 0),
	}));

	const header = (
		<>
			<DetailHeader summary={details} layout={layout} />
			{isArtistCollection(collection) && (
				<>
					<ArtistAlbums artist={details} />
					<SectionHeading title="Songs" />
				</>
			)}
		</>
	);
	const emptyState = (
		<View style={[styles.emptyState, { paddingTop: layout.paddingTop }]}>
			{details.trackCount === 0 && <EmptyPlaylistState collection={collection} name={name} />}
		</View>
	);

	return (
		<SelectionContext value={selection}>
			<Animated.View style={[edgeToEdgeStyle, backdropStyle]}>
				<TintedBackdrop height={layout.backdropHeight} />
			</Animated.View>
			<DetailTopBar
				summary={details}
				layout={layout}
				scrollOffset={scrollOffset}
				selection={selection}
				onBack={onBack}
			/>
			<TrackList
				testID="detail-list"
				list={tracks}
				source={details}
				album={collection.kind === 'album' ? details : undefined}
				header={header}
				emptyState={emptyState}
				loadingState={<DetailSkeleton layout={layout} />}
				contentStyle={{ paddingHorizontal }}
				topInset={topBarHeight}
				onScroll={(offset) => scrollOffset.set(offset)}
			/>
		</SelectionContext>
	);
}

const styles = StyleSheet.create({
	emptyState: { flex: 1 },
});
