import type { ExternalFile, LinkSource } from '@/src/application/ports/link-source';

export interface FakeLinkSource extends LinkSource {
	/** Delivers `url` as another app would. It stays pending until it is consumed. */
	sendUrl(url: string): void;
	addFile(uri: string, name: string, bytes: Uint8Array): void;
}

export function createFakeLinkSource(): FakeLinkSource {
	const listeners = new Set<() => void>();
	const filesByUri = new Map<string, ExternalFile>();
	let pendingUrl: string | null = null;

	return {
		sendUrl(url) {
			pendingUrl = url;
			for (const listener of listeners) listener();
		},
		addFile(uri, name, bytes) {
			filesByUri.set(uri, {
				name,
				sizeBytes: bytes.length,
				readBytes: async (offset, length) => bytes.slice(offset, offset + length),
				close() {},
			});
		},
		async consumeUrl() {
			const url = pendingUrl;
			pendingUrl = null;
			return url;
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		async openFile(uri) {
			const file = filesByUri.get(uri);
			if (!file) throw new Error(`No file was added for uri ${uri}`);
			return file;
		},
	};
}
