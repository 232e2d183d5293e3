import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { ColorScheme } from '@/lib/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';

import { createCommandClick } from './widget-clicks';
import { createIconSvg, createScallopIconSvg } from './widget-icons';
import type { WidgetLayout } from './widget-layout';

const SKIP_ICON_SIZE = 24;
const STACKED_PLAY_BUTTON_SIZE = 56;
const BUTTON_LABELS = { play: 'Play', pause: 'Pause', previous: 'Previous', next: 'Next' } as const;

interface WidgetControlsProps {
	readonly isPlaying: boolean;
	readonly layout: WidgetLayout;
	readonly colors: ColorScheme;
}

export function WidgetControls({ isPlaying, layout, colors }: WidgetControlsProps): ReactElement {
	const { isStacked, hasPreviousButton } = layout;

	return (
		<FlexWidget
			style={{
				flexDirection: 'row',
				alignItems: 'center',
				...(isStacked && { width: 'match_parent', justifyContent: 'space-evenly' }),
			}}
		>
			{hasPreviousButton && <ControlButton kind="previous" colors={colors} />}
			<ControlButton
				kind={isPlaying ? 'pause' : 'play'}
				size={isStacked ? STACKED_PLAY_BUTTON_SIZE : TOUCH_TARGET_SIZE}
				colors={colors}
			/>
			<ControlButton kind="next" colors={colors} />
		</FlexWidget>
	);
}

interface ControlButtonProps {
	readonly kind: keyof typeof BUTTON_LABELS;
	readonly size?: number;
	readonly colors: ColorScheme;
}

function ControlButton({
	kind,
	size = TOUCH_TARGET_SIZE,
	colors,
}: ControlButtonProps): ReactElement {
	const isSkip = kind === 'previous' || kind === 'next';
	const iconSize = isSkip ? SKIP_ICON_SIZE : size - SPACING.xs;
	const svg = isSkip
		? createIconSvg(kind, colors.onPrimaryContainer)
		: createScallopIconSvg(kind, colors);

	return (
		<FlexWidget
			{...createCommandClick({ kind })}
			accessibilityLabel={BUTTON_LABELS[kind]}
			style={{
				width: size,
				height: size,
				borderRadius: size / 2,
				alignItems: 'center',
				justifyContent: 'center',
			}}
		>
			<SvgWidget svg={svg} style={{ width: iconSize, height: iconSize }} />
		</FlexWidget>
	);
}
