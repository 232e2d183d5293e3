import type { ReactElement } from 'react';

import { SettingsGroup } from '@/src/components/ui/settings-group';
import type { LockerState } from '@/src/domain/locker/locker-state';

import { DisconnectRow } from './disconnect-row';
import { LockerHero } from './locker-hero';
import { FAILURE_MESSAGES } from './locker-messages';
import { UnofficialWarning } from './locker-notice';
import { SignInForm } from './sign-in-form';
import { SyncRow } from './sync-row';

interface SignInViewProps {
	readonly state: LockerState;
}

export function SignInView({ state }: SignInViewProps): ReactElement {
	const { identity, lastSyncAt, syncProgress, syncFailure } = state;
	const hasLostAccess = identity !== null || lastSyncAt !== null;

	return (
		<>
			{hasLostAccess ? (
				<LockerHero
					icon="cloud-alert"
					title="Sign in again"
					message="Your locker songs are hidden until you do. Their ratings and playlist entries are safe."
					isError
				/>
			) : (
				<LockerHero
					icon="cloud-outline"
					title="Stream your own music"
					message="Add the songs on your Subsonic-compatible server to your library."
				/>
			)}
			<UnofficialWarning />
			<SignInForm identity={identity} />
			{identity && (
				<SettingsGroup>
					<SyncRow
						title="Retry saved sign-in"
						idleText={FAILURE_MESSAGES[syncFailure ?? 'rejected']}
						progress={syncProgress}
					/>
					<DisconnectRow />
				</SettingsGroup>
			)}
		</>
	);
}
