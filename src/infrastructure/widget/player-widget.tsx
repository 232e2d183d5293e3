import type { ReactElement } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';

import { getColorScheme, type ColorScheme } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { getThemeSeed, isDarkThemeId } from '@/lib/theme/theme-id';
import type { WidgetSnapshot } from '@/src/domain/widget/widget-snapshot';

import { WidgetEmptyState } from './widget-empty-state';
import { WidgetHeader } from './widget-header';
import { getWidgetLayout, type WidgetSize } from './widget-layout';
import { WidgetQueue } from './widget-queue';

/** Given both modes, the launcher follows the system's mode without starting the app. */
export function renderPlayerWidget(
	snapshot: WidgetSnapshot,
	size: WidgetSize
): WidgetRepresentation {
	const { themeId, isSystemModeEnabled, artSeedColor } = snapshot.theme;
	const seedColor = artSeedColor ?? getThemeSeed(themeId).color;
	const renderMode = (isDark: boolean): ReactElement => (
		<PlayerWidget snapshot={snapshot} size={size} colors={getColorScheme(seedColor, isDark)} />
	);

	if (!isSystemModeEnabled) return renderMode(isDarkThemeId(themeId));
	return { light: renderMode(false), dark: renderMode(true) };
}

interface PlayerWidgetProps {
	readonly snapshot: WidgetSnapshot;
	readonly size: WidgetSize;
	readonly colors: ColorScheme;
}

/** The library calls widget components as plain functions: no hooks, fragments or null results. */
function PlayerWidget({ snapshot, size, colors }: PlayerWidgetProps): ReactElement {
	const { track, isPlaying, rows } = snapshot;
	const layout = getWidgetLayout(size);
	const isQueueVisible = track !== null && layout.hasQueue && rows.length > 0;

	return (
		<FlexWidget
			style={{
				width: 'match_parent',
				height: 'match_parent',
				justifyContent: 'center',
				borderRadius: RADIUS.sheet,
				backgroundColor: colors.primaryContainer,
			}}
		>
			{track ? (
				<WidgetHeader track={track} isPlaying={isPlaying} layout={layout} colors={colors} />
			) : (
				<WidgetEmptyState layout={layout} colors={colors} />
			)}
			{isQueueVisible && <WidgetQueue rows={rows} colors={colors} />}
		</FlexWidget>
	);
}
