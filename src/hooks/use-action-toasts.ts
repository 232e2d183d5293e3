import { useMemo } from 'react';

import { logError } from '@/src/domain/log-error';

import { useToast, type ToastControls } from './use-toast';

/** Tells the user how an action ended, also after the calling component has unmounted. */
export interface ActionToasts extends Pick<ToastControls, 'showToast'> {
	/** Resolves with undefined, after showing `failureMessage`, if `operation` rejects. */
	readonly reportFailure: <Result>(
		operation: Promise<Result>,
		failureMessage: string
	) => Promise<Result | undefined>;
	readonly showUndoToast: (message: string, undo: () => Promise<unknown>) => void;
}

export function useActionToasts(): ActionToasts {
	const { showToast } = useToast();

	return useMemo(() => {
		const reportFailure: ActionToasts['reportFailure'] = (operation, failureMessage) =>
			operation.catch((error: unknown) => {
				logError(`Action failed with failureMessage "${failureMessage}"`, error);
				showToast(failureMessage);
				return undefined;
			});

		return {
			showToast,
			reportFailure,
			showUndoToast: (message, undo) =>
				showToast(message, { onUndo: () => void reportFailure(undo(), "Couldn't undo") }),
		};
	}, [showToast]);
}
