import type { ReactElement, ReactNode } from 'react';
import {
	StyleSheet,
	View,
	type AccessibilityProps,
	type StyleProp,
	type TextProps,
	type ViewStyle,
} from 'react-native';

import { COMPACT_ROW_HEIGHT, ROW_HEIGHT, THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Subtitle } from './subtitle';
import { Touchable } from './touchable';

interface ListRowProps extends AccessibilityProps {
	readonly title: string;
	readonly titleEllipsizeMode?: TextProps['ellipsizeMode'];
	readonly subtitle?: string | null;
	readonly subtitleIcon?: IconName;
	readonly leading?: ReactNode;
	/** Non-interactive content at the end of the pressable area. */
	readonly trailing?: ReactNode;
	/** A separate control beside the pressable area, so that TalkBack can focus it. */
	readonly action?: ReactNode;
	readonly onPress?: () => void;
	readonly onLongPress?: () => void;
	readonly isActive?: boolean;
	readonly isSelected?: boolean;
	readonly isCompact?: boolean;
	readonly style?: StyleProp<ViewStyle>;
	readonly testID?: string;
}

export function ListRow({
	title,
	titleEllipsizeMode,
	subtitle,
	subtitleIcon,
	leading,
	trailing,
	action,
	isActive,
	isSelected,
	isCompact,
	style,
	...touchableProps
}: ListRowProps): ReactElement {
	const { colors } = useAppTheme();
	const selectedStyle = isSelected && { backgroundColor: colors.surfaceContainerHigh };
	const checkSize = isCompact ? SPACING.xl : THUMBNAIL_SIZE;

	return (
		<View style={[styles.row, selectedStyle, style]}>
			<Touchable
				aria-selected={isSelected}
				{...touchableProps}
				style={[
					styles.content,
					isCompact && styles.compactContent,
					Boolean(action) && styles.contentBeforeAction,
				]}
			>
				{isSelected ? <IconBadge icon="check" tone="primary" size={checkSize} /> : leading}
				<View style={styles.text}>
					<AppText
						variant="titleMedium"
						color={isActive ? 'primary' : 'onSurface'}
						numberOfLines={1}
						ellipsizeMode={titleEllipsizeMode}
					>
						{title}
					</AppText>
					{subtitle ? <Subtitle text={subtitle} icon={subtitleIcon} /> : null}
				</View>
				{typeof trailing === 'string' ? (
					<AppText
						color="onSurfaceVariant"
						isTabular
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{trailing}
					</AppText>
				) : (
					trailing
				)}
			</Touchable>
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center' },
	content: {
		flex: 1,
		minHeight: ROW_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.xs,
	},
	compactContent: { minHeight: COMPACT_ROW_HEIGHT },
	contentBeforeAction: { paddingRight: SPACING.xs },
	text: { flex: 1 },
});
