import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/button';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { formatCount } from '@/src/domain/format';
import type { LockerState } from '@/src/domain/locker/locker-state';
import { useLockerActions } from '@/src/hooks/locker/use-locker';

import { DisconnectRow } from './disconnect-row';
import { LockerHero, type LockerHeroProps } from './locker-hero';
import { FAILURE_MESSAGES, formatLastSync } from './locker-messages';
import { UnofficialWarning } from './locker-notice';
import { SyncRow } from './sync-row';

interface ConnectedViewProps {
	readonly state: LockerState;
}

export function ConnectedView({ state }: ConnectedViewProps): ReactElement {
	const { syncTracks } = useLockerActions();
	const { identity, lastSyncAt, syncProgress, syncFailure } = state;

	return (
		<>
			<LockerHero {...getHeroProps(state)}>
				{syncFailure && <Button label="Retry" icon="refresh" onPress={syncTracks} />}
			</LockerHero>
			<SettingsGroup>
				{identity && (
					<SettingsRow
						icon="account-outline"
						title={identity.username}
						subtitle={identity.serverUrl}
					/>
				)}
				<SyncRow
					title={syncProgress ? 'Syncing' : 'Sync now'}
					idleText={formatLastSync(lastSyncAt)}
					progress={syncProgress}
				/>
				<DisconnectRow />
			</SettingsGroup>
			<UnofficialWarning />
		</>
	);
}

function getHeroProps({ syncFailure, lastSyncAt, trackCount }: LockerState): LockerHeroProps {
	if (syncFailure === 'offline') {
		return {
			icon: 'cloud-off-outline',
			title: "You're offline",
			message: "Your locker songs stay in your library, and play once you're back online.",
		};
	}
	if (syncFailure) {
		return {
			icon: 'cloud-alert',
			title: "Couldn't sync",
			message: FAILURE_MESSAGES[syncFailure],
			isError: true,
		};
	}
	return {
		icon: 'cloud-check-outline',
		title: 'Connected',
		message:
			lastSyncAt === null
				? 'Your songs are on their way. You can keep listening.'
				: describeTrackCount(trackCount),
	};
}

function describeTrackCount(trackCount: number): string {
	return trackCount === 0
		? 'Your locker is empty. Add music to it, then sync.'
		: `${formatCount(trackCount, 'song')} in your library, marked with a cloud.`;
}
