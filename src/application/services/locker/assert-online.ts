import type { NetworkMonitor } from '@/src/application/ports/network-monitor';
import { NetworkError } from '@/src/domain/network-error';

export async function assertOnline(networkMonitor: NetworkMonitor): Promise<void> {
	if ((await networkMonitor.getConnectionType()) === 'offline') {
		throw new NetworkError('offline', 'the device has no connection');
	}
}
