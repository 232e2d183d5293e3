import { useStore } from 'zustand';

import type { ScanService } from '@/src/application/services/scan/scan-service';
import type { ScanProgress, ScanResult } from '@/src/domain/scan/scan-state';
import { useServices } from '@/src/hooks/use-services';

export function useScanProgress(): ScanProgress | null {
	return useStore(useServices().scan.store, (state) => state.progress);
}

export function useIsScanning(): boolean {
	return useStore(useServices().scan.store, (state) => state.progress !== null);
}

export function useLastScanResult(): ScanResult | null {
	return useStore(useServices().scan.store, (state) => state.lastResult);
}

export function useScanActions(): Pick<ScanService, 'scanLibrary' | 'cancelScan'> {
	return useServices().scan;
}
