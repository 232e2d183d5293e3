import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { EmptyState } from '@/src/components/ui/empty-state';
import { toTrackCollection } from '@/src/domain/browse/collection-identity';
import { parseLyrics } from '@/src/domain/lyrics/parse-lyrics';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { SyncedLyrics } from './synced-lyrics';

interface LyricsContentProps {
	readonly track: PlayerTrack;
}

function NoLyricsState({ track }: LyricsContentProps): ReactElement {
	const navigation = useAppNavigation();
	const action =
		track.id !== null && track.source === 'local'
			? {
					label: 'Add lyrics',
					onPress: () => navigation.navigate('TagEditor', toTrackCollection(track)),
				}
			: undefined;

	return (
		<EmptyState
			icon="text"
			title="No embedded lyrics"
			message="Lyrics saved in a song's tags appear here."
			action={action}
		/>
	);
}

export function LyricsContent({ track }: LyricsContentProps): ReactElement {
	const lyrics = useMemo(() => parseLyrics(track.embeddedLyrics), [track.embeddedLyrics]);
	if (lyrics.kind === 'none') return <NoLyricsState track={track} />;
	if (lyrics.kind === 'synced') return <SyncedLyrics lines={lyrics.lines} />;

	return (
		<ScrollView fadingEdgeLength={SPACING.xxl} contentContainerStyle={styles.plainContent}>
			{lyrics.text.split('\n').map((line, index) => (
				<AppText key={index} variant="titleLarge" style={line === '' && styles.blankLine}>
					{line}
				</AppText>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	// The gap tells a new line from the continuation of a wrapped one.
	plainContent: { gap: SPACING.md, padding: SPACING.xl },
	blankLine: { height: SPACING.md },
});
