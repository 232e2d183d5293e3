import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { AppText } from '@/src/components/ui/app-text';
import { IconButton } from '@/src/components/ui/icon-button';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import type { CollectionRef, NamedCollection } from '@/src/domain/collection';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { usePlayerState } from '@/src/hooks/player/use-player-state';

const DEFAULT_CAPTION = 'Playing from';

const CAPTIONS: Partial<Record<CollectionRef['kind'], string>> = {
	album: 'Playing from album',
	artist: 'Playing from artist',
	albumArtist: 'Playing from artist',
	genre: 'Playing from genre',
	directory: 'Playing from folder',
	playlist: 'Playing from playlist',
	smartPlaylist: 'Playing from playlist',
};

const TEXT_PROPS = {
	isCentered: true,
	numberOfLines: 1,
	maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
};

function getSourceLabel(
	track: PlayerTrack,
	context: NamedCollection | null
): { caption: string; name: string } {
	if (track.id === null) return { caption: DEFAULT_CAPTION, name: 'Another app' };
	if (context === null) return { caption: DEFAULT_CAPTION, name: 'Your queue' };
	return { caption: CAPTIONS[context.collection.kind] ?? DEFAULT_CAPTION, name: context.name };
}

interface NowPlayingHeaderProps {
	readonly track: PlayerTrack;
	readonly onOptionsPress: () => void;
}

export function NowPlayingHeader({ track, onOptionsPress }: NowPlayingHeaderProps): ReactElement {
	const context = usePlayerState((state) => state.context);
	const { caption, name } = getSourceLabel(track, context);

	return (
		<ScreenHeader
			navigationIcon="down"
			actions={
				<IconButton
					icon="dots-vertical"
					accessibilityLabel="Player options"
					color="onSurface"
					onPress={onOptionsPress}
				/>
			}
		>
			<View accessible>
				<AppText {...TEXT_PROPS} variant="bodySmall" color="onSurfaceVariant">
					{caption}
				</AppText>
				<AppText {...TEXT_PROPS} variant="titleSmall">
					{name}
				</AppText>
			</View>
		</ScreenHeader>
	);
}
