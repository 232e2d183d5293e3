import { SPACING } from './spacing';

export const TOUCH_TARGET_SIZE = 48;
export const ROW_HEIGHT = 68;
export const COMPACT_ROW_HEIGHT = 56;
export const THUMBNAIL_SIZE = 48;
export const HEADER_HEIGHT = 56;
export const BOTTOM_BAR_HEIGHT = 80;
export const COMPACT_BOTTOM_BAR_HEIGHT = 48;
export const MINI_PLAYER_HEIGHT = 64;
export const MINI_PLAYER_MARGIN = SPACING.sm;

/** Lets the last row of a list scroll clear of the floating mini player. */
export const LIST_BOTTOM_PADDING = MINI_PLAYER_HEIGHT + MINI_PLAYER_MARGIN + SPACING.xl;

export const MAX_CONTENT_WIDTH = 720;
export const MAX_SHEET_WIDTH = 560;
export const MAX_DIALOG_WIDTH = 440;

export const TWO_PANE_MIN_WIDTH = 600;
export const RAIL_MIN_WIDTH = 840;
export const REGULAR_MIN_HEIGHT = 480;
export const TALL_MIN_HEIGHT = 700;
