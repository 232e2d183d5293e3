import type { WidgetSnapshot } from '@/src/domain/widget/widget-snapshot';

export interface WidgetPublisher {
	/** Resolves with true when at least one widget is on the home screen. */
	hasWidgets(): Promise<boolean>;
	/** Redraws every widget. */
	publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
