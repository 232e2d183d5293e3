import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/ui/empty-state';
import { useAccessActions, useReadStatus } from '@/src/hooks/access/use-access';

interface NoAccessStateProps {
	readonly onGrant: () => void;
}

export function NoAccessState({ onGrant }: NoAccessStateProps): ReactElement {
	const { openSystemSettings } = useAccessActions();
	const message =
		useReadStatus() === 'blocked'
			? 'Access is turned off for Spindle. Turn it on in system settings, under Permissions.'
			: 'Spindle needs access to your music files to find and play them.';

	return (
		<EmptyState
			icon="folder-lock-outline"
			title="No access to your music"
			message={message}
			action={{ label: 'Grant access', onPress: onGrant }}
			secondaryAction={{ label: 'Open system settings', onPress: openSystemSettings }}
		/>
	);
}
