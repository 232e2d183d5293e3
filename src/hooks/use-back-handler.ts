import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

/** Consumes the system Back action while `isEnabled` and the calling screen is focused. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
	const isFocused = useIsFocused();

	// The newest subscription runs first, so a changed `onBack` must not resubscribe.
	const onBackRef = useRef(onBack);
	useEffect(() => {
		onBackRef.current = onBack;
	});

	useEffect(() => {
		if (!isEnabled || !isFocused) return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			onBackRef.current();
			return true;
		});
		return () => subscription.remove();
	}, [isEnabled, isFocused]);
}
