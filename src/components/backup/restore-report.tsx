import type { ReactElement } from 'react';

import { Notice } from '@/src/components/ui/notice';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import type { BackupFile } from '@/src/domain/backup/backup-format';
import type { RestorePlan } from '@/src/domain/backup/restore-plan';
import { formatRelativeDateTime } from '@/src/domain/format';
import { useAccessActions, useReadStatus } from '@/src/hooks/access/use-access';

import { RestoreHeading } from './restore-heading';
import { summarizeChanges, summarizePrivacyChanges, type SummaryRow } from './restore-summary';
import { UnmatchedItemsGroup } from './unmatched-items-group';

type RestoreStatus = 'unchanged' | 'previewed' | 'restored';

const HEADLINES: Readonly<Record<RestoreStatus, Omit<SummaryRow, 'subtitle'>>> = {
	unchanged: { icon: 'check-all', title: 'Nothing to change' },
	previewed: { icon: 'file-restore-outline', title: 'Ready to restore' },
	restored: { icon: 'check', title: 'Backup restored' },
};

interface SummaryGroupProps {
	readonly title: string;
	readonly rows: readonly SummaryRow[];
}

function SummaryGroup({ title, rows }: SummaryGroupProps): ReactElement | null {
	if (rows.length === 0) return null;

	return (
		<SettingsGroup title={title}>
			{rows.map((row) => (
				<SettingsRow key={row.title} {...row} />
			))}
		</SettingsGroup>
	);
}

interface RestoreReportProps {
	readonly file: BackupFile;
	readonly plan: RestorePlan;
	readonly status: RestoreStatus;
}

export function RestoreReport({ file, plan, status }: RestoreReportProps): ReactElement {
	const readStatus = useReadStatus();
	const { requestAccess } = useAccessActions();
	const isRestored = status === 'restored';
	const subtitle = `${file.name}\nSaved ${formatRelativeDateTime(file.backup.createdAt)}`;

	return (
		<ScreenScrollView>
			<RestoreHeading {...HEADLINES[status]} subtitle={subtitle} />
			{readStatus !== 'granted' && !isRestored && (
				<SettingsGroup>
					<SettingsRow
						icon="folder-lock-outline"
						title="Grant access"
						subtitle="Spindle can't look for this backup's songs without it"
						onPress={requestAccess}
					/>
				</SettingsGroup>
			)}
			{status === 'unchanged' && readStatus === 'granted' && (
				<Notice
					icon="information-outline"
					message="Everything that this backup can restore is already on this device."
				/>
			)}
			<SummaryGroup title="Privacy" rows={summarizePrivacyChanges(plan, isRestored)} />
			<UnmatchedItemsGroup plan={plan} />
			<SummaryGroup
				title={isRestored ? 'What changed' : 'What will change'}
				rows={summarizeChanges(plan)}
			/>
		</ScreenScrollView>
	);
}
