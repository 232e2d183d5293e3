import type { ChangeNotifier, ChangeTopic } from './change-notifier';

/** Each publication makes every mounted list query again. */
const PUBLISH_INTERVAL_MS = 3000;

/** For a long series of writes, which must end with `publishPendingTopics`. */
export interface ThrottledPublisher {
	/** Publishes the first change at once, and later ones at most once per interval. */
	readonly reportChange: (...topics: ChangeTopic[]) => Promise<void>;
	readonly publishPendingTopics: () => Promise<void>;
	/** Makes the next `reportChange` publish at once. */
	readonly resetInterval: () => void;
}

export function createThrottledPublisher(changes: ChangeNotifier): ThrottledPublisher {
	const pendingTopics = new Set<ChangeTopic>();
	let publishedAt = 0;

	async function publishPendingTopics(): Promise<void> {
		if (pendingTopics.size === 0) return;
		const topics = [...pendingTopics];
		pendingTopics.clear();
		await changes.publish(...topics);
	}

	return {
		publishPendingTopics,
		async reportChange(...topics) {
			topics.forEach((topic) => pendingTopics.add(topic));
			if (Date.now() - publishedAt < PUBLISH_INTERVAL_MS) return;
			await publishPendingTopics();
			publishedAt = Date.now();
		},
		resetInterval() {
			publishedAt = 0;
		},
	};
}
