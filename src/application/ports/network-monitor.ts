export type ConnectionType = 'offline' | 'wifi' | 'other';

export interface NetworkMonitor {
	getConnectionType(): Promise<ConnectionType>;
	/** Returns a function that removes the listener. */
	subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
