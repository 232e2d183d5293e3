import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui/icon-button';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';

import { PlayButton } from './play-button';

const REGULAR_SIZES = { playButtonSize: 96, skipIconSize: 40 };
const COMPACT_SIZES = { playButtonSize: 68, skipIconSize: 34 };

interface TransportButtonsProps {
	readonly isCompact: boolean;
}

/** Previous, play and next, laid out by the parent. */
export function TransportButtons({ isCompact }: TransportButtonsProps): ReactElement {
	const { skipToPrevious, skipToNext } = usePlayerControls();
	const { playButtonSize, skipIconSize } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;

	return (
		<>
			<IconButton
				icon="skip-previous"
				accessibilityLabel="Previous"
				color="onSurface"
				iconSize={skipIconSize}
				onPress={skipToPrevious}
			/>
			<PlayButton size={playButtonSize} />
			<IconButton
				icon="skip-next"
				accessibilityLabel="Next"
				color="onSurface"
				iconSize={skipIconSize}
				onPress={skipToNext}
			/>
		</>
	);
}
