import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '@/lib/theme/colors';
import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { TrackArtwork } from '@/src/components/player/track-artwork';
import type { ReorderRowControls } from '@/src/components/reorder/reorder-row';
import { Icon } from '@/src/components/ui/icon';
import { ListRow } from '@/src/components/ui/list-row';
import { joinDetails } from '@/src/domain/format';
import type { QueueRow } from '@/src/domain/playback/player-state';
import { UNKNOWN_ARTIST } from '@/src/domain/track';

interface QueueListRowProps extends ReorderRowControls {
	readonly row: QueueRow;
	readonly isCurrent: boolean;
}

export function QueueListRow({
	row: { track, isAvailable },
	isCurrent,
	...rowProps
}: QueueListRowProps): ReactElement {
	const { colors } = useAppTheme();
	const subtitle = joinDetails([!isAvailable && 'Unavailable', track.artist ?? UNKNOWN_ARTIST]);

	return (
		<View>
			{isCurrent && (
				<View style={[styles.highlight, { backgroundColor: colors.primaryContainer }]} />
			)}
			<ListRow
				{...rowProps}
				testID="queue-row"
				accessibilityLabel={`${isCurrent ? 'Current song: ' : ''}${track.title}, ${subtitle}`}
				title={track.title}
				subtitle={subtitle}
				subtitleIcon={track.source === 'cloud' ? 'cloud-outline' : undefined}
				leading={
					<TrackArtwork
						track={track}
						size={THUMBNAIL_SIZE}
						style={!isAvailable && styles.unavailable}
					/>
				}
				trailing={isCurrent && <Icon name="poll" size={20} color="onPrimaryContainer" />}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	highlight: {
		position: 'absolute',
		top: 0,
		right: SPACING.xs,
		bottom: 0,
		left: SPACING.xs,
		borderRadius: RADIUS.group,
	},
	unavailable: { opacity: DISABLED_OPACITY },
});
