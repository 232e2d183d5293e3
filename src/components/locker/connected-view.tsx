import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import { ScreenHero, type ScreenHeroProps } from '@/src/components/ui/screen-hero';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { formatCount } from '@/src/domain/format';
import type { LockerState } from '@/src/domain/locker/locker-state';
import { useLockerActions } from '@/src/hooks/locker/use-locker';

import { DisconnectRow } from './disconnect-row';
import { FAILURE_MESSAGES, formatLastSync, UNOFFICIAL_WARNING } from './locker-messages';
import { SyncRow } from './sync-row';

interface ConnectedViewProps {
	readonly state: LockerState;
}

export function ConnectedView({ state }: ConnectedViewProps): ReactElement {
	const { syncTracks } = useLockerActions();
	const { identity, lastSyncAt, syncProgress, syncFailure, isOffline } = state;
	const isRetryVisible = isOffline || syncFailure !== null;

	return (
		<>
			<ScreenHero {...getHeroProps(state)}>
				{isRetryVisible && <Button label="Retry" icon="refresh" onPress={syncTracks} />}
			</ScreenHero>
			<SettingsGroup>
				{identity && (
					<SettingsRow
						icon="account-outline"
						title={identity.username}
						subtitle={identity.serverUrl}
					/>
				)}
				<SyncRow
					title="Sync now"
					idleText={formatLastSync(lastSyncAt)}
					progress={syncProgress}
				/>
				<DisconnectRow />
			</SettingsGroup>
			<Notice icon="alert-outline" message={UNOFFICIAL_WARNING} />
		</>
	);
}

function getHeroProps(state: LockerState): ScreenHeroProps {
	const { isOffline, syncFailure } = state;
	if (isOffline) {
		return {
			icon: 'cloud-off-outline',
			title: "You're offline",
			message: "Your locker songs stay in your library, and play once you're back online.",
		};
	}
	if (syncFailure) {
		return {
			icon: 'cloud-alert-outline',
			title: "Couldn't sync",
			message: FAILURE_MESSAGES[syncFailure],
			isError: true,
		};
	}
	return { icon: 'cloud-check-outline', title: 'Connected', message: describeContents(state) };
}

function describeContents({ lastSyncAt, syncProgress, trackCount }: LockerState): string {
	if (lastSyncAt === null) {
		return syncProgress
			? 'Your songs are on their way. You can keep listening.'
			: 'Sync to add your songs.';
	}
	return trackCount === 0
		? 'Your locker is empty. Add music to it, then sync.'
		: `${formatCount(trackCount, 'song')} in your library, marked with a cloud.`;
}
