import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';

import { TYPOGRAPHY, type TextVariant } from '@/lib/theme/typography';

interface WidgetTextProps {
	readonly text: string;
	readonly variant: TextVariant;
	readonly color: HexColor;
}

export function WidgetText({ text, variant, color }: WidgetTextProps): ReactElement {
	const { fontFamily, fontSize } = TYPOGRAPHY[variant];

	return (
		<TextWidget
			text={text}
			maxLines={1}
			truncate="END"
			style={{ fontFamily, fontSize, color }}
		/>
	);
}
