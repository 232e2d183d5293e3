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
	return {
		setSpeed: (speed) => connection.applySetting('speed', () => TrackPlayer.setRate(speed)),

		setProgressInterval: (intervalMs) =>
			connection.applySetting('progressInterval', () =>
				SpindleAudio.setSnapshotInterval(intervalMs)
			),

		setLockScreenControlsEnabled: (isEnabled) =>
			connection.applySetting('lockScreenControls', async () => {
				await SpindleAudio.setLockScreenControlsEnabled(isEnabled);
				if (!isEnabled) requestNotificationPermission();
			}),
	};
}

/**
 * From Android 13, a notification without a media session needs this permission. Playback does not
 * wait for the answer, and Android shows no dialog after a grant or a second denial.
 */
function requestNotificationPermission(): void {
	PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch((error) =>
		logError('Cannot request POST_NOTIFICATIONS', error)
	);
}
