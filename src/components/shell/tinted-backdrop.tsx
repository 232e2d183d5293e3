import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useAppTheme } from '@/lib/theme/use-app-theme';

/** Keeps `primary` text at WCAG AA over the strongest part of the light gradient. */
const LIGHT_OPACITY = 0.6;

interface TintedBackdropProps {
	readonly height?: DimensionValue;
}

/** A radial gradient in the theme's hue, from the top edge of its parent. */
export function TintedBackdrop({ height = '60%' }: TintedBackdropProps): ReactElement {
	const { dark, colors } = useAppTheme();
	const gradientId = useId();
	const tintColor = dark ? colors.primaryContainer : colors.inversePrimary;

	return (
		<View aria-hidden style={[styles.backdrop, { height, opacity: dark ? 1 : LIGHT_OPACITY }]}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
				<Defs>
					<RadialGradient
						id={gradientId}
						cx={50}
						cy={0}
						r={100}
						gradientUnits="userSpaceOnUse"
					>
						<Stop offset={0.15} stopColor={tintColor} />
						<Stop offset={0.55} stopColor={tintColor} stopOpacity={0.5} />
						<Stop offset={0.82} stopColor={tintColor} stopOpacity={0.12} />
						<Stop offset={1} stopColor={tintColor} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width={100} height={100} fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	backdrop: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
