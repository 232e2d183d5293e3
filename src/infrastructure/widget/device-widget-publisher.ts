import { getWidgetInfo, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetPublisher } from '@/src/application/ports/widget-publisher';

import { renderPlayerWidget } from './player-widget';

/** Must equal the widget's `name` in app.json. */
const WIDGET_NAME = 'PlayerWidget';

export function createDeviceWidgetPublisher(): WidgetPublisher {
	return {
		hasWidgets: async () => (await getWidgetInfo(WIDGET_NAME)).length > 0,
		publishSnapshot: (snapshot) =>
			requestWidgetUpdate({
				widgetName: WIDGET_NAME,
				renderWidget: (widgetInfo) => renderPlayerWidget(snapshot, widgetInfo),
			}),
	};
}
