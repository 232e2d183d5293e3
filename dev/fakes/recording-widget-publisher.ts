import type { WidgetPublisher } from '@/src/application/ports/widget-publisher';
import type { WidgetSnapshot } from '@/src/domain/widget/widget-snapshot';

export interface RecordingWidgetPublisher extends WidgetPublisher {
	readonly snapshots: WidgetSnapshot[];
	addWidget(): void;
}

/** Starts with no widget on the home screen. */
export function createRecordingWidgetPublisher(): RecordingWidgetPublisher {
	const snapshots: WidgetSnapshot[] = [];
	let hasWidgets = false;

	return {
		snapshots,
		addWidget() {
			hasWidgets = true;
		},
		hasWidgets: async () => hasWidgets,
		async publishSnapshot(snapshot) {
			snapshots.push(snapshot);
		},
	};
}
