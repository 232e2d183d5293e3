import { coalesceCalls } from '@/src/application/coalesce-calls';
import type { ServiceContext } from '@/src/application/service-context';
import { logError } from '@/src/domain/log-error';

import { readWidgetSnapshot, type SnapshotDependencies } from './read-widget-snapshot';

export interface WidgetService {
	/** Keeps the widgets current for the life of the process. */
	start(): Promise<void>;
	/** Redraws the widgets if their content has changed. */
	updateWidgets(): Promise<void>;
	/** Redraws the widgets even if their content is unchanged, as a new or resized one needs. */
	redrawWidgets(): Promise<void>;
}

type WidgetDependencies = SnapshotDependencies &
	Pick<ServiceContext, 'changes' | 'networkMonitor' | 'widgetPublisher'>;

export function createWidgetService(dependencies: WidgetDependencies): WidgetService {
	const { changes, networkMonitor, playback, settingsStore, widgetPublisher } = dependencies;
	let publishedJson: string | null = null;
	let isRedrawRequested = false;

	const updateWidgets = coalesceCalls(async () => {
		if (isRedrawRequested) publishedJson = null;
		isRedrawRequested = false;
		if (!(await widgetPublisher.hasWidgets())) return;
		const snapshot = await readWidgetSnapshot(dependencies);
		const snapshotJson = JSON.stringify(snapshot);
		if (snapshotJson === publishedJson) return;
		await widgetPublisher.publishSnapshot(snapshot);
		publishedJson = snapshotJson;
	});

	function requestUpdate(): void {
		// Drawing blocks the native modules thread, which a loading track needs for its commands.
		if (playback.store.getState().status === 'loading') return;
		updateWidgets().catch((error) => logError('Updating the widgets failed', error));
	}

	return {
		updateWidgets,
		redrawWidgets() {
			isRedrawRequested = true;
			return updateWidgets();
		},
		async start() {
			playback.store.subscribe(requestUpdate);
			settingsStore.subscribe(requestUpdate);
			networkMonitor.subscribe(requestUpdate);
			changes.subscribe(requestUpdate);
			requestUpdate();
		},
	};
}
