import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { FailureReportDialog } from '@/src/components/ui/failure-report-dialog';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { formatCount, formatNumber, joinDetails } from '@/src/domain/format';
import { getFileName, getParentPath } from '@/src/domain/path';
import type { FileProblem } from '@/src/domain/scan/scan-state';

const REASON_LABELS: Record<FileProblem['reason'], string> = {
	empty: 'Empty',
	damaged: 'Damaged',
	unreadable: 'Unreadable',
};

interface ScanProblemsProps {
	readonly problems: readonly FileProblem[];
}

export function ScanProblems({ problems }: ScanProblemsProps): ReactElement | null {
	const [isReportVisible, setIsReportVisible] = useState(false);
	if (problems.length === 0) return null;

	const title = `${formatCount(problems.length, 'file')} couldn't be read`;
	const reasonTotals = Object.entries(REASON_LABELS).map(([reason, label]) => {
		const fileCount = problems.filter((problem) => problem.reason === reason).length;
		return fileCount > 0 && `${formatNumber(fileCount)} ${label.toLowerCase()}`;
	});
	const failures = problems.map(({ path, reason }) => ({
		name: getFileName(path),
		reason: `${REASON_LABELS[reason]} file in “${getFileName(getParentPath(path))}”`,
	}));

	return (
		<View style={styles.card}>
			<SettingsRow
				icon="file-alert-outline"
				title={title}
				subtitle={joinDetails(reasonTotals)}
				onPress={() => setIsReportVisible(true)}
			/>
			<FailureReportDialog
				isVisible={isReportVisible}
				title={title}
				message="Files like this stay in your library, but may not play."
				failures={failures}
				onDismiss={() => setIsReportVisible(false)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
