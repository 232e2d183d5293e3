const LOCK_TIMEOUT_MS = 3000;

/** Resolves with false when another tab runs the preview: SQLite's web build allows only one. */
export function acquireTabLock(): Promise<boolean> {
	return new Promise((resolve) => {
		const holdUntilUnload = (): Promise<never> => new Promise(() => resolve(true));
		navigator.locks
			.request(
				'spindle-preview',
				{ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
				holdUntilUnload
			)
			.catch(() => resolve(false));
	});
}
