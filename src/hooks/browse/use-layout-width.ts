import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is `estimatedWidth` until the returned handler is first called. */
export function useLayoutWidth(
	estimatedWidth: number
): [number, (event: LayoutChangeEvent) => void] {
	const [measuredWidth, setMeasuredWidth] = useState(0);

	return [
		measuredWidth > 0 ? measuredWidth : estimatedWidth,
		({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width),
	];
}
