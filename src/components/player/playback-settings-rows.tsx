import { useState, type ReactElement } from 'react';

import { OptionSheet, type SheetOption } from '@/src/components/ui/option-sheet';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { SettingsSwitchRow } from '@/src/components/ui/settings-switch-row';
import { hasAnyEffect } from '@/src/domain/equalizer/equalizer-state';
import type { Settings } from '@/src/domain/settings';
import { useEqualizerState } from '@/src/hooks/equalizer/use-equalizer';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';

import { CrossfadeSheet } from './crossfade-sheet';
import { formatCrossfade, formatSpeed } from './player-labels';
import { SpeedSheet } from './speed-sheet';

const REPLAY_GAIN_OPTIONS: readonly SheetOption<Settings['replayGainMode']>[] = [
	{ value: 'off', label: 'Off', description: 'Play songs at their recorded loudness' },
	{ value: 'track', label: 'Track', description: 'Make every song equally loud' },
	{
		value: 'album',
		label: 'Album',
		description: 'Even out albums, and keep their quiet songs quiet',
	},
];

export function PlaybackSettingsRows(): ReactElement {
	const navigation = useAppNavigation();
	const updateSettings = useUpdateSettings();
	const crossfadeSec = useSetting('crossfadeSec');
	const isGapless = useSetting('gapless');
	const hasLockScreenControls = useSetting('lockscreenControls');
	const isEqualizerEnabled = useSetting('eqMasterEnabled');
	const isEqualizerUnsupported = useEqualizerState(
		({ support }) => support !== null && !hasAnyEffect(support)
	);
	const replayGainMode = useSetting('replayGainMode');
	const playbackSpeed = useSetting('playbackSpeed');
	const [openSheet, setOpenSheet] = useState<'crossfade' | 'replayGain' | 'speed' | null>(null);
	const equalizerStatus = isEqualizerEnabled ? 'On' : 'Off';
	const replayGainOption = REPLAY_GAIN_OPTIONS.find((option) => option.value === replayGainMode);

	const handleDismiss = (): void => setOpenSheet(null);

	return (
		<>
			<SettingsRow
				icon="transition"
				title="Crossfade"
				subtitle={formatCrossfade(crossfadeSec)}
				onPress={() => setOpenSheet('crossfade')}
			/>
			<SettingsSwitchRow
				icon="link-variant"
				title="Gapless playback"
				subtitle="No silence between songs"
				isOn={isGapless}
				onChange={(isOn) => updateSettings({ gapless: isOn })}
			/>
			<SettingsSwitchRow
				icon="lock-outline"
				title="Lock screen controls"
				isOn={hasLockScreenControls}
				onChange={(isOn) => updateSettings({ lockscreenControls: isOn })}
			/>
			<SettingsRow
				icon="tune-vertical"
				title="Equalizer"
				subtitle={isEqualizerUnsupported ? 'Not supported' : equalizerStatus}
				onPress={() => navigation.navigate('Equalizer')}
			/>
			<SettingsRow
				icon="volume-equal"
				title="ReplayGain"
				subtitle={replayGainOption?.label}
				onPress={() => setOpenSheet('replayGain')}
			/>
			<SettingsRow
				icon="speedometer"
				title="Playback speed"
				subtitle={formatSpeed(playbackSpeed)}
				onPress={() => setOpenSheet('speed')}
			/>
			<CrossfadeSheet isVisible={openSheet === 'crossfade'} onDismiss={handleDismiss} />
			<OptionSheet
				isVisible={openSheet === 'replayGain'}
				onDismiss={handleDismiss}
				title="ReplayGain"
				options={REPLAY_GAIN_OPTIONS}
				value={replayGainMode}
				onSelect={(mode) => updateSettings({ replayGainMode: mode })}
			/>
			<SpeedSheet isVisible={openSheet === 'speed'} onDismiss={handleDismiss} />
		</>
	);
}
