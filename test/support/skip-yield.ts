/** A `YieldControl` that is never cancelled and does not wait for the event loop. */
export function skipYield(): Promise<void> {
	return Promise.resolve();
}
