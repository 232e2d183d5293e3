import { setImmediate } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';

import type { AudioEngineEvent, AudioSource } from '@/src/application/ports/audio-engine';
import { createDeviceAudio } from '@/src/infrastructure/audio/device-audio';
import {
	createFakeSpindleAudio,
	createFakeTrackPlayer,
	FakeNativeAudio,
} from '@/test/fakes/fake-native-audio';

const modules = vi.hoisted(() => ({ trackPlayer: {}, spindleAudio: {}, permissions: {} }));

vi.mock('react-native', () => ({ PermissionsAndroid: modules.permissions }));
vi.mock('@/modules/spindle-audio/spindle-audio', () => ({ SpindleAudio: modules.spindleAudio }));
vi.mock('react-native-track-player', () => ({
	default: modules.trackPlayer,
	AppKilledPlaybackBehavior: { ContinuePlayback: 'continue-playback' },
	Capability: {
		Play: 'play',
		Pause: 'pause',
		SeekTo: 'seek',
		SkipToNext: 'next',
		SkipToPrevious: 'previous',
	},
	Event: {
		RemotePlay: 'remote-play',
		RemotePause: 'remote-pause',
		RemoteNext: 'remote-next',
		RemotePrevious: 'remote-previous',
		RemoteStop: 'remote-stop',
		RemoteSeek: 'remote-seek',
	},
}));

export const NOTIFICATION_ICON = 7;
export const PLAY_FROM_START = { positionMs: 0, shouldPlay: true };

export function createSource(sourceId: string, overrides: Partial<AudioSource> = {}): AudioSource {
	return {
		sourceId,
		uri: `file:///${sourceId}.mp3`,
		format: 'mp3',
		durationMs: 60_000,
		volume: 1,
		metadata: {
			title: sourceId,
			artist: 'Mara',
			album: 'Low Sun',
			artUri: `file:///${sourceId}.jpg`,
		},
		...overrides,
	};
}

/** The fake native modules settle within microtasks, so one event loop turn drains every command. */
export function waitUntilIdle(): Promise<void> {
	return setImmediate();
}

export function muteWarnings(): void {
	const warning = vi.spyOn(console, 'warn').mockReturnValue();
	onTestFinished(() => warning.mockRestore());
}

/** The real adapters on fake native modules. */
export function createAudioFixture() {
	const native = new FakeNativeAudio();
	const requestPermission = vi.fn(async () => 'granted');
	Object.assign(modules.trackPlayer, createFakeTrackPlayer(native));
	Object.assign(modules.spindleAudio, createFakeSpindleAudio(native));
	Object.assign(modules.permissions, { request: requestPermission });
	const { audioEngine, audioEffects } = createDeviceAudio(NOTIFICATION_ICON);
	const events: AudioEngineEvent[] = [];
	audioEngine.subscribe((event) => events.push(event));

	function getEvents(...types: AudioEngineEvent['type'][]): AudioEngineEvent[] {
		return events.filter((event) => types.includes(event.type));
	}

	async function advanceTime(durationMs: number): Promise<void> {
		await waitUntilIdle();
		for (let remainingMs = durationMs; remainingMs > 0;) {
			const stepMs = Math.min(remainingMs, native.player.snapshotIntervalMs);
			native.player.advanceTime(stepMs);
			remainingMs -= stepMs;
			await waitUntilIdle();
		}
	}

	return { audioEngine, audioEffects, native, requestPermission, events, getEvents, advanceTime };
}

/** Plays source "first" with `nextSource` preloaded and no event recorded yet. */
export async function createPlayingFixture(nextSource: AudioSource | null = null) {
	const fixture = createAudioFixture();
	await fixture.audioEngine.loadSource(createSource('first'), PLAY_FROM_START);
	await fixture.audioEngine.setNextSource(nextSource);
	await waitUntilIdle();
	fixture.events.length = 0;
	return fixture;
}
