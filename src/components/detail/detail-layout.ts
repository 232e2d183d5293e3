import {
	HEADER_HEIGHT,
	MAX_CONTENT_WIDTH,
	REGULAR_MIN_HEIGHT,
	TOUCH_TARGET_SIZE,
} from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';

const MAX_ARTWORK_SIZE = 216;
const MAX_ARTWORK_WIDTH_RATIO = 0.54;
const MAX_ARTWORK_HEIGHT_RATIO = 0.34;
const MIN_WIDE_WIDTH = 560;
const SHORT_WIDE_ARTWORK_SIZE = 88;
const SHORT_NARROW_ARTWORK_SIZE = 56;

export interface DetailLayout {
	readonly isWide: boolean;
	/** True when the artwork is a thumbnail, and the buttons are beside the subtitle. */
	readonly isShort: boolean;
	/** True when the title is beside the artwork rather than below it. */
	readonly isHorizontal: boolean;
	readonly artworkSize: number;
	readonly paddingTop: number;
	readonly paddingHorizontal: number;
	/** Added to `paddingHorizontal` on both sides of the header. */
	readonly headerMargin: number;
	readonly topBarHeight: number;
	/** The tint fades out above the Shuffle button, whose container has a similar color. */
	readonly backdropHeight: number;
	/** The scroll offset at which the header's title has passed under the top bar. */
	readonly collapseOffset: number;
}

interface DetailViewport {
	readonly width: number;
	readonly height: number;
	readonly topInset?: number;
	readonly hasBackButton?: boolean;
}

export function getDetailLayout({
	width,
	height,
	topInset = 0,
	hasBackButton,
}: DetailViewport): DetailLayout {
	const isWide = width >= MIN_WIDE_WIDTH;
	const isShort = height < REGULAR_MIN_HEIGHT;
	const isHorizontal = isWide || isShort;
	const regularArtworkSize = Math.round(
		Math.min(
			MAX_ARTWORK_SIZE,
			width * MAX_ARTWORK_WIDTH_RATIO,
			height * MAX_ARTWORK_HEIGHT_RATIO
		)
	);
	const shortArtworkSize = isWide ? SHORT_WIDE_ARTWORK_SIZE : SHORT_NARROW_ARTWORK_SIZE;
	const artworkSize = isShort ? shortArtworkSize : regularArtworkSize;
	const topBarHeight = topInset + HEADER_HEIGHT;
	// Centred artwork fits between the top bar's buttons; artwork at the left edge must clear them.
	const paddingBelowBar = isHorizontal ? topBarHeight : topBarHeight - SPACING.md;
	const panePaddingTop = isShort ? SPACING.lg : SPACING.xl + SPACING.xs;
	const isBetweenBarButtons = isShort && isWide;

	return {
		isWide,
		isShort,
		isHorizontal,
		artworkSize,
		paddingTop:
			hasBackButton && !isBetweenBarButtons ? paddingBelowBar : topInset + panePaddingTop,
		paddingHorizontal: isWide ? Math.max((width - MAX_CONTENT_WIDTH) / 2, SPACING.md) : 0,
		headerMargin: isBetweenBarButtons ? TOUCH_TARGET_SIZE : SPACING.lg,
		topBarHeight,
		backdropHeight: topInset + (isHorizontal ? artworkSize : artworkSize * 2),
		collapseOffset: isHorizontal ? artworkSize / 2 : artworkSize + SPACING.xl,
	};
}
