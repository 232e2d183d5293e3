import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Settings } from '@/src/domain/settings';
import { pressButton } from '@/test/support/screen-actions';

import { flushPromises } from './playback-fixture';
import { renderApp } from './render-app';
import { SEED_DIRECTORY, type TrackSeed } from './seed-tracks';
import { startSeededApp } from './seeded-app';

const DEFAULT_SEEDS: readonly TrackSeed[] = ['Alpha', 'Bravo', 'Charlie'].map((title) => ({
	title,
	artist: 'Moss',
	uri: `${SEED_DIRECTORY}/${title}.mp3`,
	durationMs: 250_000,
}));

interface PlayerAppOptions {
	readonly seeds?: readonly TrackSeed[];
	readonly settings?: Partial<Settings>;
}

/** Opens the Library, by default on "Alpha", "Bravo" and "Charlie" of 4:10 each. */
export async function renderPlayerApp({
	seeds = DEFAULT_SEEDS,
	settings = {},
}: PlayerAppOptions = {}) {
	const app = await startSeededApp(seeds);
	app.services.settingsStore.setState(settings);
	await renderApp(app);
	const { audioEngine, audioEffects } = app.device.adapters;

	return {
		...app,
		engine: audioEngine,
		effects: audioEffects,
		playback: app.services.playback,
		advanceTime: (durationMs: number) => act(() => audioEngine.advanceTime(durationMs)),
	};
}

/** Plays the Library from the track "Alpha" and opens Now playing. */
export async function renderNowPlaying(options?: PlayerAppOptions) {
	const app = await renderPlayerApp(options);
	await pressButton(/^Alpha/);
	await pressButton(/^Now playing/);
	return app;
}

async function fireAndFlush(...parameters: Parameters<typeof fireEventAsync>) {
	await fireEventAsync(...parameters);
	await act(flushPromises);
}

/** Sends one of the events that Android's slider emits. */
export async function emitSliderEvent(
	slider: Parameters<typeof fireEventAsync>[0],
	eventName: 'SlidingStart' | 'ValueChange' | 'SlidingComplete',
	value: number
) {
	await fireAndFlush(slider, `onRNCSlider${eventName}`, { nativeEvent: { value } });
}

export async function dragSlider(label: string, value: number) {
	const slider = await screen.findByLabelText(label);
	await emitSliderEvent(slider, 'SlidingStart', 0);
	await emitSliderEvent(slider, 'ValueChange', value);
	await emitSliderEvent(slider, 'SlidingComplete', value);
}

export function longPressSeekBar() {
	return act(async () =>
		fireGestureHandler(getByGestureTestId('seek-bar-long-press'), [{ state: State.ACTIVE }])
	);
}

export async function performRowAction(name: string | RegExp, actionName: string) {
	await fireAndFlush(await screen.findByRole('button', { name }), 'accessibilityAction', {
		nativeEvent: { actionName },
	});
}

export function getElapsedTime() {
	return screen.getByTestId('elapsed-time').props.children;
}
