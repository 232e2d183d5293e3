import type { ReactElement } from 'react';

import { Notice } from '@/src/components/ui/notice';
import { ScreenHero } from '@/src/components/ui/screen-hero';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import type { LockerState } from '@/src/domain/locker/locker-state';

import { DisconnectRow } from './disconnect-row';
import { FAILURE_MESSAGES, UNOFFICIAL_WARNING } from './locker-messages';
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
				<ScreenHero
					icon="cloud-alert-outline"
					title="Sign in again"
					message="Your saved sign-in no longer works, so your locker songs are hidden. Their ratings and playlist entries are safe."
					isError
				/>
			) : (
				<ScreenHero
					icon="cloud-outline"
					title="Stream your own music"
					message="Add the songs on your Subsonic-compatible server to your library."
				/>
			)}
			<Notice icon="alert-outline" message={UNOFFICIAL_WARNING} />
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
