import { logError } from '@/src/domain/log-error';
import type { Settings } from '@/src/domain/settings';

import { refreshCurrentTrack } from './current-track';
import { handleEngineEvent } from './engine-events';
import { handleVisibilityChange } from './library-sync';
import type { OperationRunner } from './operation-runner';
import type { PlaybackSession } from './playback-session';

const PLAYBACK_SETTING_NAMES: readonly (keyof Settings)[] = [
	'crossfadeSec',
	'gapless',
	'lockscreenControls',
	'playbackSpeed',
	'replayGainMode',
];

/** Follows the engine, the library, the settings and the network for the life of the process. */
export function subscribeToInputs(session: PlaybackSession, runner: OperationRunner): void {
	function updateEngine(): void {
		if (!session.current) return;
		runner.updateEngine().catch((error) => logError('Updating the audio engine failed', error));
	}

	session.audioEngine.subscribe((event) =>
		handleEngineEvent(session, runner, event).catch((error) =>
			logError(`Handling the engine event of type ${event.type} failed`, error)
		)
	);
	session.changes.subscribe(async (topics) => {
		if (topics.includes('trackVisibility')) {
			await runner.runOperation(() => handleVisibilityChange(session));
		} else if (topics.includes('tracks') || topics.includes('trackStatistics')) {
			await runner.runOperation(() => refreshCurrentTrack(session));
		}
	});
	session.settingsStore.subscribe((settings, previous) => {
		if (PLAYBACK_SETTING_NAMES.some((name) => settings[name] !== previous[name]))
			updateEngine();
	});
	session.networkMonitor.subscribe(updateEngine);
}
