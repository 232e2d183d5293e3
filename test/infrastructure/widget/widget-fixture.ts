import { AppRegistry } from 'react-native';

import type { Adapters } from '@/src/application/adapters';
import { createDeviceWidgetPublisher } from '@/src/infrastructure/widget/device-widget-publisher';
import { registerWidgetTask } from '@/src/infrastructure/widget/widget-task';
import { fakeAndroidWidget, listDrawnProps } from '@/test/fakes/fake-android-widget';
import { flushPromises } from '@/test/support/playback-fixture';
import { createTestApp } from '@/test/support/test-app';
import type { TestDevice } from '@/test/support/test-device';

jest.mock('react-native-android-widget', () => {
	const { NativeModules } = jest.requireActual('react-native');
	NativeModules.AndroidWidget = jest.requireActual(
		'@/test/fakes/fake-android-widget'
	).fakeAndroidWidget;
	return jest.requireActual('react-native-android-widget');
});

/** Creates a new process on `device`, as index.ts does: nothing is started and no screen exists. */
export function createWidgetProcess(device?: TestDevice, overrides: Partial<Adapters> = {}) {
	const app = createTestApp(device, {
		widgetPublisher: createDeviceWidgetPublisher(),
		...overrides,
	});
	const registerHeadlessTask = jest
		.spyOn(AppRegistry, 'registerHeadlessTask')
		.mockImplementation();
	registerWidgetTask(app.services);
	const runTask = registerHeadlessTask.mock.lastCall![1]();

	async function sendEvent(widgetAction: string, clickData: object = {}) {
		await runTask({ ...fakeAndroidWidget.widgetInfo, widgetAction, ...clickData });
		await flushPromises();
	}

	return {
		...app,
		sendEvent,
		resizeWidget(width: number, height: number) {
			Object.assign(fakeAndroidWidget.widgetInfo, { width, height });
			return sendEvent('WIDGET_RESIZED');
		},
		clickElement(label: string) {
			const { clickAction, clickActionData } = getDrawnProps(label);
			return sendEvent('WIDGET_CLICK', {
				clickAction,
				clickActionData: JSON.stringify(clickActionData),
			});
		},
	};
}

/** Adds a widget of 360 by 340 dp, which starts a new process on `device`. */
export async function addWidget(...options: Parameters<typeof createWidgetProcess>) {
	fakeAndroidWidget.drawings = [];
	Object.assign(fakeAndroidWidget.widgetInfo, { width: 360, height: 340 });
	const widgetProcess = createWidgetProcess(...options);
	await widgetProcess.sendEvent('WIDGET_ADDED');
	return widgetProcess;
}

export function getDrawnProps(label: string) {
	const props = listDrawnProps().find(({ accessibilityLabel }) => accessibilityLabel === label);
	if (!props) throw new Error(`No widget element has label ${label}`);
	return props;
}

export function listDrawnValues(propName: 'text' | 'accessibilityLabel' | 'image') {
	return listDrawnProps()
		.map((props) => props[propName])
		.filter(Boolean);
}
