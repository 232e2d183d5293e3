/** The rejection of a task whose `AbortSignal` was aborted before it committed anything. */
export class CancellationError extends Error {
	override readonly name = 'CancellationError';
}
