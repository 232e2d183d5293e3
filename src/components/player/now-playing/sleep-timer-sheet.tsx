import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { describeSleepTimer } from '@/src/components/player/player-labels';
import { Button } from '@/src/components/ui/button';
import type { SheetOption } from '@/src/components/ui/option-sheet';
import { Sheet } from '@/src/components/ui/sheet';
import { SheetAction } from '@/src/components/ui/sheet-action';
import type { SleepTimer } from '@/src/domain/playback/sleep-timer';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useSleepTimer } from '@/src/hooks/player/use-player-state';

const DURATIONS_MIN = [5, 15, 30, 45, 60, 90];
const MIN_BUTTON_WIDTH = 104;

const TIMER_OPTIONS: readonly SheetOption<SleepTimer>[] = [
	...DURATIONS_MIN.map((minuteCount) => ({
		label: `${minuteCount} min`,
		value: { kind: 'duration', remainingMs: minuteCount * millisecondsInMinute } as const,
	})),
	{ label: 'End of song', value: { kind: 'endOfTrack' } },
];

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
			<View style={styles.options}>
				{TIMER_OPTIONS.map(({ label, value }) => (
					<Button
						key={label}
						label={label}
						variant="tonal"
						onPress={() => handleSelect(value)}
						style={[styles.option, value.kind === 'endOfTrack' && styles.fullWidth]}
					/>
				))}
			</View>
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
	options: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	option: { flexGrow: 1, flexBasis: '30%', minWidth: MIN_BUTTON_WIDTH },
	fullWidth: { flexBasis: '100%' },
});
