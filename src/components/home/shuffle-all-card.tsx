import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { Artwork } from '@/src/components/ui/artwork';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import type { HomeSections } from '@/src/domain/catalog/home-sections';
import { formatCount } from '@/src/domain/format';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { useWindowClass } from '@/src/hooks/use-window-class';

const COVER_COUNT = 3;
const COVER_SIZE = 36;

interface ShuffleAllCardProps {
	readonly sections: HomeSections;
}

export function ShuffleAllCard({ sections }: ShuffleAllCardProps): ReactElement {
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();
	const { playCollection } = usePlayActions();
	const albums = sections.suggestedAlbums
		.filter(({ artPaths }) => artPaths.length > 0)
		.slice(-COVER_COUNT);
	const covers = (
		<View style={styles.covers}>
			{albums.map(({ key, name, artPaths }) => (
				<Artwork
					key={key}
					artPath={artPaths[0] ?? null}
					name={name}
					size={COVER_SIZE}
					shape="circle"
					style={[styles.cover, { borderColor: colors.surfaceContainer }]}
				/>
			))}
		</View>
	);

	return (
		<ListRow
			title="Shuffle all"
			subtitle={formatCount(sections.trackCount, 'song')}
			leading={<IconBadge icon="shuffle-variant" tone="primary" />}
			trailing={!hasLargeText && covers}
			onPress={() => playCollection(ALL_TRACKS, { isShuffled: true })}
			style={[styles.card, { backgroundColor: colors.surfaceContainer }]}
		/>
	);
}

const styles = StyleSheet.create({
	card: {
		marginHorizontal: SPACING.lg,
		marginTop: SPACING.md,
		borderRadius: RADIUS.group,
		overflow: 'hidden',
	},
	covers: { flexDirection: 'row' },
	cover: { marginLeft: -SPACING.md, borderWidth: 2 },
});
