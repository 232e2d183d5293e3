import type { ReactElement } from 'react';
import {
	FlexWidget,
	ImageWidget,
	SvgWidget,
	type ImageWidgetSource,
} from 'react-native-android-widget';

import type { ColorScheme } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';

import { OPEN_NOW_PLAYING_CLICK } from './widget-clicks';
import { createIconSvg } from './widget-icons';

interface WidgetArtworkProps {
	readonly artPath: string | null;
	readonly size: number;
	readonly colors: ColorScheme;
}

export function WidgetArtwork({ artPath, size, colors }: WidgetArtworkProps): ReactElement {
	const radius = Math.min(RADIUS.card, size / 4);
	// The library decodes `file:` URIs, although its type omits them.
	const image = artPath as ImageWidgetSource | null;

	return (
		<FlexWidget
			{...OPEN_NOW_PLAYING_CLICK}
			accessibilityLabel="Open Now playing"
			style={{
				width: size,
				height: size,
				marginLeft: SPACING.sm,
				borderRadius: radius,
				alignItems: 'center',
				justifyContent: 'center',
				backgroundColor: colors.inversePrimary,
			}}
		>
			{image ? (
				<ImageWidget image={image} imageWidth={size} imageHeight={size} radius={radius} />
			) : (
				<SvgWidget
					svg={createIconSvg('note', colors.onPrimaryContainer)}
					style={{ width: size / 2, height: size / 2 }}
				/>
			)}
		</FlexWidget>
	);
}
