import type { WidgetInfo } from 'react-native-android-widget';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';

/** Leaves room for a row at the largest font scale: the library rejects a list of height 0. */
const QUEUE_MIN_HEIGHT = 160;
const STACKED_MIN_HEIGHT = 270;
const STACKED_MIN_WIDTH = 300;
const PREVIOUS_BUTTON_MIN_WIDTH = 340;
const ART_MIN_WIDTH = 250;
const ART_SIZE = { small: 48, medium: 64, large: 112 } as const;

export type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

export interface WidgetLayout {
	readonly hasQueue: boolean;
	/** True when the controls are below the title, and false when they are beside it. */
	readonly isStacked: boolean;
	readonly hasPreviousButton: boolean;
	readonly hasArt: boolean;
	readonly artSize: number;
	readonly verticalPadding: number;
}

/** `width` and `height` are in dp. */
export function getWidgetLayout({ width, height }: WidgetSize): WidgetLayout {
	const isStacked = height >= STACKED_MIN_HEIGHT && width >= STACKED_MIN_WIDTH;
	const isWide = width >= PREVIOUS_BUTTON_MIN_WIDTH;
	const inlineArtSize = isWide ? ART_SIZE.medium : ART_SIZE.small;
	const maxArtSize = Math.max(height, TOUCH_TARGET_SIZE) - 2 * SPACING.sm;
	const hasQueue = height >= QUEUE_MIN_HEIGHT;

	return {
		hasQueue,
		isStacked,
		hasPreviousButton: isStacked || isWide,
		hasArt: width >= ART_MIN_WIDTH,
		artSize: isStacked ? ART_SIZE.large : Math.min(inlineArtSize, maxArtSize),
		verticalPadding: hasQueue ? SPACING.md : 0,
	};
}
