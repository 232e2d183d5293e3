import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE, type TextVariant } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { CollectionArtwork } from '@/src/components/browse/collection-artwork';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';

import type { DetailLayout } from './detail-layout';
import { DetailSubtitle } from './detail-subtitle';

const MAX_LARGE_TITLE_LENGTH = 24;
const MAX_MEDIUM_TITLE_LENGTH = 40;
const MIN_SUBTITLE_WIDTH = 112;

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
	const { colors } = useAppTheme();
	const { playCollection } = usePlayActions();
	const handlePlay = (isShuffled: boolean): void =>
		playCollection({ collection, name }, { isShuffled });

	if (layout.isShort && !layout.isWide) {
		return (
			<>
				<IconButton
					icon="play"
					color="onPrimary"
					accessibilityLabel="Play"
					onPress={() => handlePlay(false)}
					style={{ backgroundColor: colors.primary }}
				/>
				<IconButton
					icon="shuffle-variant"
					color="onSecondaryContainer"
					accessibilityLabel="Shuffle"
					onPress={() => handlePlay(true)}
					style={{ backgroundColor: colors.secondaryContainer }}
				/>
			</>
		);
	}
	return (
		<>
			<Button label="Play" icon="play" onPress={() => handlePlay(false)} />
			<Button
				label="Shuffle"
				icon="shuffle-variant"
				variant="tonal"
				onPress={() => handlePlay(true)}
			/>
		</>
	);
}

function SubtitleAndButtons({ summary, layout }: DetailHeaderProps): ReactElement {
	const { isShort, isHorizontal } = layout;
	const flexBasis = MIN_SUBTITLE_WIDTH * useWindowDimensions().fontScale;

	return (
		<View style={isShort ? styles.shortDetails : styles.details}>
			<View style={isShort && [styles.shortSubtitle, { flexBasis }]}>
				<DetailSubtitle summary={summary} isCentered={!isHorizontal} />
			</View>
			<View
				style={[
					styles.buttons,
					isShort && styles.shortButtons,
					!isHorizontal && styles.centeredButtons,
				]}
			>
				<PlayButtons summary={summary} layout={layout} />
			</View>
		</View>
	);
}

export function DetailHeader({ summary, layout }: DetailHeaderProps): ReactElement {
	const { isShort, isHorizontal, artworkSize, paddingTop, headerMargin } = layout;
	const paddingBottom = isShort ? SPACING.xs : SPACING.md;

	return (
		<View style={{ paddingTop, paddingBottom, paddingHorizontal: headerMargin }}>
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
					<SubtitleAndButtons summary={summary} layout={layout} />
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { alignItems: 'center', gap: SPACING.md },
	horizontalSummary: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
	shortSummary: { alignItems: 'center', gap: SPACING.md },
	artwork: { boxShadow: SHADOW.artwork },
	textBesideArtwork: { flex: 1 },
	titleBesideArtwork: { marginRight: SPACING.xxl },
	textBelowArtwork: { alignSelf: 'stretch' },
	details: { gap: SPACING.lg },
	shortDetails: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
	shortSubtitle: { flexGrow: 1, flexShrink: 1 },
	buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
	// The padding keeps the buttons below the top bar, which takes the touches over it.
	shortButtons: { gap: SPACING.sm, paddingTop: SPACING.xs },
	centeredButtons: { justifyContent: 'center' },
});
