import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { ColorScheme } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';

import { OPEN_APP_CLICK } from './widget-clicks';
import { createScallopIconSvg } from './widget-icons';
import type { WidgetLayout } from './widget-layout';
import { WidgetText } from './widget-text';

interface WidgetEmptyStateProps {
	readonly layout: WidgetLayout;
	readonly colors: ColorScheme;
}

export function WidgetEmptyState({ layout, colors }: WidgetEmptyStateProps): ReactElement {
	const { hasQueue: isTall, hasArt, artSize } = layout;
	const color = colors.onPrimaryContainer;

	return (
		<FlexWidget
			{...OPEN_APP_CLICK}
			accessibilityLabel="Nothing playing. Open Spindle"
			style={{
				width: 'match_parent',
				height: 'match_parent',
				flexDirection: isTall ? 'column' : 'row',
				alignItems: 'center',
				justifyContent: 'center',
				flexGap: SPACING.md,
				paddingHorizontal: SPACING.md,
				borderRadius: RADIUS.sheet,
			}}
		>
			{(isTall || hasArt) && (
				<SvgWidget
					svg={createScallopIconSvg('note', colors)}
					style={{ width: artSize, height: artSize }}
				/>
			)}
			<FlexWidget style={{ alignItems: isTall ? 'center' : 'flex-start' }}>
				<WidgetText
					text="Nothing playing"
					variant={isTall ? 'headlineSmall' : 'titleMedium'}
					color={color}
				/>
				<WidgetText text="Tap to choose music" variant="bodyMedium" color={color} />
			</FlexWidget>
		</FlexWidget>
	);
}
