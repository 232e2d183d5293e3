import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_BOTTOM_PADDING } from '@/lib/theme/layout';

interface TabScrollViewProps {
	/** A change of this value scrolls to the top. */
	readonly scrollResetKey?: string;
	readonly children: ReactNode;
}

/** Scrolls clear of the mini player, and back to the top when its tab is pressed again. */
export function TabScrollView({ scrollResetKey, children }: TabScrollViewProps): ReactElement {
	const scrollViewRef = useRef<ScrollView>(null);
	const paddingBottom = useSafeAreaInsets().bottom + LIST_BOTTOM_PADDING;
	useScrollToTop(scrollViewRef);

	useEffect(() => {
		scrollViewRef.current?.scrollTo({ y: 0, animated: false });
	}, [scrollResetKey]);

	return (
		<ScrollView
			ref={scrollViewRef}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ paddingBottom }}
		>
			{children}
		</ScrollView>
	);
}
