import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH } from '@/lib/theme/layout';
import { DURATION_MS } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';
import { Overlay } from './overlay';

interface DialogActionsProps {
	readonly children: ReactNode;
}

export function DialogActions({ children }: DialogActionsProps): ReactElement {
	return <View style={styles.actions}>{children}</View>;
}

interface DialogSurfaceProps {
	readonly title: string;
	readonly message?: string;
	/** Keep text field state inside `children`: it crosses the portal late, moving the cursor. */
	readonly children?: ReactNode;
	readonly actions?: ReactNode;
}

function DialogSurface({ title, message, children, actions }: DialogSurfaceProps): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();

	return (
		<KeyboardAvoidingView
			behavior="padding"
			pointerEvents="box-none"
			style={styles.keyboardArea}
		>
			<Animated.View
				entering={FadeIn.duration(DURATION_MS.short)}
				exiting={FadeOut.duration(DURATION_MS.short)}
				pointerEvents="box-none"
				style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}
			>
				<View
					role="dialog"
					style={[styles.surface, { backgroundColor: colors.surfaceContainerHigh }]}
				>
					<ScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.content}
					>
						<AppText
							accessibilityRole="header"
							accessibilityLiveRegion="polite"
							variant="titleLarge"
						>
							{title}
						</AppText>
						{Boolean(message) && <AppText color="onSurfaceVariant">{message}</AppText>}
						{children}
					</ScrollView>
					{Boolean(actions) && (
						<View style={styles.footer}>
							<DialogActions>{actions}</DialogActions>
						</View>
					)}
				</View>
			</Animated.View>
		</KeyboardAvoidingView>
	);
}

interface DialogProps extends DialogSurfaceProps {
	readonly isVisible: boolean;
	/** Without it, Back and the scrim do not close the dialog. */
	readonly onDismiss?: () => void;
	/** Set to false where an accidental press outside the dialog would discard input. */
	readonly isScrimPressable?: boolean;
}

export function Dialog({
	isVisible,
	onDismiss,
	isScrimPressable,
	...surfaceProps
}: DialogProps): ReactElement | null {
	if (!isVisible) return null;

	return (
		<Overlay onDismiss={onDismiss} isScrimPressable={isScrimPressable}>
			<DialogSurface {...surfaceProps} />
		</Overlay>
	);
}

const styles = StyleSheet.create({
	keyboardArea: { flex: 1 },
	safeArea: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.sm,
	},
	surface: {
		flexShrink: 1,
		width: '100%',
		maxWidth: MAX_DIALOG_WIDTH,
		paddingBottom: SPACING.xl,
		borderRadius: RADIUS.sheet,
		overflow: 'hidden',
	},
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
	footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
	actions: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'flex-end',
		columnGap: SPACING.sm,
	},
});
