import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { BottomActionBar } from '@/src/components/ui/bottom-action-bar';
import { Button, type ButtonAction } from '@/src/components/ui/button';
import { LabeledSlider } from '@/src/components/ui/labeled-slider';
import { formatNumber } from '@/src/domain/format';

export const WINDOW_BUTTON_HEIGHT = 72;

const SLIDER_STEP_COUNT = 500;

export function WindowButton(action: ButtonAction): ReactElement {
	return (
		<View style={styles.button}>
			<Button {...action} variant="tonal" />
		</View>
	);
}

interface WindowSliderProps {
	readonly index: number;
	readonly itemCount: number;
	readonly onJump: (index: number) => void;
}

export function WindowSlider({ index, itemCount, onJump }: WindowSliderProps): ReactElement {
	const itemsPerStep = (itemCount - 1) / SLIDER_STEP_COUNT;
	const getIndex = (step: number): number => Math.round(step * itemsPerStep);

	return (
		<BottomActionBar>
			<View style={styles.slider}>
				<LabeledSlider
					label="Jump to"
					value={index / itemsPerStep}
					maximumValue={SLIDER_STEP_COUNT}
					formatValue={(step) =>
						`${formatNumber(getIndex(step) + 1)} of ${formatNumber(itemCount)}`
					}
					onSlidingComplete={(step) => onJump(getIndex(step))}
				/>
			</View>
		</BottomActionBar>
	);
}

const styles = StyleSheet.create({
	button: { height: WINDOW_BUTTON_HEIGHT, alignItems: 'center', justifyContent: 'center' },
	slider: { flex: 1, marginBottom: -SPACING.md },
});
