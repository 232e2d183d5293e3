import { useCallback } from 'react';

import { logError } from '@/src/domain/log-error';
import { useToast } from '@/src/hooks/use-toast';

/** Resolves with undefined, after showing `message`, if `operation` rejects. */
type ReportFailure = <Result>(
	operation: Promise<Result>,
	message: string
) => Promise<Result | undefined>;

export function useFailureToast(): ReportFailure {
	const { showToast } = useToast();

	return useCallback(
		(operation, message) =>
			operation.catch((error: unknown) => {
				logError(message, error);
				showToast(message);
				return undefined;
			}),
		[showToast]
	);
}
