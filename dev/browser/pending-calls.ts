let pendingCallCount = 0;

/** Sets `data-has-pending-calls` on the body until `call` settles, so screenshots can wait. */
export async function trackPendingCall<Result>(call: Promise<Result>): Promise<Result> {
	updatePendingCallCount(1);
	try {
		return await call;
	} finally {
		updatePendingCallCount(-1);
	}
}

function updatePendingCallCount(delta: number): void {
	pendingCallCount += delta;
	document.body.toggleAttribute('data-has-pending-calls', pendingCallCount > 0);
}
