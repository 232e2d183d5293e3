import { useState, type ReactElement } from 'react';

import { Chip } from '@/src/components/ui/chip';
import { ChipRow } from '@/src/components/ui/chip-row';
import { EQ_PRESETS, findEqPreset } from '@/src/domain/equalizer/eq-presets';

interface PresetChipsProps {
	readonly bandsDb: readonly number[];
	readonly isDisabled: boolean;
	readonly onChange: (bandsDb: readonly number[]) => void;
}

/** "Custom" keeps the user's own gains, so that trying a preset does not lose them. */
export function PresetChips({ bandsDb, isDisabled, onChange }: PresetChipsProps): ReactElement {
	const [replacedBandsDb, setReplacedBandsDb] = useState<readonly number[] | null>(null);
	const activePreset = findEqPreset(bandsDb);
	// The row scrolls, so the preset in use starts at its front, where it is in view.
	const [presets] = useState(() => [
		...new Set(activePreset ? [activePreset, ...EQ_PRESETS] : EQ_PRESETS),
	]);
	const customBandsDb = activePreset ? replacedBandsDb : bandsDb;

	const handlePresetPress = (presetBandsDb: readonly number[]): void => {
		setReplacedBandsDb(customBandsDb);
		onChange(presetBandsDb);
	};

	return (
		<ChipRow>
			{customBandsDb && (
				<Chip
					label="Custom"
					isSelected={activePreset === null}
					isDisabled={isDisabled}
					onPress={() => onChange(customBandsDb)}
				/>
			)}
			{presets.map((preset) => (
				<Chip
					key={preset.name}
					label={preset.name}
					isSelected={preset === activePreset}
					isDisabled={isDisabled}
					onPress={() => handlePresetPress(preset.bandsDb)}
				/>
			))}
		</ChipRow>
	);
}
