import { useEffect, type ReactElement } from 'react';
import Animated, {
	cancelAnimation,
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated';

import { useAppTheme } from '@/lib/theme/use-app-theme';
import { RecordDisc } from '@/src/components/ui/record-disc';
import { Scallop } from '@/src/components/ui/scallop';

const REVOLUTION_TIMING = { duration: 1800, easing: Easing.linear };
const REVOLUTION_DEGREES = 360;
const DISC_SIZE_RATIO = 0.72;

interface SpinningRecordProps {
	readonly size: number;
	readonly isSpinning: boolean;
}

export function SpinningRecord({ size, isSpinning }: SpinningRecordProps): ReactElement {
	const { colors } = useAppTheme();
	const angle = useSharedValue(0);
	const rotationStyle = useAnimatedStyle(() => ({
		transform: [{ rotate: `${angle.get()}deg` }],
	}));

	useEffect(() => {
		if (!isSpinning) return undefined;
		angle.set(withRepeat(withTiming(angle.get() + REVOLUTION_DEGREES, REVOLUTION_TIMING), -1));
		return () => cancelAnimation(angle);
	}, [angle, isSpinning]);

	return (
		<Scallop size={size} color={colors.primaryContainer}>
			<Animated.View style={rotationStyle}>
				<RecordDisc
					size={size * DISC_SIZE_RATIO}
					color={colors.primary}
					labelColor={colors.onPrimary}
				/>
			</Animated.View>
		</Scallop>
	);
}
