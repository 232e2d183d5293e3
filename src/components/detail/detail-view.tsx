import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkThemeProvider } from '@/src/components/shell/artwork-theme-provider';
import { ErrorState } from '@/src/components/ui/error-state';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import type { CollectionRef } from '@/src/domain/collection';
import { useTrackList } from '@/src/hooks/browse/use-catalog-lists';
import { useCollectionDetails } from '@/src/hooks/browse/use-collection-details';
import { CurrentCollectionContext } from '@/src/hooks/browse/use-open-collection';
import { useSuccessorAlbum } from '@/src/hooks/browse/use-successor-album';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { DetailContent } from './detail-content';
import { getDetailLayout } from './detail-layout';
import { DetailSkeleton } from './detail-skeleton';
import { MissingCollectionState } from './missing-collection-state';

interface DetailViewProps {
	readonly collection: CollectionRef;
	readonly width: number;
	/** The height of the status bar, when the view is drawn under it. */
	readonly topInset?: number;
	/** Wraps the content in a screen or a pane, which is rendered in the artwork's theme. */
	readonly renderContainer: (content: ReactNode) => ReactElement;
	readonly onBack?: () => void;
	/** Called when `collection` ceases to exist. `successor` is its replacement after a tag edit. */
	readonly onMissing: (successor: CollectionRef | null) => void;
}

/** Keeps its scroll position and selection, so it needs a `key` that identifies `collection`. */
export function DetailView({
	collection,
	width,
	topInset = 0,
	renderContainer,
	onBack,
	onMissing,
}: DetailViewProps): ReactElement {
	const { height } = useWindowClass();
	const { data: details, error, refetch } = useCollectionDetails(collection);
	const tracks = useTrackList(collection);
	const successor = useSuccessorAlbum(collection, details === null);
	const layout = getDetailLayout({ width, height, topInset, hasBackButton: Boolean(onBack) });

	const reportMissing = useEffectEvent(onMissing);
	useEffect(() => {
		if (successor !== undefined) reportMissing(successor);
	}, [successor]);

	const handleRetry = (): void => {
		void refetch();
		tracks.reloadItems();
	};

	const renderFallback = (): ReactElement => {
		if (details === undefined && !error) return <DetailSkeleton layout={layout} />;
		return (
			<View style={[styles.fallback, { paddingTop: layout.topBarHeight }]}>
				{error ? (
					<ErrorState
						title="Couldn't load this page"
						error={error}
						onRetry={handleRetry}
					/>
				) : (
					<MissingCollectionState kind={collection.kind} onBack={onBack} />
				)}
			</View>
		);
	};

	const renderContent = (): ReactElement => {
		if (details) {
			return (
				<DetailContent details={details} tracks={tracks} layout={layout} onBack={onBack} />
			);
		}
		return (
			<>
				{onBack && (
					<View style={[styles.backButton, { top: topInset }]}>
						<ScreenHeader onNavigate={onBack} />
					</View>
				)}
				{renderFallback()}
			</>
		);
	};

	return (
		<CurrentCollectionContext value={collection}>
			<ArtworkThemeProvider artPath={details?.artPaths[0]}>
				{renderContainer(renderContent())}
			</ArtworkThemeProvider>
		</CurrentCollectionContext>
	);
}

const styles = StyleSheet.create({
	fallback: { flex: 1 },
	backButton: { position: 'absolute', zIndex: 1 },
});
