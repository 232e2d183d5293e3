import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/lib/theme/layout';
import { useAppTheme } from '@/lib/theme/use-app-theme';

const DEFAULT_EDGES: readonly Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
	readonly children: ReactNode;
	/** The edges to inset. By default lists scroll under the system navigation bar. */
	readonly edges?: readonly Edge[];
	readonly isWidthLimited?: boolean;
	/** Drawn edge to edge behind the content. */
	readonly backdrop?: ReactNode;
}

export function Screen({
	children,
	edges = DEFAULT_EDGES,
	isWidthLimited,
	backdrop,
}: ScreenProps): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const getInset = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);
	const insetStyle = {
		paddingTop: getInset('top'),
		paddingRight: getInset('right'),
		paddingBottom: getInset('bottom'),
		paddingLeft: getInset('left'),
	};

	return (
		<View style={[styles.fill, { backgroundColor: colors.background }]}>
			{backdrop}
			<View style={[styles.fill, insetStyle]}>
				<View style={[styles.fill, isWidthLimited && styles.limitedWidth]}>{children}</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	limitedWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
