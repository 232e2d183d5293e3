import { PermissionsAndroid } from 'react-native';
import TrackPlayer from 'react-native-track-player';

import { SpindleAudio } from '@/modules/spindle-audio/spindle-audio';
import type { AudioEngine } from '@/src/application/ports/audio-engine';
import { logError } from '@/src/domain/log-error';

import type { PlayerConnection } from './player-connection';

type PlayerSettings = Pick<
	AudioEngine,
	'setSpeed' | 'setProgressInterval' | 'setLockScreenControlsEnabled'
>;

/** The engine commands that do not depend on the loaded sources. */
export function createPlayerSettings(connection: PlayerConnection): PlayerSettings {
	let hasLockScreenControls = false;

	return {
		setSpeed: (speed) => connection.applySetting('speed', () => TrackPlayer.setRate(speed)),

		setProgressInterval: (intervalMs) =>
			connection.applySetting('progressInterval', () =>
				SpindleAudio.setSnapshotInterval(intervalMs)
			),

		setLockScreenControlsEnabled(isEnabled) {
			// Only a change from on to off is a user action; the stored value at startup is not.
			if (hasLockScreenControls && !isEnabled) requestNotificationPermission();
			hasLockScreenControls = isEnabled;
			return connection.applySetting('lockScreenControls', () =>
				SpindleAudio.setLockScreenControlsEnabled(isEnabled)
			);
		},
	};
}

/** From Android 13, a notification without a media session needs it. Playback does not. */
function requestNotificationPermission(): void {
	PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch((error) =>
		logError('Cannot request POST_NOTIFICATIONS', error)
	);
}
