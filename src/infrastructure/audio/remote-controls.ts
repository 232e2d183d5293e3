import { millisecondsInSecond } from 'date-fns/constants';
import TrackPlayer, { Event } from 'react-native-track-player';

import type { AudioEngineEvent } from '@/src/application/ports/audio-engine';

const REMOTE_COMMANDS = [
	[Event.RemotePlay, 'play'],
	[Event.RemotePause, 'pause'],
	[Event.RemoteNext, 'next'],
	[Event.RemotePrevious, 'previous'],
	[Event.RemoteStop, 'stop'],
] as const;

/** Reports notification, lock screen and headset controls for the lifetime of the process. */
export function subscribeToRemoteControls(listener: (event: AudioEngineEvent) => void): void {
	for (const [eventName, command] of REMOTE_COMMANDS) {
		TrackPlayer.addEventListener(eventName, () => listener({ type: 'remoteCommand', command }));
	}
	TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => {
		// Play on an ended track first seeks to ExoPlayer's TIME_UNSET, a negative position.
		listener({
			type: 'remoteSeek',
			positionMs: Math.max(Math.round(position * millisecondsInSecond), 0),
		});
	});
}
