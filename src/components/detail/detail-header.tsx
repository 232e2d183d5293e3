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

function getTitleVariant(title: string, { isShort, isHorizontal }: DetailLayout): TextVariant {
	const isLongTitle = title.length > MAX_LARGE_TITLE_LENGTH;
	if (isShort) return isLongTitle ? 'headlineSmall' : 'headlineMedium';
	if (title.length > MAX_MEDIUM_TITLE_LENGTH) return 'headlineMedium';
	return isHorizontal && !isLongTitle ? 'displayLarge' : 'displaySmall';
}

interface DetailHeaderProps {
	readonly summary: CollectionSummary;
	readonly layout: DetailLayout;
}

function PlayButtons({ summary, layout }: DetailHeaderProps): ReactElement {
	const { collection, name } = summary;
	const { playCollection } = usePlayActions();
	const handlePlay = (isShuffled: boolean): void =>
		playCollection({ collection, name }, { isShuffled });

	return (
		<View style={[styles.buttons, !layout.isHorizontal && styles.centeredButtons]}>
			<Button label="Play" icon="play" onPress={() => handlePlay(false)} />
			<Button
				label="Shuffle"
				icon="shuffle-variant"
				variant="tonal"
				onPress={() => handlePlay(true)}
			/>
		</View>
	);
}

export function DetailHeader({ summary, layout }: DetailHeaderProps): ReactElement {
	const { isWide, isShort, isHorizontal, artworkSize, paddingTop } = layout;
	const buttons = <PlayButtons summary={summary} layout={layout} />;

	return (
		<View style={[styles.header, { paddingTop }]}>
			<View
				style={[
					styles.summary,
					isHorizontal && styles.horizontalSummary,
					isShort && styles.shortSummary,
				]}
			>
				<CollectionArtwork summary={summary} size={artworkSize} style={styles.artwork} />
				<View style={isHorizontal ? styles.textBesideArtwork : styles.textBelowArtwork}>
					<AppText
						accessibilityRole="header"
						variant={getTitleVariant(summary.name, layout)}
						isCentered={!isHorizontal}
						numberOfLines={isShort ? 2 : 3}
						style={isHorizontal && styles.titleBesideArtwork}
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{summary.name}
					</AppText>
					<DetailSubtitle summary={summary} isCentered={!isHorizontal} />
					{!isShort && buttons}
				</View>
				{isShort && isWide && buttons}
			</View>
			{isShort && !isWide && buttons}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
	summary: { alignItems: 'center', gap: SPACING.md },
	horizontalSummary: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
	shortSummary: { alignItems: 'center', gap: SPACING.lg },
	artwork: { boxShadow: SHADOW.artwork },
	textBesideArtwork: { flex: 1 },
	titleBesideArtwork: { marginRight: SPACING.xxl },
	textBelowArtwork: { alignSelf: 'stretch' },
	buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.lg },
	centeredButtons: { justifyContent: 'center' },
});
