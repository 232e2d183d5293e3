import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { withAlpha, type ColorRole } from '@/lib/theme/colors';
import { useAppTheme } from '@/lib/theme/use-app-theme';

const GRADIENT_LOCATIONS = [0, 0.7] as const;

interface BottomFadeProps {
	readonly height: DimensionValue;
	/** The color behind the content. */
	readonly surface?: ColorRole;
}

/** Fades out the content that scrolls past the bottom edge of its parent. */
export function BottomFade({ height, surface = 'background' }: BottomFadeProps): ReactElement {
	const color = useAppTheme().colors[surface];

	return (
		<LinearGradient
			colors={[withAlpha(color, 0), color]}
			locations={GRADIENT_LOCATIONS}
			style={[styles.fade, { height }]}
		/>
	);
}

const styles = StyleSheet.create({
	fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
