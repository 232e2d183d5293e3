import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { TransportButtons } from '@/src/components/player/transport-buttons';
import type { IconName } from '@/src/components/ui/icon';
import { IconButton } from '@/src/components/ui/icon-button';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { usePlayerState } from '@/src/hooks/player/use-player-state';

const DOT_SIZE = 5;

const REPEAT_BUTTONS = {
	off: { icon: 'repeat', accessibilityLabel: 'Repeat off' },
	all: { icon: 'repeat', accessibilityLabel: 'Repeat all' },
	one: { icon: 'repeat-once', accessibilityLabel: 'Repeat one' },
} as const;

interface ModeButtonProps {
	readonly icon: IconName;
	readonly accessibilityLabel: string;
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

/** The dot shows the state without relying on the icon's color. */
function ModeButton(buttonProps: ModeButtonProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View>
			{buttonProps.isSelected && (
				<View style={[styles.dot, { backgroundColor: colors.primary }]} />
			)}
			<IconButton {...buttonProps} />
		</View>
	);
}

interface TransportRowProps {
	readonly isCompact: boolean;
}

export function TransportRow({ isCompact }: TransportRowProps): ReactElement {
	const isShuffled = usePlayerState((state) => state.isShuffled);
	const repeatMode = usePlayerState((state) => state.repeatMode);
	const { toggleShuffle, cycleRepeatMode } = usePlayerControls();

	return (
		<View style={styles.row}>
			<ModeButton
				icon="shuffle-variant"
				accessibilityLabel="Shuffle"
				isSelected={isShuffled}
				onPress={toggleShuffle}
			/>
			<TransportButtons isCompact={isCompact} />
			<ModeButton
				{...REPEAT_BUTTONS[repeatMode]}
				isSelected={repeatMode !== 'off'}
				onPress={cycleRepeatMode}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		marginHorizontal: -SPACING.md,
	},
	dot: {
		position: 'absolute',
		bottom: SPACING.xxs,
		alignSelf: 'center',
		width: DOT_SIZE,
		height: DOT_SIZE,
		borderRadius: RADIUS.full,
	},
});
