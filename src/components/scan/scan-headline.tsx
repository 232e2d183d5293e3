import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { getFileName } from '@/src/domain/path';
import type { ScanState } from '@/src/domain/scan/scan-state';

import { formatScanProgress, formatScanResult, getProgressFraction } from './scan-messages';

interface ScanHeadlineProps extends ScanState {
	readonly isLibraryEmpty: boolean;
}

export function ScanHeadline(props: ScanHeadlineProps): ReactElement {
	const { progress } = props;
	const { title, message } = getHeadlineText(props);

	return (
		<View style={styles.column}>
			<AppText
				accessibilityRole="header"
				accessibilityLiveRegion="polite"
				variant="displaySmall"
				isCentered
			>
				{title}
			</AppText>
			<AppText
				variant="bodyLarge"
				color="onSurfaceVariant"
				isCentered
				isTabular={progress !== null}
			>
				{message}
			</AppText>
			{progress && (
				<View style={styles.progress}>
					<ProgressBar
						progress={getProgressFraction(progress)}
						accessibilityLabel="Scan progress"
					/>
					<AppText
						variant="bodySmall"
						color="onSurfaceVariant"
						numberOfLines={1}
						isCentered
					>
						{getFileName(progress.currentPath ?? ' ')}
					</AppText>
				</View>
			)}
		</View>
	);
}

function getHeadlineText({ progress, lastResult, isLibraryEmpty }: ScanHeadlineProps): {
	title: string;
	message: string | null;
} {
	if (progress || !lastResult) {
		return { title: 'Finding your music', message: progress && formatScanProgress(progress) };
	}
	const message = formatScanResult(lastResult);
	if (lastResult.outcome === 'cancelled') return { title: 'Scan cancelled', message };
	if (lastResult.outcome !== 'completed') return { title: "Couldn't finish the scan", message };
	if (isLibraryEmpty)
		return { title: 'No music found', message: 'There are no songs in the folders you chose.' };
	return { title: 'Your music is ready', message };
}

const styles = StyleSheet.create({
	column: { gap: SPACING.xs },
	progress: { gap: SPACING.sm, paddingTop: SPACING.md },
});
