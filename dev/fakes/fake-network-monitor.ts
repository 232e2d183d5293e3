import { createStore } from 'zustand/vanilla';

import type { ConnectionType, NetworkMonitor } from '@/src/application/ports/network-monitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
	setConnectionType(connectionType: ConnectionType): void;
}

export function createFakeNetworkMonitor(initialType: ConnectionType = 'wifi'): FakeNetworkMonitor {
	const store = createStore<ConnectionType>(() => initialType);

	return {
		getConnectionType: async () => store.getState(),
		setConnectionType: (connectionType) => store.setState(connectionType),
		subscribe: (listener) => store.subscribe((connectionType) => listener(connectionType)),
	};
}
