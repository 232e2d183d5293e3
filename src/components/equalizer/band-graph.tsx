import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, type ColorRole } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { BAND_FREQUENCIES_HZ } from '@/src/domain/equalizer/eq-settings';

import { BandSlider } from './band-slider';
import { formatFrequency, formatGain } from './equalizer-labels';
import { ResponseCurve } from './response-curve';

interface BandLabelsProps {
	readonly labels: readonly string[];
	readonly color: ColorRole;
}

function BandLabels({ labels, color }: BandLabelsProps): ReactElement {
	return (
		<View aria-hidden style={styles.row}>
			{labels.map((label, bandIndex) => (
				<AppText
					key={bandIndex}
					variant="labelMedium"
					color={color}
					isCentered
					numberOfLines={1}
					adjustsFontSizeToFit
					maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					style={styles.label}
				>
					{label}
				</AppText>
			))}
		</View>
	);
}

interface BandGraphProps {
	readonly bandsDb: readonly number[];
	readonly isDisabled: boolean;
	readonly onChange: (bandsDb: readonly number[]) => void;
}

export function BandGraph({ bandsDb, isDisabled, onChange }: BandGraphProps): ReactElement {
	const { colors } = useAppTheme();

	const handleBandChange = (changedIndex: number, changedGainDb: number): void =>
		onChange(
			bandsDb.map((gainDb, bandIndex) =>
				bandIndex === changedIndex ? changedGainDb : gainDb
			)
		);

	return (
		<View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
			<View style={isDisabled && styles.disabled}>
				<BandLabels labels={bandsDb.map(formatGain)} color="primary" />
				<View style={styles.row}>
					<ResponseCurve bandsDb={bandsDb} />
					{BAND_FREQUENCIES_HZ.map((frequencyHz, bandIndex) => (
						<BandSlider
							key={frequencyHz}
							frequencyHz={frequencyHz}
							gainDb={bandsDb[bandIndex] ?? 0}
							isDisabled={isDisabled}
							onChange={(gainDb) => handleBandChange(bandIndex, gainDb)}
						/>
					))}
				</View>
				<BandLabels
					labels={BAND_FREQUENCIES_HZ.map(formatFrequency)}
					color="onSurfaceVariant"
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		marginHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.group,
		overflow: 'hidden',
	},
	row: { flexDirection: 'row' },
	label: { flex: 1 },
	disabled: { opacity: DISABLED_OPACITY },
});
