import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { AppText } from '@/src/components/ui/app-text';
import { formatDuration } from '@/src/domain/format';
import type { AbRange } from '@/src/domain/playback/ab-range';
import { useIsBuffering, usePlayerState } from '@/src/hooks/player/use-player-state';

const LABEL_PROPS = {
	variant: 'labelMedium',
	isTabular: true,
	numberOfLines: 1,
	maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

function formatAbRange({ startMs, endMs }: AbRange): string {
	const start = formatDuration(startMs);
	return endMs === null
		? `A at ${start} · now set B`
		: `Repeating ${start} – ${formatDuration(endMs)}`;
}

interface TimeLabelsProps {
	readonly positionMs: number;
	readonly durationMs: number;
}

export function TimeLabels({ positionMs, durationMs }: TimeLabelsProps): ReactElement {
	const abRange = usePlayerState((state) => state.abRange);
	const isBuffering = useIsBuffering();

	return (
		<View style={styles.labels}>
			<AppText {...LABEL_PROPS} testID="elapsed-time" color="onSurfaceVariant">
				{formatDuration(positionMs)}
			</AppText>
			<AppText
				{...LABEL_PROPS}
				accessibilityLiveRegion="polite"
				color="tertiary"
				isCentered
				style={styles.status}
			>
				{abRange ? formatAbRange(abRange) : isBuffering && 'Loading…'}
			</AppText>
			<AppText {...LABEL_PROPS} color="onSurfaceVariant">
				{formatDuration(durationMs)}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	labels: {
		flexDirection: 'row',
		gap: SPACING.sm,
		marginTop: -SPACING.sm,
		pointerEvents: 'box-none',
	},
	status: { flex: 1 },
});
