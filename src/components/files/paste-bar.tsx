import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, MINI_PLAYER_HEIGHT, MINI_PLAYER_MARGIN } from '@/lib/theme/layout';
import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { formatCount } from '@/src/domain/format';
import type { ClipboardContents } from '@/src/hooks/files/use-file-clipboard';
import { useToastOffset } from '@/src/hooks/use-toast';
import { useWindowClass } from '@/src/hooks/use-window-class';

export const PASTE_BAR_HEIGHT = MINI_PLAYER_HEIGHT;
const MAX_LISTED_NAME_COUNT = 5;

interface PasteBarProps {
	readonly contents: ClipboardContents;
	readonly bottomOffset: number;
	/** Null while no directory is open. */
	readonly onPaste: (() => void) | null;
	readonly onCancel: () => void;
}

export function PasteBar({
	contents: { mode, entries },
	bottomOffset,
	onPaste,
	onCancel,
}: PasteBarProps): ReactElement {
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();
	useToastOffset(PASTE_BAR_HEIGHT + MINI_PLAYER_MARGIN);

	const title = `${mode === 'copy' ? 'Copy' : 'Move'} ${formatCount(entries.length, 'item')}`;
	const names = entries.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
	const textProps = {
		color: 'onSecondaryContainer',
		numberOfLines: 1,
		maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
	} as const;

	return (
		<View style={[styles.container, { bottom: bottomOffset }]}>
			<View style={[styles.bar, { backgroundColor: colors.secondaryContainer }]}>
				<IconButton
					icon="close"
					color="onSecondaryContainer"
					accessibilityLabel={`Cancel ${mode}`}
					onPress={onCancel}
				/>
				<View accessible accessibilityLiveRegion="polite" style={styles.text}>
					<AppText {...textProps} variant="titleMedium">
						{title}
					</AppText>
					<AppText {...textProps}>
						{onPaste ? names.join(', ') : 'Open a folder to paste into'}
					</AppText>
				</View>
				{onPaste && (
					<Button
						icon={hasLargeText ? undefined : 'content-paste'}
						label="Paste"
						onPress={onPaste}
					/>
				)}
			</View>
		</View>
	);
}

interface InlinePasteActionsProps {
	readonly contents: ClipboardContents;
	readonly onPaste: () => void;
	readonly onCancel: () => void;
}

/** Replaces the bar in a short window, where the bar would cover the list. */
export function InlinePasteActions({
	contents: { mode, entries },
	onPaste,
	onCancel,
}: InlinePasteActionsProps): ReactElement {
	return (
		<>
			<Button
				icon="content-paste"
				label={`Paste ${formatCount(entries.length, 'item')}`}
				onPress={onPaste}
			/>
			<IconButton icon="close" accessibilityLabel={`Cancel ${mode}`} onPress={onCancel} />
		</>
	);
}

const styles = StyleSheet.create({
	container: {
		position: 'absolute',
		width: '100%',
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: 'center',
		padding: MINI_PLAYER_MARGIN,
	},
	bar: {
		minHeight: PASTE_BAR_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs,

		paddingRight: SPACING.sm,
		borderRadius: RADIUS.card,
		boxShadow: SHADOW.floating,
	},
	text: { flex: 1 },
});
