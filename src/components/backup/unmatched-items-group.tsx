import { useState, type ReactElement } from 'react';

import {
	FailureReportDialog,
	type FailureReportItem,
} from '@/src/components/ui/failure-report-dialog';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import type { RestorePlan } from '@/src/domain/backup/restore-plan';
import { formatCount } from '@/src/domain/format';
import { isAbsolutePath } from '@/src/domain/path-matcher';
import { isOnInternalStorage, removeVolumeRoot } from '@/src/domain/volume-path';

import { formatNonzeroCount } from './restore-summary';

function formatLocation(uri: string): string {
	if (!isAbsolutePath(uri)) return 'Online locker';
	return (isOnInternalStorage(uri) ? 'Internal storage' : 'SD card') + removeVolumeRoot(uri);
}

function listUnmatchedItems({
	unmatchedDirectories,
	unmatchedTracks,
}: RestorePlan): FailureReportItem[] {
	return [
		...unmatchedDirectories.map((path) => ({
			name: formatLocation(path),
			reason: 'This folder has no music on this device',
		})),
		...unmatchedTracks.map(({ title, uri }) => ({ name: title, reason: formatLocation(uri) })),
	];
}

export function UnmatchedItemsGroup({ plan }: { readonly plan: RestorePlan }): ReactElement | null {
	const [isReportVisible, setIsReportVisible] = useState(false);
	const unmatchedText = [
		formatNonzeroCount(plan.unmatchedTracks, 'song'),
		formatNonzeroCount(plan.unmatchedDirectories, 'folder'),
	]
		.filter(Boolean)
		.join(' and ');
	if (unmatchedText === '' && plan.unavailableTrackCount === 0) return null;

	return (
		<SettingsGroup title="Missing music">
			{unmatchedText !== '' && (
				<SettingsRow
					icon="alert-circle-outline"
					title={`${unmatchedText} not found`}
					subtitle="See what is left out"
					onPress={() => setIsReportVisible(true)}
				/>
			)}
			{plan.unavailableTrackCount > 0 && (
				<SettingsRow
					icon="folder-alert-outline"
					title={`${formatCount(plan.unavailableTrackCount, 'song')} outside your libraries`}
					subtitle="Included, but hidden until you add the folder or insert the card"
				/>
			)}
			{isReportVisible && (
				<FailureReportDialog
					isVisible
					title="Not found on this device"
					message="Copy the music here or connect your locker, then restore this backup again."
					failures={listUnmatchedItems(plan)}
					onDismiss={() => setIsReportVisible(false)}
				/>
			)}
		</SettingsGroup>
	);
}
