import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import type { Services } from '@/src/application/create-services';
import { ItemActionsProvider } from '@/src/components/item-actions/item-actions-provider';
import { LinkHandler } from '@/src/components/links/link-handler';
import { PlaybackNotices } from '@/src/components/player/playback-notices';
import { AppErrorBoundary } from '@/src/components/shell/app-error-boundary';
import { StartupErrorScreen } from '@/src/components/shell/startup-error-screen';
import { ThemedRoot } from '@/src/components/shell/themed-root';
import { createQueryClient, invalidateQueriesOnChange } from '@/src/hooks/query-client';
import { ServicesContext } from '@/src/hooks/use-services';
import { useStartup } from '@/src/hooks/use-startup';

import { RootNavigator } from './navigation/root-navigator';

interface AppProps {
	readonly services: Services;
}

export function App({ services }: AppProps): ReactElement {
	const [queryClient] = useState(createQueryClient);
	useEffect(
		() => invalidateQueriesOnChange(queryClient, services.changes),
		[queryClient, services]
	);

	return (
		<ServicesContext value={services}>
			<QueryClientProvider client={queryClient}>
				<AppContent />
			</QueryClientProvider>
		</ServicesContext>
	);
}

/** The splash screen stays until the first screen has rendered in the stored theme. */
function AppContent(): ReactElement | null {
	const { isReady, error, retryStartup } = useStartup();
	useEffect(() => {
		if (error) SplashScreen.hide();
	}, [error]);

	if (error) return <StartupErrorScreen error={error} onRetry={retryStartup} />;
	if (!isReady) return null;
	return (
		<ThemedRoot onReady={SplashScreen.hide}>
			<AppErrorBoundary>
				<ItemActionsProvider>
					<RootNavigator />
				</ItemActionsProvider>
			</AppErrorBoundary>
			<PlaybackNotices />
			<LinkHandler />
		</ThemedRoot>
	);
}
