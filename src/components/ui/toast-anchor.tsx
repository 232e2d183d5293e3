import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastOffset } from '@/src/hooks/use-toast';

/** A view at the bottom of a screen that toasts stay above. */
export function ToastAnchor(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
	const [height, setHeight] = useState(0);
	useToastOffset(height);

	return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
