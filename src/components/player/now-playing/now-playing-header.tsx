import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { AppText } from '@/src/components/ui/app-text';
import { IconButton } from '@/src/components/ui/icon-button';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { Touchable } from '@/src/components/ui/touchable';
import type { CollectionRef, NamedCollection } from '@/src/domain/collection';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';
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

interface PlaybackSource {
	readonly caption: string;
	readonly name: string;
	/** Absent unless the source has a detail screen. */
	readonly collection?: CollectionRef;
}

function getSource(track: PlayerTrack, context: NamedCollection | null): PlaybackSource {
	if (track.id === null) return { caption: DEFAULT_CAPTION, name: 'Another app' };
	if (context === null) return { caption: DEFAULT_CAPTION, name: 'Your queue' };
	const caption = CAPTIONS[context.collection.kind];
	return caption ? { ...context, caption } : { caption: DEFAULT_CAPTION, name: context.name };
}

interface NowPlayingHeaderProps {
	readonly track: PlayerTrack;
	readonly onOptionsPress: () => void;
}

export function NowPlayingHeader({ track, onOptionsPress }: NowPlayingHeaderProps): ReactElement {
	const context = usePlayerState((state) => state.context);
	const openCollection = useOpenCollection();
	const { caption, name, collection } = getSource(track, context);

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
			<Touchable
				accessibilityRole={collection ? 'link' : 'text'}
				onPress={collection && (() => openCollection(collection))}
				style={styles.source}
			>
				<AppText {...TEXT_PROPS} variant="bodySmall" color="onSurfaceVariant">
					{caption}
				</AppText>
				<AppText {...TEXT_PROPS} variant="titleSmall">
					{name}
				</AppText>
			</Touchable>
		</ScreenHeader>
	);
}

const styles = StyleSheet.create({
	source: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: RADIUS.card },
});
