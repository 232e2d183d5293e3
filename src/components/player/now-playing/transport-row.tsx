import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { TransportButtons } from '@/src/components/player/transport-buttons';
import { IconButton } from '@/src/components/ui/icon-button';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { usePlayerState } from '@/src/hooks/player/use-player-state';

const SELECTED_BACKGROUND_OPACITY = 0.16;

const REPEAT_BUTTONS = {
	off: { icon: 'repeat', accessibilityLabel: 'Repeat off' },
	all: { icon: 'repeat', accessibilityLabel: 'Repeat all' },
	one: { icon: 'repeat-once', accessibilityLabel: 'Repeat one' },
} as const;

interface TransportRowProps {
	readonly isCompact: boolean;
}

export function TransportRow({ isCompact }: TransportRowProps): ReactElement {
	const { colors } = useAppTheme();
	const isShuffled = usePlayerState((state) => state.isShuffled);
	const repeatMode = usePlayerState((state) => state.repeatMode);
	const { toggleShuffle, cycleRepeatMode } = usePlayerControls();
	const isRepeating = repeatMode !== 'off';
	const selectedStyle = {
		backgroundColor: withAlpha(colors.primary, SELECTED_BACKGROUND_OPACITY),
	};

	return (
		<View style={styles.row}>
			<IconButton
				icon="shuffle-variant"
				accessibilityLabel="Shuffle"
				isSelected={isShuffled}
				onPress={toggleShuffle}
				style={isShuffled && selectedStyle}
			/>
			<TransportButtons isCompact={isCompact} />
			<IconButton
				{...REPEAT_BUTTONS[repeatMode]}
				isSelected={isRepeating}
				onPress={cycleRepeatMode}
				style={isRepeating && selectedStyle}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		marginHorizontal: -SPACING.sm,
	},
});
