import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from './use-services';

interface StartupState {
	readonly isReady: boolean;
	readonly error: Error | null;
	readonly retryStartup: () => void;
}

/** Starts the services, then rescans on launch and on each return to the foreground. */
export function useStartup(): StartupState {
	const { startup, scan } = useServices();
	const { isSuccess, error, refetch } = useQuery({
		queryKey: ['startup'],
		queryFn: () => startup.start().then(() => null),
	});

	useEffect(() => {
		if (!isSuccess) return undefined;
		void scan.rescanInBackground();
		const subscription = AppState.addEventListener('change', (appState) => {
			if (appState === 'active') void scan.rescanInBackground();
		});
		return () => subscription.remove();
	}, [isSuccess, scan]);

	return { isReady: isSuccess, error, retryStartup: () => void refetch() };
}
