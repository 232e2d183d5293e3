import type { ScanService } from '@/src/application/services/scan/scan-service';
import type { ScanResult } from '@/src/domain/scan/scan-state';

/** Resolves with the result of the scan that a launch or a return to the foreground starts. */
export function runBackgroundRescan(scan: ScanService): Promise<ScanResult | null> {
	return new Promise((resolve) => {
		const unsubscribe = scan.store.subscribe(({ progress, lastResult }) => {
			if (progress) return;
			unsubscribe();
			resolve(lastResult);
		});
		scan.rescanInBackground();
	});
}
