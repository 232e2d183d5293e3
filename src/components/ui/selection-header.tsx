import type { ReactElement, ReactNode } from 'react';

import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { formatNumber } from '@/src/domain/format';

import { AppText } from './app-text';
import { ScreenHeader } from './screen-header';

interface SelectionHeaderProps {
	readonly selectedCount: number;
	readonly onClose: () => void;
	readonly actions?: ReactNode;
}

export function SelectionHeader({
	selectedCount,
	onClose,
	actions,
}: SelectionHeaderProps): ReactElement {
	return (
		<ScreenHeader navigationIcon="clearSelection" onNavigate={onClose} actions={actions}>
			<AppText
				accessibilityRole="header"
				accessibilityLiveRegion="polite"
				variant="titleLarge"
				numberOfLines={1}
				adjustsFontSizeToFit
				maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
			>{`${formatNumber(selectedCount)} selected`}</AppText>
		</ScreenHeader>
	);
}
