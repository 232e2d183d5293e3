import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH } from '@/lib/theme/layout';
import { DURATION_MS, TIMING } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { AppText } from './app-text';
import { Overlay } from './overlay';

interface SheetProps {
	readonly isVisible: boolean;
	readonly onDismiss: () => void;
	readonly title?: string;
	readonly children: ReactNode;
}

function SheetSurface({ onDismiss, title, children }: Omit<SheetProps, 'isVisible'>): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const { width, height } = useWindowClass();

	useEffect(() => {
		Keyboard.dismiss();
	}, []);

	return (
		<Animated.View
			exiting={SlideOutDown.duration(DURATION_MS.medium)}
			pointerEvents="box-none"
			style={styles.column}
		>
			<BottomSheet
				// An open sheet keeps its previous position after a rotation unless it is remounted.
				key={`${width}x${height}`}
				accessible={false}
				enablePanDownToClose
				animationConfigs={TIMING.medium}
				topInset={insets.top + SPACING.xl}
				onClose={onDismiss}
				activeOffsetY={[-SPACING.sm, SPACING.sm]}
				failOffsetX={[-SPACING.sm, SPACING.sm]}
				backgroundStyle={[
					styles.background,
					{ backgroundColor: colors.surfaceContainerLow },
				]}
				handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
			>
				<BottomSheetScrollView
					contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
				>
					{title !== undefined && (
						<AppText
							accessibilityRole="header"
							variant="headlineSmall"
							style={styles.title}
						>
							{title}
						</AppText>
					)}
					{children}
				</BottomSheetScrollView>
			</BottomSheet>
		</Animated.View>
	);
}

export function Sheet({ isVisible, ...surfaceProps }: SheetProps): ReactElement | null {
	if (!isVisible) return null;

	return (
		<Overlay onDismiss={surfaceProps.onDismiss}>
			<SheetSurface {...surfaceProps} />
		</Overlay>
	);
}

const styles = StyleSheet.create({
	column: {
		flex: 1,
		width: '100%',
		maxWidth: MAX_SHEET_WIDTH,
		alignSelf: 'center',
	},
	background: {
		borderRadius: 0,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
	},
	handle: { width: 32, height: 4 },
	title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
