import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE_PX = 16;

interface ForwardRefComponent {
	render(props: object, ref: unknown): ReactNode;
}

/** Makes the browser's font size act as Android's font scale, which react-native-web ignores. */
export function installFontScale(): void {
	for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
		const { render } = component;
		component.render = (props: TextProps, ref) =>
			render({ ...props, style: [props.style, getScalableStyle(props)] }, ref);
	}

	updateWindowFontScale();
	Dimensions.addEventListener('change', updateWindowFontScale);
}

function getScalableStyle({ style, allowFontScaling, maxFontSizeMultiplier }: TextProps): object {
	if (allowFontScaling === false) return {};
	const { fontSize, lineHeight } = StyleSheet.flatten(style);
	const toCssLength = (size: number): string => {
		const length = `${size / DEFAULT_ROOT_FONT_SIZE_PX}rem`;
		return maxFontSizeMultiplier ? `min(${length}, ${size * maxFontSizeMultiplier}px)` : length;
	};

	return {
		...(fontSize && { fontSize: toCssLength(fontSize) }),
		...(lineHeight && { lineHeight: toCssLength(lineHeight) }),
	};
}

function updateWindowFontScale(): void {
	const rootFontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
	Dimensions.get('window').fontScale = rootFontSizePx / DEFAULT_ROOT_FONT_SIZE_PX;
}
