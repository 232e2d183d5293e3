import type { ReactElement } from 'react';
import {
	FlexWidget,
	ListWidget,
	SvgWidget,
	type FlexWidgetStyle,
} from 'react-native-android-widget';

import type { ColorScheme } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { formatDuration } from '@/src/domain/format';
import { UNKNOWN_ARTIST } from '@/src/domain/track';
import type { WidgetRow } from '@/src/domain/widget/widget-snapshot';

import { createCommandClick } from './widget-clicks';
import { createIconSvg } from './widget-icons';
import { WidgetText } from './widget-text';

const CURRENT_ICON_SIZE = 20;

interface WidgetQueueProps {
	readonly rows: readonly WidgetRow[];
	readonly colors: ColorScheme;
}

export function WidgetQueue({ rows, colors }: WidgetQueueProps): ReactElement {
	return (
		<FlexWidget style={{ ...styles.panel, backgroundColor: colors.surface }}>
			<ListWidget>
				{rows.map((row) => (
					<QueueRow key={row.itemId} row={row} colors={colors} />
				))}
			</ListWidget>
		</FlexWidget>
	);
}

interface QueueRowProps {
	readonly row: WidgetRow;
	readonly colors: ColorScheme;
}

/** A row has no art, because the library would decode each cover again on every update. */
function QueueRow({ row, colors }: QueueRowProps): ReactElement {
	const { itemId, title, durationMs, isCurrent } = row;
	const artist = row.artist ?? UNKNOWN_ARTIST;

	return (
		<FlexWidget
			{...createCommandClick({ kind: 'playItem', itemId })}
			accessibilityLabel={`Play ${title}, ${artist}`}
			style={styles.row}
		>
			<FlexWidget style={styles.titles}>
				<WidgetText
					text={title}
					variant="titleSmall"
					color={isCurrent ? colors.primary : colors.onSurface}
				/>
				<WidgetText text={artist} variant="bodySmall" color={colors.onSurfaceVariant} />
			</FlexWidget>
			{isCurrent ? (
				<SvgWidget
					svg={createIconSvg('levels', colors.primary)}
					style={styles.currentIcon}
				/>
			) : (
				<WidgetText
					text={formatDuration(durationMs)}
					variant="bodySmall"
					color={colors.onSurfaceVariant}
				/>
			)}
		</FlexWidget>
	);
}

const styles = {
	panel: {
		flex: 1,
		width: 'match_parent',
		height: 0,
		marginHorizontal: SPACING.xs,
		marginBottom: SPACING.xs,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.sheet - SPACING.xs,
	},
	row: {
		width: 'match_parent',
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	titles: { flex: 1, width: 0, marginRight: SPACING.md },
	currentIcon: { width: CURRENT_ICON_SIZE, height: CURRENT_ICON_SIZE },
} satisfies Record<string, FlexWidgetStyle>;
