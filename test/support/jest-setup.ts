import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { runCleanupTasks } from './cleanup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
	jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('@gorhom/bottom-sheet', () => ({
	...jest.requireActual('@gorhom/bottom-sheet/mock'),
	__esModule: true,
}));

jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	performAndroidHapticsAsync: jest.fn(),
}));

// Jest has no layout engine, so FlashList is given a phone's viewport and a fixed row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const viewport = { x: 0, y: 0, width: 390, height: 844 };
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: () => viewport,
		measureFirstChildLayout: () => viewport,
		measureItemLayout: () => ({ ...viewport, height: 68 }),
	};
});

// The query cache's garbage collection timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
	clearTimeout,
	setInterval,
	clearInterval,
});

configure({ asyncUtilTimeout: 20_000 });

// The real services update the screen from I/O callbacks and timers, which no act() scope can
// enclose. React then schedules as it does on a device, and tests wait with `findBy` queries.
beforeEach(() => {
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
	await cleanupAsync();
	await runCleanupTasks();
});
