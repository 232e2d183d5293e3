import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/spacing';
import { BottomFade } from '@/src/components/ui/bottom-fade';
import { Screen } from '@/src/components/ui/screen';
import { useWindowClass } from '@/src/hooks/use-window-class';

const MAX_COLUMN_WIDTH = 480;
const MAX_LANDSCAPE_COLUMN_HEIGHT = 560;
const MIN_ILLUSTRATION_SIZE = 112;
const MAX_ILLUSTRATION_SIZE = 420;
const PORTRAIT_WIDTH_RATIO = 0.78;
const LANDSCAPE_WIDTH_RATIO = 0.34;

interface IllustratedLayoutProps {
	readonly renderIllustration: (size: number) => ReactNode;
	/** The usual height of `children` and `actions`; in portrait, the illustration gets the rest. */
	readonly contentHeight: number;
	readonly children: ReactNode;
	/** Stays on screen while `children` scroll. */
	readonly actions: ReactNode;
}

/** An illustration above the content, or beside it in landscape. */
export function IllustratedLayout({
	renderIllustration,
	contentHeight,
	children,
	actions,
}: IllustratedLayoutProps): ReactElement {
	const { width, height, isLandscape, isCompactHeight, hasLargeText } = useWindowClass();
	const insets = useSafeAreaInsets();
	const spareHeight = height - insets.top - insets.bottom - contentHeight;
	const isDense = spareHeight < MIN_ILLUSTRATION_SIZE;
	const availableSize = isLandscape
		? width * LANDSCAPE_WIDTH_RATIO
		: Math.min(width * PORTRAIT_WIDTH_RATIO, Math.max(spareHeight, MIN_ILLUSTRATION_SIZE));
	const illustration = (
		<View style={styles.illustration}>
			{renderIllustration(Math.min(availableSize, MAX_ILLUSTRATION_SIZE))}
		</View>
	);

	return (
		<Screen edges={['top', 'right', 'bottom', 'left']}>
			<View style={styles.row}>
				{isLandscape && <View style={styles.sidePane}>{illustration}</View>}
				<View style={[styles.column, isLandscape && styles.landscapeColumn]}>
					<View style={styles.scrollArea}>
						<ScrollView
							persistentScrollbar
							contentContainerStyle={[styles.content, isDense && styles.denseContent]}
						>
							{!isLandscape && !hasLargeText && illustration}
							{children}
						</ScrollView>
						<BottomFade height={SPACING.lg} />
					</View>
					<View style={[styles.actions, isCompactHeight && styles.actionRow]}>
						{actions}
					</View>
				</View>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
	sidePane: { width: '42%' },
	column: { flex: 1, height: '100%', maxWidth: MAX_COLUMN_WIDTH },
	landscapeColumn: { maxHeight: MAX_LANDSCAPE_COLUMN_HEIGHT },
	scrollArea: { flex: 1 },
	illustration: { alignItems: 'center' },
	content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
	denseContent: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
	actions: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
	actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
