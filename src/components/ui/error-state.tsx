import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/domain/error-message';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
	readonly title?: string;
	/** The thrown error, or a sentence that states the cause. */
	readonly error: unknown;
	readonly onRetry: () => void;
}

export function ErrorState({
	title = 'Something went wrong',
	error,
	onRetry,
}: ErrorStateProps): ReactElement {
	return (
		<EmptyState
			isError
			icon="alert-circle-outline"
			title={title}
			message={getErrorMessage(error)}
			action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
		/>
	);
}
