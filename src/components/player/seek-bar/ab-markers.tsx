import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { getProgressFraction } from '@/src/components/player/progress-fraction';
import { AppText } from '@/src/components/ui/app-text';
import { usePlayerState, useProgress } from '@/src/hooks/player/use-player-state';

const BADGE_SIZE = 18;
const STEM_WIDTH = 2;
const STEM_OVERHANG = 4;

interface MarkerProps {
	readonly label: string;
	readonly x: number;
	/** Moves the badge off its stem, so that the badges of a short range do not overlap. */
	readonly badgeOffset: number;
}

function Marker({ label, x, badgeOffset }: MarkerProps): ReactElement {
	const backgroundColor = useAppTheme().colors.tertiary;

	return (
		<View style={[styles.marker, { left: x - BADGE_SIZE / 2 }]}>
			<View style={[styles.stem, { backgroundColor }]} />
			<View style={[styles.badge, { backgroundColor, left: badgeOffset }]}>
				<AppText variant="labelSmall" color="onTertiary" allowFontScaling={false}>
					{label}
				</AppText>
			</View>
		</View>
	);
}

interface AbMarkersProps {
	readonly trackWidth: number;
}

export const AbMarkers = memo(function AbMarkers({
	trackWidth,
}: AbMarkersProps): ReactElement | null {
	const { colors } = useAppTheme();
	const abRange = usePlayerState((state) => state.abRange);
	const durationMs = useProgress((progress) => progress.durationMs);
	if (!abRange) return null;

	const startX = trackWidth * getProgressFraction(abRange.startMs, durationMs);
	if (abRange.endMs === null) return <Marker label="A" x={startX} badgeOffset={0} />;

	const rangeWidth = trackWidth * getProgressFraction(abRange.endMs, durationMs) - startX;
	const badgeOffset = Math.max(0, BADGE_SIZE - rangeWidth) / 2;

	return (
		<>
			<View
				style={[
					styles.range,
					{ left: startX, width: rangeWidth, backgroundColor: colors.tertiaryContainer },
				]}
			/>
			<Marker label="A" x={startX} badgeOffset={-badgeOffset} />
			<Marker label="B" x={startX + rangeWidth} badgeOffset={badgeOffset} />
		</>
	);
});

const styles = StyleSheet.create({
	range: { position: 'absolute', top: 0, bottom: 0 },
	marker: {
		position: 'absolute',
		top: -(BADGE_SIZE + STEM_OVERHANG),
		bottom: 0,
		width: BADGE_SIZE,
		alignItems: 'center',
	},
	stem: { position: 'absolute', top: BADGE_SIZE / 2, bottom: 0, width: STEM_WIDTH },
	badge: {
		width: BADGE_SIZE,
		height: BADGE_SIZE,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.full,
	},
});
