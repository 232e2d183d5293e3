import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { Scallop } from '@/src/components/ui/scallop';

/** In drawing order. Lengths are fractions of the scallop's size. */
const COVER_LAYOUTS = [
	{ sourceIndex: 1, scale: 0.48, offsetX: -0.27, offsetY: 0.03, rotate: '-12deg' },
	{ sourceIndex: 2, scale: 0.48, offsetX: 0.27, offsetY: 0.03, rotate: '12deg' },
	{ sourceIndex: 0, scale: 0.56, offsetX: 0, offsetY: -0.01, rotate: '0deg' },
];

const RADIUS_RATIO = 0.055;

interface CoverFanProps {
	readonly size: number;
	/** The first three are shown, with the first in front. */
	readonly sources: readonly ImageProps['source'][];
}

export function CoverFan({ size, sources }: CoverFanProps): ReactElement {
	const { colors } = useAppTheme();
	const borderRadius = size * RADIUS_RATIO;
	const covers = COVER_LAYOUTS.filter(({ sourceIndex }) => sourceIndex < sources.length).map(
		({ sourceIndex, scale, offsetX, offsetY, rotate }) => ({
			sourceIndex,
			style: {
				width: size * scale,
				borderRadius,
				transform: [
					{ translateX: size * offsetX },
					{ translateY: size * offsetY },
					{ rotate },
				],
			},
		})
	);

	return (
		<View aria-hidden>
			<Scallop size={size} color={colors.primaryContainer}>
				{covers.map(({ sourceIndex, style }) => (
					<View key={sourceIndex} style={[styles.cover, style]}>
						<Image
							source={sources[sourceIndex]}
							style={[styles.image, { borderRadius }]}
						/>
					</View>
				))}
			</Scallop>
		</View>
	);
}

const styles = StyleSheet.create({
	cover: { position: 'absolute', aspectRatio: 1, boxShadow: SHADOW.artwork },
	image: { flex: 1 },
});
