import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TRANSPARENT } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { getSwatchColors } from '@/lib/theme/swatch-colors';
import { THEME_SEEDS, type ThemeSeed } from '@/lib/theme/theme-id';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { Icon } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';

const COLUMN_COUNT = 5;

interface SwatchProps {
	readonly seed: ThemeSeed;
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

function Swatch({ seed, isSelected, onPress }: SwatchProps): ReactElement {
	const { dark } = useAppTheme();
	const colors = useMemo(() => getSwatchColors(seed.color, dark), [seed.color, dark]);
	const tileStyle = {
		backgroundColor: colors.container,
		borderColor: isSelected ? colors.primary : colors.container,
	};

	return (
		<Touchable
			accessibilityRole="radio"
			accessibilityLabel={seed.name}
			aria-checked={isSelected}
			onPress={onPress}
			style={[styles.tile, tileStyle]}
		>
			<View
				style={[
					styles.disc,
					{ backgroundColor: isSelected ? colors.primary : TRANSPARENT },
				]}
			>
				{isSelected ? (
					<Icon name="check" color="onPrimary" />
				) : (
					<>
						<View style={[styles.half, { backgroundColor: colors.primary }]} />
						<View style={styles.half}>
							<View style={[styles.half, { backgroundColor: colors.secondary }]} />
							<View style={[styles.half, { backgroundColor: colors.tertiary }]} />
						</View>
					</>
				)}
			</View>
		</Touchable>
	);
}

interface SwatchGridProps {
	readonly selectedIndex: number;
	readonly onSelect: (colorIndex: number) => void;
}

export function SwatchGrid({ selectedIndex, onSelect }: SwatchGridProps): ReactElement {
	return (
		<View accessibilityRole="radiogroup" accessibilityLabel="Colour" style={styles.grid}>
			{THEME_SEEDS.map((seed, colorIndex) => (
				<View key={seed.name} style={styles.cell}>
					<Swatch
						seed={seed}
						isSelected={colorIndex === selectedIndex}
						onPress={() => onSelect(colorIndex)}
					/>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
	cell: { width: `${100 / COLUMN_COUNT}%`, padding: SPACING.xs },
	tile: { aspectRatio: 1, padding: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.group },
	disc: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.full,
		overflow: 'hidden',
	},
	half: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
});
