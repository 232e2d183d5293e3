import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { formatSleepTimer, MS_PER_MINUTE } from '@/src/components/player/player-labels';
import { Button } from '@/src/components/ui/button';
import { Sheet } from '@/src/components/ui/sheet';
import { SheetAction } from '@/src/components/ui/sheet-action';
import type { SleepTimer } from '@/src/domain/playback/sleep-timer';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useSleepTimer } from '@/src/hooks/player/use-player-state';

const DURATIONS_MIN = [5, 15, 30, 45, 60, 90];
const MIN_BUTTON_WIDTH = 104;

export function describeSleepTimer(timer: SleepTimer | null): string {
	if (timer === null) return 'Off';
	return timer.kind === 'endOfTrack'
		? 'Pauses after this song'
		: `Pauses in ${formatSleepTimer(timer)}`;
}

interface SleepTimerSheetProps {
	readonly isVisible: boolean;
	readonly onDismiss: () => void;
}

export function SleepTimerSheet({ isVisible, onDismiss }: SleepTimerSheetProps): ReactElement {
	const { setSleepTimer } = usePlayerControls();
	const isRunning = useSleepTimer((timer) => timer !== null);
	const description = useSleepTimer(describeSleepTimer);

	const handleSelect = (timer: SleepTimer | null): void => {
		onDismiss();
		void setSleepTimer(timer);
	};

	return (
		<Sheet isVisible={isVisible} onDismiss={onDismiss} title="Sleep timer">
			<View style={styles.durations}>
				{DURATIONS_MIN.map((minutes) => (
					<Button
						key={minutes}
						label={`${minutes} min`}
						variant="tonal"
						onPress={() =>
							handleSelect({ kind: 'duration', remainingMs: minutes * MS_PER_MINUTE })
						}
						style={styles.duration}
					/>
				))}
			</View>
			<SheetAction
				icon="music-note"
				label="End of song"
				onPress={() => handleSelect({ kind: 'endOfTrack' })}
			/>
			{isRunning && (
				<SheetAction
					icon="timer-off-outline"
					label="Turn off timer"
					description={description}
					onPress={() => handleSelect(null)}
				/>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	durations: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	duration: { flexGrow: 1, flexBasis: '30%', minWidth: MIN_BUTTON_WIDTH },
});
