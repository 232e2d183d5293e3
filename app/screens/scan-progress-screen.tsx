import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { ArtFetchPrompt } from '@/src/components/art-fetch/art-fetch-prompt';
import { CoverFan } from '@/src/components/first-run/cover-fan';
import { IllustratedLayout } from '@/src/components/first-run/illustrated-layout';
import { LibraryTotals } from '@/src/components/scan/library-totals';
import { ScanHeadline } from '@/src/components/scan/scan-headline';
import { ScanProblems } from '@/src/components/scan/scan-problems';
import { SpinningRecord } from '@/src/components/scan/spinning-record';
import { Button, type ButtonAction } from '@/src/components/ui/button';
import { useLibraryOverview } from '@/src/hooks/scan/use-library-overview';
import { useLastScanResult, useScanActions, useScanProgress } from '@/src/hooks/scan/use-scan';
import { useStartScan } from '@/src/hooks/scan/use-start-scan';
import type { RootScreenProps } from '@/src/hooks/use-app-navigation';
import { useBackHandler } from '@/src/hooks/use-back-handler';

const CONTENT_HEIGHT = 610;

export function ScanProgressScreen({ navigation }: RootScreenProps<'ScanProgress'>): ReactElement {
	const progress = useScanProgress();
	const lastResult = useLastScanResult();
	const overview = useLibraryOverview();
	const { cancelScan } = useScanActions();
	const startScan = useStartScan();

	const result = progress ? null : lastResult;
	const hasTracks = overview !== undefined && overview.trackCount > 0;
	const isLibraryEmpty = overview?.trackCount === 0 && !overview.isStale;
	const artPaths = progress ? [] : (overview?.artPaths ?? []);

	const handleGoToLibrary = (): void => navigation.popTo('Tabs', { screen: 'Library' });
	useBackHandler(!navigation.canGoBack(), handleGoToLibrary);

	const getSecondaryAction = (): ButtonAction | null => {
		if (progress) return { label: 'Cancel', onPress: cancelScan };
		if (result?.outcome !== 'completed') return { label: 'Scan again', onPress: startScan };
		if (!isLibraryEmpty) return null;
		return { label: 'Choose folders', onPress: () => navigation.replace('DirectoryPicker') };
	};
	const secondaryAction = getSecondaryAction();

	const renderIllustration = (size: number): ReactElement =>
		artPaths.length > 0 ? (
			<CoverFan size={size} sources={artPaths} />
		) : (
			<SpinningRecord size={size} isSpinning={progress !== null} />
		);

	return (
		<IllustratedLayout
			contentHeight={CONTENT_HEIGHT}
			renderIllustration={renderIllustration}
			actions={
				<>
					<Button
						label="Go to Library"
						isDisabled={progress?.committedFileCount === 0 && !hasTracks}
						onPress={handleGoToLibrary}
						style={styles.primaryAction}
					/>
					{secondaryAction && <Button {...secondaryAction} variant="text" />}
				</>
			}
		>
			<ScanHeadline
				progress={progress}
				lastResult={lastResult}
				isLibraryEmpty={isLibraryEmpty}
			/>
			<View style={styles.cards}>
				{hasTracks && <LibraryTotals overview={overview} />}
				<ArtFetchPrompt />
				{result && <ScanProblems problems={result.problems} />}
			</View>
		</IllustratedLayout>
	);
}

const styles = StyleSheet.create({
	primaryAction: { flexGrow: 1 },
	cards: { gap: SPACING.sm },
});
