import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { formatCount, formatNumber, formatTotalDuration, joinDetails } from '@/src/domain/format';
import { usePlayerState, useProgress } from '@/src/hooks/player/use-player-state';
import { useUpcomingDurationMs } from '@/src/hooks/queue/use-queue';

export function QueueSummary(): ReactElement {
	const { currentIndex, currentItemId, itemCount, isShuffled } = usePlayerState((state) => state);
	const upcomingMs = useUpcomingDurationMs();
	const remainingTime = useProgress(({ positionMs, durationMs }) =>
		upcomingMs === undefined
			? null
			: `${formatTotalDuration(upcomingMs + durationMs - positionMs)} left`
	);
	const position = `${formatNumber(currentIndex + 1)} of ${formatNumber(itemCount)}`;
	const details =
		currentItemId === null ? [formatCount(itemCount, 'song')] : [position, remainingTime];

	return (
		<AppText color="onSurfaceVariant" style={styles.summary}>
			{joinDetails([...details, isShuffled && 'Shuffled'])}
		</AppText>
	);
}

const styles = StyleSheet.create({
	summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
