import { SpindleDashClock } from '@/modules/spindle-dashclock/spindle-dashclock';
import type { LockScreenPublisher } from '@/src/application/ports/lock-screen-publisher';

export function createDashClockPublisher(): LockScreenPublisher {
	return {
		publishEntry: ({ title, artist, clickUrl }) =>
			SpindleDashClock.publishEntry(title, artist, clickUrl),
		clearEntry: () => SpindleDashClock.clearEntry(),
	};
}
