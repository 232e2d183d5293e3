import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/domain/error-message';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
	readonly title?: string;
	/** The thrown error, or a sentence that states the cause. */
	readonly error: unknown;
	/** Shown with a thrown error. */
	readonly advice?: string;
	readonly onRetry: () => void;
}

export function ErrorState({
	title = 'Something went wrong',
	error,
	advice = 'Try again. If it keeps happening, restart Spindle.',
	onRetry,
}: ErrorStateProps): ReactElement {
	const isSentence = typeof error === 'string';

	return (
		<EmptyState
			isError
			icon="alert-circle-outline"
			title={title}
			message={isSentence ? error : advice}
			errorDetail={isSentence ? undefined : getErrorMessage(error)}
			action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
		/>
	);
}
