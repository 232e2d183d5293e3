import TrackPlayer, { AppKilledPlaybackBehavior, Capability } from 'react-native-track-player';

import { SpindleAudio } from '@/modules/spindle-audio/spindle-audio';
import { BackgroundStartError } from '@/src/application/ports/audio-engine';
import { logError } from '@/src/domain/log-error';

/** Outlasts a slow load between tracks: a background service cannot return to the foreground. */
const FOREGROUND_GRACE_PERIOD_SEC = 30;

type SettingName = 'speed' | 'progressInterval' | 'lockScreenControls' | 'effects';

/** The lifecycle of the native player, which exists from the first play until Android ends it. */
export interface PlayerConnection {
	isConnected(): boolean;
	/** Starts the player unless it is running. Calls must not overlap; a failed one can be retried. */
	connect(): Promise<void>;
	/** Runs `applyValue` now if the player is running, and again each time that it starts. */
	applySetting(name: SettingName, applyValue: () => Promise<void>): Promise<void>;
}

export function createPlayerConnection(notificationIcon: number): PlayerConnection {
	const settings = new Map<SettingName, () => Promise<void>>();
	let isConnected = false;

	SpindleAudio.addListener('onPlayerDestroy', () => {
		isConnected = false;
	});

	return {
		isConnected: () => isConnected,

		async connect() {
			if (isConnected) return;
			await setUpPlayer();
			await configureNotification(notificationIcon);
			await SpindleAudio.attachPlayer();
			isConnected = true;
			for (const [name, applyValue] of settings) {
				await applyValue().catch((error) =>
					logError(`Cannot apply setting ${name}`, error)
				);
			}
		},

		async applySetting(name, applyValue) {
			settings.set(name, applyValue);
			if (isConnected) await applyValue();
		},
	};
}

async function setUpPlayer(): Promise<void> {
	try {
		// With autoUpdateMetadata the library decodes the full-size embedded cover on the main thread.
		await TrackPlayer.setupPlayer({ autoHandleInterruptions: true, autoUpdateMetadata: false });
	} catch (error) {
		if (hasErrorCode(error, 'android_cannot_setup_player_in_background')) {
			throw new BackgroundStartError();
		}
		if (!hasErrorCode(error, 'player_already_initialized')) throw error;
	}
}

function configureNotification(icon: number): Promise<void> {
	const buttons = [
		Capability.SkipToPrevious,
		Capability.Play,
		Capability.Pause,
		Capability.SkipToNext,
	];
	return TrackPlayer.updateOptions({
		icon,
		// attachPlayer enables the Stop key. The button of Capability.Stop would empty ExoPlayer.
		capabilities: [...buttons, Capability.SeekTo],
		compactCapabilities: buttons,
		android: {
			appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
			stopForegroundGracePeriod: FOREGROUND_GRACE_PERIOD_SEC,
		},
	});
}

function hasErrorCode(error: unknown, code: string): boolean {
	return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
