import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { TrackRow } from '@/src/components/browse/track-row';
import { TrackArtwork } from '@/src/components/player/track-artwork';
import { AppText } from '@/src/components/ui/app-text';
import type { ButtonAction } from '@/src/components/ui/button';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Touchable } from '@/src/components/ui/touchable';
import { toTrackCollection } from '@/src/domain/browse/collection-identity';
import { SMART_PLAYLIST_NAMES } from '@/src/domain/catalog/smart-playlists';
import type { NamedCollection, SmartRule } from '@/src/domain/collection';
import { UNKNOWN_ARTIST, type TrackSummary } from '@/src/domain/track';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';

import { Carousel } from './carousel';

const TRACK_CARD_WIDTH = 112;
const MOST_PLAYED_ROW_COUNT = 5;

interface SmartPlaylistActions {
	readonly seeAllAction: ButtonAction;
	readonly playFromTrack: (startIndex: number, startTrackId: string) => void;
}

function useSmartPlaylistActions(smartRule: SmartRule): SmartPlaylistActions {
	const openCollection = useOpenCollection();
	const { playCollection } = usePlayActions();
	const playlist: NamedCollection = {
		collection: { kind: 'smartPlaylist', smartRule },
		name: SMART_PLAYLIST_NAMES[smartRule],
	};

	return {
		seeAllAction: {
			label: 'See all',
			accessibilityLabel: `See all: ${playlist.name}`,
			onPress: () => openCollection(playlist.collection),
		},
		playFromTrack: (startIndex, startTrackId) =>
			playCollection(playlist, { startIndex, startTrackId }),
	};
}

interface HistorySectionProps {
	/** The first tracks of the section's smart playlist. */
	readonly tracks: readonly TrackSummary[];
}

export function RecentlyPlayedSection({ tracks }: HistorySectionProps): ReactElement {
	const { seeAllAction, playFromTrack } = useSmartPlaylistActions('recentPlayed');
	const { openItemActions } = useItemActions();

	return (
		<Carousel title="Recently played" action={seeAllAction}>
			{tracks.map((track, index) => (
				<Touchable
					key={track.id}
					onPress={() => playFromTrack(index, track.id)}
					onLongPress={() => openItemActions(toTrackCollection(track))}
					style={styles.card}
				>
					<TrackArtwork track={track} size={TRACK_CARD_WIDTH} style={styles.cover} />
					<AppText variant="titleSmall" numberOfLines={1}>
						{track.title}
					</AppText>
					<AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
						{track.artist ?? UNKNOWN_ARTIST}
					</AppText>
				</Touchable>
			))}
		</Carousel>
	);
}

export function MostPlayedSection({ tracks }: HistorySectionProps): ReactElement | null {
	const { seeAllAction, playFromTrack } = useSmartPlaylistActions('top25');
	if (tracks.length === 0) return null;

	return (
		<>
			<SectionHeading title="Most played" action={seeAllAction} />
			{tracks.slice(0, MOST_PLAYED_ROW_COUNT).map((track, index) => (
				<TrackRow
					key={track.id}
					track={track}
					onPress={() => playFromTrack(index, track.id)}
				/>
			))}
		</>
	);
}

const styles = StyleSheet.create({
	card: {
		width: TRACK_CARD_WIDTH,
		borderTopLeftRadius: RADIUS.card,
		borderTopRightRadius: RADIUS.card,
	},
	cover: { marginBottom: SPACING.sm },
});
