import type { ColorScheme } from '@/lib/theme/colors';
import { createScallopPath } from '@/lib/theme/scallop-path';

const ICON_GRID_SIZE = 24;
const SCALLOP_GRID_SIZE = 44;
const SCALLOP_LOBE_COUNT = 10;

/** The library sizes font icons in sp, so they would outgrow their buttons with large text. */
const ICON_PATHS = {
	play: 'M8.5 5v14l11-7z',
	pause: 'M6 5h4v14H6zM14 5h4v14h-4z',
	previous: 'M5 5h2.5v14H5zM19 5v14L9 12z',
	next: 'M16.5 5H19v14h-2.5zM5 5v14l10-7z',
	levels: 'M4 12h4v8H4zM10 4h4v16h-4zM16 9h4v11h-4z',
	note: 'M12 3h6v4h-4v10h-2zM6 17a4 4 0 0 1 8 0a4 4 0 0 1 -8 0z',
} as const;

export type WidgetIconName = keyof typeof ICON_PATHS;

function createSvg(gridSize: number, content: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${gridSize} ${gridSize}">${content}</svg>`;
}

function createPath(pathData: string, color: string, offset = 0): string {
	return `<path d="${pathData}" fill="${color}" transform="translate(${offset} ${offset})"/>`;
}

export function createIconSvg(name: WidgetIconName, color: string): string {
	return createSvg(ICON_GRID_SIZE, createPath(ICON_PATHS[name], color));
}

export function createScallopIconSvg(name: WidgetIconName, colors: ColorScheme): string {
	const scallopPath = createScallopPath(SCALLOP_GRID_SIZE, SCALLOP_LOBE_COUNT);
	const iconOffset = (SCALLOP_GRID_SIZE - ICON_GRID_SIZE) / 2;
	return createSvg(
		SCALLOP_GRID_SIZE,
		createPath(scallopPath, colors.primary) +
			createPath(ICON_PATHS[name], colors.onPrimary, iconOffset)
	);
}
