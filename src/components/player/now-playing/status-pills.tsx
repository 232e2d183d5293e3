import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { formatSleepTimer, formatSpeed } from '@/src/components/player/player-labels';
import { AppText } from '@/src/components/ui/app-text';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { useSleepTimer } from '@/src/hooks/player/use-player-state';
import { useSetting } from '@/src/hooks/use-settings';

import type { PlayerOverlayName } from './player-overlays';

interface StatusPillProps {
	readonly icon: IconName;
	readonly name: string;
	readonly value: string;
	readonly onPress: () => void;
}

function StatusPill({ icon, name, value, onPress }: StatusPillProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Touchable
			accessibilityLabel={`${name}: ${value}`}
			onPress={onPress}
			style={styles.touchTarget}
		>
			<View style={[styles.pill, { backgroundColor: colors.primary }]}>
				<Icon name={icon} size={16} color="onPrimary" />
				<AppText
					variant="labelMedium"
					color="onPrimary"
					isTabular
					maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
				>
					{value}
				</AppText>
			</View>
		</Touchable>
	);
}

interface StatusPillsProps {
	readonly onOpenOverlay: (name: PlayerOverlayName) => void;
}

/** Shows a running sleep timer and a changed speed. */
export function StatusPills({ onOpenOverlay }: StatusPillsProps): ReactElement {
	const sleepTimerLabel = useSleepTimer(formatSleepTimer);
	const speed = useSetting('playbackSpeed');

	return (
		<View style={styles.pills}>
			{sleepTimerLabel !== null && (
				<StatusPill
					icon="power-sleep"
					name="Sleep timer"
					value={sleepTimerLabel}
					onPress={() => onOpenOverlay('sleepTimer')}
				/>
			)}
			{speed !== 1 && (
				<StatusPill
					icon="speedometer"
					name="Playback speed"
					value={formatSpeed(speed)}
					onPress={() => onOpenOverlay('speed')}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	pills: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'center',
		columnGap: SPACING.xs,
	},
	touchTarget: { height: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: RADIUS.full },
	pill: {
		height: SPACING.xxl,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs,
		paddingLeft: SPACING.sm,
		paddingRight: SPACING.md,
		borderRadius: RADIUS.full,
	},
});
