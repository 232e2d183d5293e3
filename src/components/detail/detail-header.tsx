import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE, type TextVariant } from '@/lib/theme/typography';
import { CollectionArtwork } from '@/src/components/browse/collection-artwork';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';

import type { DetailLayout } from './detail-layout';
import { DetailSubtitle } from './detail-subtitle';

const MAX_LARGE_TITLE_LENGTH = 24;
const MAX_MEDIUM_TITLE_LENGTH = 40;

function getTitleVariant(title: string, hasLargeTitle: boolean): TextVariant {
	if (title.length > MAX_MEDIUM_TITLE_LENGTH) return 'headlineMedium';
	return hasLargeTitle && title.length <= MAX_LARGE_TITLE_LENGTH
		? 'displayLarge'
		: 'displaySmall';
}

interface DetailHeaderProps {
	readonly summary: CollectionSummary;
	readonly layout: DetailLayout;
}

export function DetailHeader({ summary, layout }: DetailHeaderProps): ReactElement {
	const { collection, name } = summary;
	const { isHorizontal, artworkSize, paddingTop } = layout;
	const { playCollection } = usePlayActions();
	const handlePlay = (isShuffled: boolean): void =>
		playCollection({ collection, name }, { isShuffled });

	return (
		<View style={[styles.header, isHorizontal && styles.horizontalHeader, { paddingTop }]}>
			<CollectionArtwork summary={summary} size={artworkSize} style={styles.artwork} />
			<View style={isHorizontal ? styles.textBesideArtwork : styles.textBelowArtwork}>
				<AppText
					accessibilityRole="header"
					variant={getTitleVariant(name, layout.hasLargeTitle)}
					isCentered={!isHorizontal}
					numberOfLines={3}
					style={isHorizontal && styles.titleBesideArtwork}
					maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
				>
					{name}
				</AppText>
				<DetailSubtitle summary={summary} isCentered={!isHorizontal} />
				{summary.trackCount > 0 && (
					<View style={[styles.buttons, !isHorizontal && styles.centeredButtons]}>
						<Button label="Play" icon="play" onPress={() => handlePlay(false)} />
						<Button
							label="Shuffle"
							icon="shuffle-variant"
							variant="tonal"
							onPress={() => handlePlay(true)}
						/>
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		alignItems: 'center',
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.md,
	},
	horizontalHeader: {
		flexDirection: 'row',
		alignItems: 'flex-end',
		gap: SPACING.xl,
		paddingBottom: SPACING.lg,
	},
	artwork: { boxShadow: SHADOW.artwork },
	textBesideArtwork: { flex: 1 },
	titleBesideArtwork: { marginRight: SPACING.xxl },
	textBelowArtwork: { alignSelf: 'stretch' },
	buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.lg },
	centeredButtons: { justifyContent: 'center' },
});
