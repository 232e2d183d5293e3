import {
	addNetworkStateListener,
	getNetworkStateAsync,
	NetworkStateType,
	type NetworkState,
} from 'expo-network';

import type { ConnectionType, NetworkMonitor } from '@/src/application/ports/network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
	return {
		getConnectionType: async () => toConnectionType(await getNetworkStateAsync()),
		subscribe(listener) {
			let lastState: NetworkState = {};
			// Android also reports signal strength changes. A reachability change is passed on, since
			// requests that failed behind a captive portal can then succeed.
			const subscription = addNetworkStateListener((state) => {
				const hasChanged =
					state.type !== lastState.type ||
					state.isInternetReachable !== lastState.isInternetReachable;
				lastState = state;
				if (hasChanged) listener(toConnectionType(state));
			});
			return () => subscription.remove();
		},
	};
}

function toConnectionType({ isConnected, type }: NetworkState): ConnectionType {
	if (!isConnected) return 'offline';
	return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'other';
}
