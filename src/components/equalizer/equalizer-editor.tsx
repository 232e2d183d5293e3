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
import { useUpdateSettings } from '@/src/hooks/use-settings';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { BandGraph } from './band-graph';
import { EffectControls } from './effect-controls';
import { PresetChips } from './preset-chips';
import { ScopeSelector } from './scope-selector';

function EnableBar(): ReactElement {
	const updateSettings = useUpdateSettings();

	return (
		<BottomActionBar>
			<Button
				label="Turn on"
				icon="power"
				onPress={() => updateSettings({ eqMasterEnabled: true })}
				style={styles.column}
			/>
		</BottomActionBar>
	);
}

function SaveBar(): ReactElement {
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
						onPress={deleteTrackProfile}
					/>
				)}
			</View>
			<Button label="Save" isDisabled={!hasChanges} onPress={saveSettings} />
		</BottomActionBar>
	);
}

interface EqualizerEditorProps {
	readonly support: EffectSupport;
	readonly isDisabled: boolean;
}

export function EqualizerEditor({ support, isDisabled }: EqualizerEditorProps): ReactElement {
	const { isTwoPane, isCompactHeight } = useWindowClass();
	const settings = useEqualizerState(getActiveSettings);
	const { previewSettings } = useEqualizerActions();
	useRevertOnUnmount();

	// In a single column, the graph would fill a short window.
	const hasGraphColumn = isTwoPane && isCompactHeight;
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
				{isDisabled ? <EnableBar /> : <SaveBar />}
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
