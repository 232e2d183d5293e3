import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const IDLE_TIMEOUT_MS = 1200;

/** Returns true from a change of `scrollProgress` until `IDLE_TIMEOUT_MS` after the last one. */
export function useScrollActivity(scrollProgress: SharedValue<number>): boolean {
	const [isActive, setIsActive] = useState(false);
	const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

	const restartTimeout = useCallback(() => {
		setIsActive(true);
		clearTimeout(timeoutIdRef.current);
		timeoutIdRef.current = setTimeout(() => setIsActive(false), IDLE_TIMEOUT_MS);
	}, []);

	useAnimatedReaction(
		() => scrollProgress.get(),
		(progress, previousProgress) => {
			if (progress !== (previousProgress ?? progress)) scheduleOnRN(restartTimeout);
		}
	);
	useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

	return isActive;
}
