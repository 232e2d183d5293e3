const parameters = new URLSearchParams(window.location.search);

/** The device state that the URL selects; docs/contributing.md lists the parameters. */
export const previewOptions = {
	access: parameters.get('access'),
	writeAccess: parameters.get('writeAccess'),
	locker: parameters.get('locker'),
	openWithPath: parameters.get('openWith'),
	isOffline: parameters.get('network') === 'offline',
	areEffectsSupported: parameters.get('effects') !== 'unsupported',
	isSdCardEjected: parameters.get('sdCard') === 'ejected',
	/** A SQLite file that replaces the database, so that a test can skip the first run. */
	databaseSnapshotUrl: parameters.get('databaseSnapshot'),
	storagePort: Number(parameters.get('storagePort') ?? Number(window.location.port) + 1),
};

/**
 * `#database=stalled` holds every read, which shows loading states, and `#database=failing` rejects
 * it, which shows error states. The fragment can change without a reload.
 */
export function getDatabaseState(): string | null {
	return new URLSearchParams(window.location.hash.slice(1)).get('database');
}
