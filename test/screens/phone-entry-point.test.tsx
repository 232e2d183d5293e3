import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

// Only the native side is replaced: every adapter that index.ts creates is the real one.
jest.mock('expo-sqlite', () => ({
	async openDatabaseAsync() {
		const { createNodeDatabase } = jest.requireActual('@/dev/node/node-database');
		const database = createNodeDatabase(':memory:');
		return {
			execAsync: database.executeScript,
			getAllAsync: database.getRows,
			prepareAsync: async (sql) => ({
				executeAsync: async (parameters) => ({
					changes: await database.runStatement(sql, parameters),
				}),
			}),
		};
	},
}));
jest.mock('expo-constants', () => ({
	__esModule: true,
	default: { expoConfig: jest.requireActual('@/app.json').expo },
}));
jest.mock('expo-media-library/legacy', () => ({
	getPermissionsAsync: async () => ({
		granted: false,
		status: 'undetermined',
		canAskAgain: true,
	}),
}));
jest.mock('expo-network', () => ({
	...jest.requireActual('expo-network'),
	getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('react-native-image-colors', () => ({}));
jest.mock('@/modules/spindle-audio/spindle-audio', () => ({
	SpindleAudio: {
		addListener: jest.fn(),
		releaseEffects: jest.fn(),
		getEffectCapabilities: async () => ({ equalizer: null }),
	},
}));
jest.mock('@/modules/spindle-dashclock/spindle-dashclock', () => ({
	SpindleDashClock: { clearEntry: jest.fn() },
}));
jest.mock('@/modules/spindle-links/spindle-links', () => ({
	SpindleLinks: { consumeUrl: async () => null },
}));
jest.mock('@/modules/spindle-storage/spindle-storage', () => ({ SpindleStorage: {} }));
NativeModules.TrackPlayerModule = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

beforeAll(() => import('@/index'));

describe('index.ts', () => {
	it('reaches First run without a warning', async () => {
		const logWarning = jest.spyOn(console, 'warn');
		const [, getRootComponent] = registerComponent.mock.calls.findLast(
			([name]) => name === 'main'
		);
		const RootComponent = getRootComponent();

		await renderAsync(<RootComponent />);

		expect(await screen.findByRole('button', { name: 'Grant access' })).toBeOnTheScreen();
		expect(logWarning).not.toHaveBeenCalled();
	});

	it('registers the playback service and the widget task', () => {
		const taskNames = registerHeadlessTask.mock.calls.map(([taskName]) => taskName);

		expect(taskNames).toEqual(['TrackPlayer', 'RNWidgetBackgroundTask']);
	});
});
