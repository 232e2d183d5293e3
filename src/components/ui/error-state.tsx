import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/domain/error-message';
import { FileValidationError, getFailureReason } from '@/src/domain/files/failure-reason';
import { StorageError } from '@/src/domain/storage';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
	readonly title: string;
	readonly error?: unknown;
	/** Shown unless `error` has its own wording for users. */
	readonly advice?: string;
	readonly onRetry: () => void;
}

export function ErrorState({
	title,
	error,
	advice = 'Try again. If it keeps happening, restart Spindle.',
	onRetry,
}: ErrorStateProps): ReactElement {
	const hasReason = error instanceof StorageError || error instanceof FileValidationError;

	return (
		<EmptyState
			isError
			icon="alert-circle-outline"
			title={title}
			message={hasReason ? getFailureReason(error) : advice}
			errorDetail={error && !hasReason ? getErrorMessage(error) : undefined}
			action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
		/>
	);
}
