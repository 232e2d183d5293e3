import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Chip } from '@/src/components/ui/chip';
import { LabeledSlider } from '@/src/components/ui/labeled-slider';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import {
	MAX_EFFECT_STRENGTH,
	REVERB_PRESETS,
	type EffectSupport,
	type EqSettings,
} from '@/src/domain/equalizer/eq-settings';

import { REVERB_LABELS } from './equalizer-labels';

const STRENGTH_STEP = 10;
const MIN_SLIDER_WIDTH = 260;
const UNSUPPORTED_LABEL = 'Not supported';
const REVERB_OPTIONS = REVERB_PRESETS.map((value) => ({ value, label: REVERB_LABELS[value] }));

const STRENGTH_EFFECTS = [
	{ label: 'Bass boost', settingName: 'bassBoost', supportName: 'hasBassBoost' },
	{ label: 'Virtualizer', settingName: 'virtualizer', supportName: 'hasVirtualizer' },
] as const;

interface EffectControlsProps {
	readonly settings: EqSettings;
	readonly support: EffectSupport;
	readonly isDisabled: boolean;
	readonly onChange: (changes: Partial<EqSettings>) => void;
}

export function EffectControls({
	settings,
	support,
	isDisabled,
	onChange,
}: EffectControlsProps): ReactElement {
	const [isReverbSheetVisible, setIsReverbSheetVisible] = useState(false);
	const isReverbDisabled = isDisabled || !support.hasReverb;
	const reverbLabel = support.hasReverb
		? REVERB_LABELS[settings.reverbPreset]
		: UNSUPPORTED_LABEL;

	return (
		<View style={styles.controls}>
			{STRENGTH_EFFECTS.map(({ label, settingName, supportName }) => (
				<View key={settingName} style={styles.slider}>
					<LabeledSlider
						label={label}
						value={settings[settingName]}
						maximumValue={MAX_EFFECT_STRENGTH}
						step={STRENGTH_STEP}
						formatValue={(strength) =>
							support[supportName] ? String(strength) : UNSUPPORTED_LABEL
						}
						isDisabled={isDisabled || !support[supportName]}
						onValueChange={(strength) => onChange({ [settingName]: strength })}
					/>
				</View>
			))}
			<View style={styles.reverb}>
				<AppText variant="titleMedium" style={isReverbDisabled && styles.disabled}>
					Reverb
				</AppText>
				<Chip
					label={reverbLabel}
					accessibilityLabel={`Reverb: ${reverbLabel}`}
					trailingIcon="menu-down"
					isDisabled={isReverbDisabled}
					onPress={() => setIsReverbSheetVisible(true)}
				/>
			</View>
			<OptionSheet
				isVisible={isReverbSheetVisible}
				onDismiss={() => setIsReverbSheetVisible(false)}
				title="Reverb"
				options={REVERB_OPTIONS}
				value={settings.reverbPreset}
				onSelect={(reverbPreset) => onChange({ reverbPreset })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	controls: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		columnGap: SPACING.xxl,
		paddingHorizontal: SPACING.lg,
	},
	slider: { flexGrow: 1, flexBasis: MIN_SLIDER_WIDTH },
	reverb: {
		width: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: SPACING.lg,
	},
	disabled: { opacity: DISABLED_OPACITY },
});
