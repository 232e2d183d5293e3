import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { ColorScheme } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/spacing';
import { UNKNOWN_ARTIST } from '@/src/domain/track';
import type { WidgetTrack } from '@/src/domain/widget/widget-snapshot';

import { WidgetArtwork } from './widget-artwork';
import { OPEN_NOW_PLAYING_CLICK } from './widget-clicks';
import { WidgetControls } from './widget-controls';
import type { WidgetLayout } from './widget-layout';
import { WidgetText } from './widget-text';

interface WidgetHeaderProps {
	readonly track: WidgetTrack;
	readonly isPlaying: boolean;
	readonly layout: WidgetLayout;
	readonly colors: ColorScheme;
}

export function WidgetHeader({
	track,
	isPlaying,
	layout,
	colors,
}: WidgetHeaderProps): ReactElement {
	const { isStacked } = layout;
	const artist = track.artist ?? UNKNOWN_ARTIST;
	const color = colors.onPrimaryContainer;

	return (
		<FlexWidget style={{ ...styles.header, paddingVertical: layout.verticalPadding }}>
			{layout.hasArt && (
				<WidgetArtwork artPath={track.artPath} size={layout.artSize} colors={colors} />
			)}
			<FlexWidget style={{ ...styles.body, flexDirection: isStacked ? 'column' : 'row' }}>
				<FlexWidget
					{...OPEN_NOW_PLAYING_CLICK}
					accessibilityLabel={`Now playing: ${track.title}, ${artist}`}
					style={isStacked ? styles.stackedTitles : styles.inlineTitles}
				>
					<WidgetText
						text={track.title}
						variant={isStacked ? 'headlineSmall' : 'titleMedium'}
						color={color}
					/>
					<WidgetText
						text={artist}
						variant={isStacked ? 'bodyMedium' : 'bodySmall'}
						color={color}
					/>
				</FlexWidget>
				<WidgetControls isPlaying={isPlaying} layout={layout} colors={colors} />
			</FlexWidget>
		</FlexWidget>
	);
}

const styles = {
	header: {
		width: 'match_parent',
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: SPACING.xs,
	},
	body: { flex: 1, width: 0, alignItems: 'center' },
	inlineTitles: {
		flex: 1,
		width: 0,
		paddingLeft: SPACING.md,
		paddingRight: SPACING.xs,
		paddingVertical: SPACING.sm,
	},
	stackedTitles: {
		width: 'match_parent',
		alignItems: 'center',
		paddingHorizontal: SPACING.md,
		paddingBottom: SPACING.sm,
	},
} satisfies Record<string, FlexWidgetStyle>;
