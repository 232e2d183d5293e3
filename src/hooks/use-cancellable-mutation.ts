import {
	useMutation,
	type UseMutationOptions,
	type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { CancellationError } from '@/src/domain/cancellation-error';

export type CancellableMutation<Result, Variables> = UseMutationResult<
	Result | null,
	Error,
	Variables
> & { readonly cancelMutation: () => void };

/** A cancelled `runTask` is not a failure: the mutation succeeds with null. */
export function useCancellableMutation<Result, Variables>(
	runTask: (variables: Variables, signal: AbortSignal) => Promise<Result | null>,
	options: Omit<UseMutationOptions<Result | null, Error, Variables>, 'mutationFn'>
): CancellableMutation<Result, Variables> {
	const controllerRef = useRef<AbortController | null>(null);
	const mutation = useMutation({
		...options,
		async mutationFn(variables) {
			controllerRef.current = new AbortController();
			try {
				return await runTask(variables, controllerRef.current.signal);
			} catch (error) {
				if (error instanceof CancellationError) return null;
				throw error;
			}
		},
	});

	return { ...mutation, cancelMutation: () => controllerRef.current?.abort() };
}
