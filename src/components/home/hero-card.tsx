import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { ArtworkThemeProvider } from '@/src/components/shell/artwork-theme-provider';
import { AppText } from '@/src/components/ui/app-text';
import { Artwork } from '@/src/components/ui/artwork';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { RecordDisc } from '@/src/components/ui/record-disc';
import { Scallop } from '@/src/components/ui/scallop';
import { Subtitle } from '@/src/components/ui/subtitle';
import { Touchable } from '@/src/components/ui/touchable';
import { useWindowClass } from '@/src/hooks/use-window-class';

const COVER_SIZE = 156;
const SMALL_COVER_SIZE = 112;
const DISC_SIZE_RATIO = 0.94;
const DISC_OVERLAP_RATIO = 0.4;
const PLAY_BUTTON_SIZE = 64;
const CARD_PADDING = 20;

interface HeroCardProps {
	readonly caption: string;
	readonly title: string;
	readonly subtitle: string;
	readonly subtitleIcon?: IconName;
	readonly artPath: string | null;
	/** Determines the colors of the cover's placeholder. */
	readonly albumName: string;
	readonly playAction: {
		readonly icon: IconName;
		readonly label: string;
		readonly onPress: () => void;
	};
	readonly onPress: () => void;
	readonly onLongPress?: () => void;
}

function HeroCardContent({
	caption,
	title,
	subtitle,
	subtitleIcon,
	artPath,
	albumName,
	playAction,
	onPress,
	onLongPress,
}: HeroCardProps): ReactElement {
	const { dark, colors } = useAppTheme();
	const { isTwoPane, isTall, hasNarrowPanes } = useWindowClass();
	const coverSize = isTall && !hasNarrowPanes ? COVER_SIZE : SMALL_COVER_SIZE;
	const discColors = dark
		? { color: colors.surfaceContainerLowest, labelColor: colors.primary }
		: { color: colors.onSurface, labelColor: colors.inversePrimary };

	return (
		<LinearGradient
			colors={[colors.primaryContainer, colors.surfaceContainerHigh]}
			locations={[0.25, 1]}
			start={[0, 0]}
			end={[1, 1]}
			style={styles.card}
		>
			<Touchable
				onPress={onPress}
				onLongPress={onLongPress}
				style={[styles.content, isTwoPane && styles.wideContent]}
			>
				<View style={styles.artwork}>
					<RecordDisc size={coverSize * DISC_SIZE_RATIO} {...discColors} />
					<Artwork
						artPath={artPath}
						name={albumName}
						size={coverSize}
						style={[styles.cover, { marginRight: -coverSize * DISC_OVERLAP_RATIO }]}
					/>
				</View>
				<View style={[styles.text, isTwoPane && styles.wideText]}>
					<AppText
						variant="labelLarge"
						color="primary"
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{caption}
					</AppText>
					<AppText
						variant={isTwoPane && !hasNarrowPanes ? 'displayMedium' : 'headlineLarge'}
						numberOfLines={2}
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{title}
					</AppText>
					<Subtitle text={subtitle} icon={subtitleIcon} />
				</View>
			</Touchable>
			<Touchable
				accessibilityLabel={playAction.label}
				onPress={playAction.onPress}
				style={[styles.playButton, isTwoPane && styles.widePlayButton]}
			>
				<Scallop size={PLAY_BUTTON_SIZE} color={colors.primary}>
					<Icon name={playAction.icon} size={32} color="onPrimary" />
				</Scallop>
			</Touchable>
		</LinearGradient>
	);
}

export function HeroCard(props: HeroCardProps): ReactElement {
	return (
		<ArtworkThemeProvider artPath={props.artPath}>
			<HeroCardContent {...props} />
		</ArtworkThemeProvider>
	);
}

const styles = StyleSheet.create({
	card: {
		marginTop: SPACING.sm,
		marginHorizontal: SPACING.lg,
		borderRadius: RADIUS.sheet,
		overflow: 'hidden',
	},
	content: { gap: SPACING.lg, padding: CARD_PADDING, paddingTop: SPACING.xl },
	wideContent: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xl,
		padding: SPACING.xl,
	},
	artwork: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'center' },
	cover: { boxShadow: SHADOW.artwork },
	text: { paddingRight: PLAY_BUTTON_SIZE + SPACING.sm },
	wideText: { flex: 1 },
	playButton: {
		position: 'absolute',
		right: CARD_PADDING,
		bottom: CARD_PADDING,
		borderRadius: RADIUS.full,
	},
	widePlayButton: { right: SPACING.xl, bottom: '50%', marginBottom: -PLAY_BUTTON_SIZE / 2 },
});
