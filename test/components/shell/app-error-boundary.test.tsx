import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { AppErrorBoundary } from '@/src/components/shell/app-error-boundary';
import { TabHeader } from '@/src/components/ui/tab-header';
import { renderUi } from '@/test/components/ui/render-ui';

const Stack = createNativeStackNavigator();

function InitialScreen() {
	return <TabHeader title="Library" />;
}

function ThrowingScreen(): never {
	throw new Error('render failure');
}

afterEach(() => jest.restoreAllMocks());

describe('AppErrorBoundary', () => {
	it('returns to the initial screen, not to the one that threw', async () => {
		// React logs each error that a boundary catches.
		jest.spyOn(console, 'error').mockImplementation();
		await renderUi(
			<AppErrorBoundary>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					<Stack.Screen name="Tabs" component={InitialScreen} />
					<Stack.Screen name="Settings" component={ThrowingScreen} />
				</Stack.Navigator>
			</AppErrorBoundary>
		);
		await fireEventAsync.press(screen.getByLabelText('Settings'));

		await fireEventAsync.press(await screen.findByText('Back to Spindle'));

		expect(await screen.findByText('Library')).toBeOnTheScreen();
	});
});
