/** Records, in the device log only, a failure that has no caller to report to. */
export function logError(message: string, error: unknown): void {
	console.warn(message, error);
}
