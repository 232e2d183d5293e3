import { Mutex } from 'async-mutex';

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
	const mutex = new Mutex();
	let queuedUpdate: Promise<void> | null = null;
	let publishedJson: string | null = null;

	async function publishChanges(): Promise<void> {
		queuedUpdate = null;
		if (!(await widgetPublisher.hasWidgets())) return;
		const snapshot = await readWidgetSnapshot(dependencies);
		const snapshotJson = JSON.stringify(snapshot);
		if (snapshotJson === publishedJson) return;
		await widgetPublisher.publishSnapshot(snapshot);
		publishedJson = snapshotJson;
	}

	/** Calls that arrive before an update has begun share that update. */
	function updateWidgets(): Promise<void> {
		queuedUpdate ??= mutex.runExclusive(publishChanges);
		return queuedUpdate;
	}

	function requestUpdate(): void {
		// Drawing blocks the native modules thread, which a loading track needs for its commands.
		if (playback.store.getState().status === 'loading') return;
		updateWidgets().catch((error) => logError('Updating the widgets failed', error));
	}

	return {
		updateWidgets,
		async redrawWidgets() {
			await mutex.runExclusive(() => {
				publishedJson = null;
			});
			await updateWidgets();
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
