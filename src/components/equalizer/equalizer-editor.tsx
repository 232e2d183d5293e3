import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { BottomActionBar } from '@/src/components/ui/bottom-action-bar';
import { Button } from '@/src/components/ui/button';
import type { EffectSupport } from '@/src/domain/equalizer/eq-settings';
import { getActiveSettings, hasUnsavedChanges } from '@/src/domain/equalizer/equalizer-state';
import {
	useEqualizerActions,
	useEqualizerState,
	useRevertOnUnmount,
} from '@/src/hooks/equalizer/use-equalizer';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { BandGraph } from './band-graph';
import { EffectControls } from './effect-controls';
import { PresetChips } from './preset-chips';
import { ScopeSelector } from './scope-selector';

/** In a shorter window the graph would fill a single column and leave nowhere to scroll it. */
const SINGLE_COLUMN_MIN_HEIGHT = 500;

interface SaveBarProps {
	readonly isDisabled: boolean;
}

function SaveBar({ isDisabled }: SaveBarProps): ReactElement {
	const hasTrackProfile = useEqualizerState((state) => state.trackSettings !== null);
	const hasChanges = useEqualizerState(hasUnsavedChanges);
	const { saveSettings, deleteTrackProfile } = useEqualizerActions();

	return (
		<BottomActionBar>
			<View style={styles.secondaryAction}>
				{hasTrackProfile && (
					<Button
						label="Use global settings"
						variant="text"
						isDisabled={isDisabled}
						onPress={deleteTrackProfile}
					/>
				)}
			</View>
			<Button label="Save" isDisabled={isDisabled || !hasChanges} onPress={saveSettings} />
		</BottomActionBar>
	);
}

interface EqualizerEditorProps extends SaveBarProps {
	readonly support: EffectSupport;
}

export function EqualizerEditor({ support, isDisabled }: EqualizerEditorProps): ReactElement {
	const { height, isTwoPane } = useWindowClass();
	const settings = useEqualizerState(getActiveSettings);
	const { previewSettings } = useEqualizerActions();
	useRevertOnUnmount();

	const hasGraphColumn = isTwoPane && height < SINGLE_COLUMN_MIN_HEIGHT;
	const bandProps = {
		bandsDb: settings.bandsDb,
		isDisabled: isDisabled || !support.hasEqualizer,
		onChange: (bandsDb: readonly number[]) => previewSettings({ bandsDb }),
	};

	return (
		<View style={styles.columns}>
			{hasGraphColumn && (
				<ScrollView style={styles.column}>
					<BandGraph {...bandProps} />
				</ScrollView>
			)}
			<View style={styles.column}>
				<ScrollView persistentScrollbar contentContainerStyle={styles.content}>
					<ScopeSelector isDisabled={isDisabled} />
					{!hasGraphColumn && <BandGraph {...bandProps} />}
					<PresetChips {...bandProps} />
					<EffectControls
						settings={settings}
						support={support}
						isDisabled={isDisabled}
						onChange={previewSettings}
					/>
				</ScrollView>
				<SaveBar isDisabled={isDisabled} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	columns: { flex: 1, flexDirection: 'row' },
	column: { flex: 1 },
	content: { gap: SPACING.sm, paddingBottom: SPACING.lg },
	secondaryAction: { flexShrink: 1 },
});
