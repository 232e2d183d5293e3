import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { HEADER_HEIGHT } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { SelectionBar } from '@/src/components/item-actions/selection-bar';
import { AppText } from '@/src/components/ui/app-text';
import { IconButton } from '@/src/components/ui/icon-button';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import type { Selection } from '@/src/hooks/browse/use-selection';

import type { DetailLayout } from './detail-layout';
import { useEdgeToEdgeStyle } from './use-edge-to-edge-style';

const FADE_DISTANCE = SPACING.xxl;

interface DetailTopBarProps {
	readonly summary: CollectionSummary;
	readonly layout: DetailLayout;
	readonly scrollOffset: SharedValue<number>;
	readonly selection: Selection;
	readonly onBack?: () => void;
}

/** Transparent over the header; gains a background and the title as the list scrolls. */
export function DetailTopBar({
	summary,
	layout,
	scrollOffset,
	selection,
	onBack,
}: DetailTopBarProps): ReactElement {
	const { collapseOffset, topBarHeight } = layout;
	const { openItemActions } = useItemActions();
	const backgroundColor = useAppTheme().colors.surfaceContainerHigh;
	const edgeToEdgeStyle = useEdgeToEdgeStyle();
	const barStyle = [styles.bar, { paddingTop: topBarHeight - HEADER_HEIGHT }];
	const hasActions = summary.trackCount > 0 || summary.collection.kind === 'playlist';

	const backgroundStyle = useAnimatedStyle(() => ({
		opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [0, 1], 'clamp'),
	}));
	const titleStyle = useAnimatedStyle(() => ({
		opacity: interpolate(
			scrollOffset.get() - collapseOffset,
			[0, FADE_DISTANCE],
			[0, 1],
			'clamp'
		),
	}));

	if (selection.isActive) {
		return (
			<View style={barStyle}>
				<View style={[edgeToEdgeStyle, { backgroundColor }]} />
				<SelectionBar selection={selection} />
			</View>
		);
	}

	return (
		<View style={barStyle}>
			<Animated.View style={[edgeToEdgeStyle, { backgroundColor }, backgroundStyle]} />
			<ScreenHeader
				navigationIcon={onBack ? 'back' : 'none'}
				onNavigate={onBack}
				actions={
					hasActions && (
						<IconButton
							icon="dots-vertical"
							color="onSurface"
							accessibilityLabel="More options"
							onPress={() => openItemActions(summary)}
						/>
					)
				}
			>
				<Animated.View aria-hidden style={titleStyle}>
					<AppText
						variant="headlineSmall"
						numberOfLines={1}
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{summary.name}
					</AppText>
				</Animated.View>
			</ScreenHeader>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
});
