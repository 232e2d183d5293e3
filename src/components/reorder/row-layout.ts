import { ROW_HEIGHT } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { TYPOGRAPHY } from '@/lib/theme/typography';

const ROW_TEXT_HEIGHT = TYPOGRAPHY.titleMedium.lineHeight + TYPOGRAPHY.bodyMedium.lineHeight;

/** Returns the height of a two-line row. Opening at an index requires it before any layout. */
export function getRowHeight(fontScale: number): number {
	return Math.max(ROW_HEIGHT, Math.ceil(ROW_TEXT_HEIGHT * fontScale) + SPACING.sm);
}

/** Returns the height of a `SectionHeading` label with its margin. */
export function getHeadingHeight(fontScale: number): number {
	return (
		SPACING.sm + Math.max(SPACING.xxl, Math.ceil(TYPOGRAPHY.labelLarge.lineHeight * fontScale))
	);
}

export function getRowOffsets(rowHeights: readonly number[], headerHeight: number): number[] {
	const offsets: number[] = [];
	let offset = headerHeight;
	for (const rowHeight of rowHeights) {
		offsets.push(offset);
		offset += rowHeight;
	}
	return offsets;
}
