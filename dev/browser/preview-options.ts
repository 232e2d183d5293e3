const parameters = new URLSearchParams(window.location.search);

/** The device state that the URL selects; docs/contributing.md lists the parameters. */
export const previewOptions = {
	access: parameters.get('access'),
	writeAccess: parameters.get('writeAccess'),
	locker: parameters.get('locker'),
	isOffline: parameters.get('network') === 'offline',
	areEffectsSupported: parameters.get('effects') !== 'unsupported',
	isSdCardEjected: parameters.get('sdCard') === 'ejected',
	storagePort: Number(parameters.get('storagePort') ?? Number(window.location.port) + 1),
};
