import type { ReactElement } from 'react';

import { formatCollectionSubtitle } from '@/src/domain/browse/item-subtitle';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { UNKNOWN_ALBUM, UNKNOWN_ARTIST } from '@/src/domain/track';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useCurrentTrack, useIsPlaying } from '@/src/hooks/player/use-player-state';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { HeroCard } from './hero-card';

function ResumeCard({ track }: { readonly track: PlayerTrack }): ReactElement {
	const navigation = useAppNavigation();
	const isPlaying = useIsPlaying();
	const { togglePlayback } = usePlayerControls();
	const isCloud = track.id !== null && track.source === 'cloud';

	return (
		<HeroCard
			caption={isPlaying ? 'Now playing' : 'Continue listening'}
			title={track.title}
			subtitle={track.artist ?? UNKNOWN_ARTIST}
			subtitleIcon={isCloud ? 'cloud-outline' : undefined}
			artPath={track.artPath}
			albumName={track.album ?? UNKNOWN_ALBUM}
			playAction={{
				icon: isPlaying ? 'pause' : 'play',
				label: `${isPlaying ? 'Pause' : 'Resume'} ${track.title}`,
				onPress: togglePlayback,
			}}
			onPress={() => navigation.navigate('NowPlaying')}
		/>
	);
}

function FeaturedAlbumCard({ album }: { readonly album: CollectionSummary }): ReactElement {
	const openCollection = useOpenCollection();
	const { openItemActions } = useItemActions();
	const { playCollection } = usePlayActions();

	return (
		<HeroCard
			caption="Album of the day"
			title={album.name}
			subtitle={formatCollectionSubtitle(album)}
			subtitleIcon={album.isCloud ? 'cloud-outline' : undefined}
			artPath={album.artPaths[0] ?? null}
			albumName={album.name}
			playAction={{
				icon: 'play',
				label: `Play ${album.name}`,
				onPress: () => playCollection(album, { isShuffled: false }),
			}}
			onPress={() => openCollection(album.collection)}
			onLongPress={() => openItemActions(album)}
		/>
	);
}

interface HomeHeroProps {
	/** Shown while there is nothing to resume. */
	readonly featuredAlbum: CollectionSummary | undefined;
}

export function HomeHero({ featuredAlbum }: HomeHeroProps): ReactElement | null {
	const currentTrack = useCurrentTrack();
	if (currentTrack) return <ResumeCard track={currentTrack} />;

	return featuredAlbum ? <FeaturedAlbumCard album={featuredAlbum} /> : null;
}
