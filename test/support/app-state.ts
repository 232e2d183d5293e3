import { AppState, type AppStateStatus } from 'react-native';

import { addCleanupTask } from './cleanup';

/** Changes the state of Jest's `AppState` mock for one test, and calls its subscribed listeners. */
export function setAppState(appState: AppStateStatus) {
	AppState.currentState = appState;
	addCleanupTask(() => (AppState.currentState = 'active'));

	const { calls, results } = jest.mocked(AppState.addEventListener).mock;
	calls.forEach(([, listener], index) => {
		const isSubscribed = results[index]?.value.remove.mock.calls.length === 0;
		if (isSubscribed) listener(appState);
	});
}
