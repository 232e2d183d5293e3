import { expect, it, vi } from 'vitest';

import { createExpoNetworkMonitor } from '@/src/infrastructure/network/expo-network-monitor';

const expoNetwork = vi.hoisted(() => ({
	NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
	getNetworkStateAsync: vi.fn(),
	addNetworkStateListener: vi.fn(),
}));
vi.mock('expo-network', () => expoNetwork);

it.each([
	['NONE', false, 'offline'],
	['WIFI', true, 'wifi'],
	['ETHERNET', true, 'wifi'],
	['CELLULAR', true, 'other'],
	['VPN', true, 'other'],
])('maps network type %s', async (type, isConnected, expected) => {
	expoNetwork.getNetworkStateAsync.mockResolvedValue({ type, isConnected });

	expect(await createExpoNetworkMonitor().getConnectionType()).toBe(expected);
});

it('reports only changes of type or reachability', () => {
	const listener = vi.fn();
	createExpoNetworkMonitor().subscribe(listener);
	const emitState = expoNetwork.addNetworkStateListener.mock.lastCall?.[0];

	emitState({ type: 'WIFI', isConnected: true, isInternetReachable: false });
	emitState({ type: 'WIFI', isConnected: true, isInternetReachable: true });
	emitState({ type: 'WIFI', isConnected: true, isInternetReachable: true });
	emitState({ type: 'NONE', isConnected: false, isInternetReachable: false });

	expect(listener.mock.calls.flat()).toEqual(['wifi', 'wifi', 'offline']);
});
