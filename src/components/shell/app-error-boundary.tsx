import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/src/components/ui/empty-state';
import { Screen } from '@/src/components/ui/screen';
import { getErrorMessage } from '@/src/domain/error-message';
import { useBackHandler } from '@/src/hooks/use-back-handler';

function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
	useBackHandler(true, resetErrorBoundary);

	return (
		<Screen>
			<EmptyState
				isError
				icon="alert-circle-outline"
				title="This screen stopped working"
				message="Your music and playlists aren't affected."
				errorDetail={getErrorMessage(error)}
				action={{ label: 'Back to Spindle', onPress: resetErrorBoundary }}
			/>
		</Screen>
	);
}

interface AppErrorBoundaryProps {
	readonly children: ReactNode;
}

/** Playback continues after a rendering error, because the services run outside React. */
export function AppErrorBoundary({ children }: AppErrorBoundaryProps): ReactElement {
	return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}
