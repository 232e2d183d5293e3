import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { Touchable } from '@/src/components/ui/touchable';
import { useLastScanResult, useScanProgress } from '@/src/hooks/scan/use-scan';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { formatScanProgress, getProgressFraction } from './scan-messages';

/** A smaller scan ends so soon that the banner would only make the list jump. */
const MIN_FILE_COUNT = 20;

/** Shows a long scan while it runs, and a failed one until the next scan. */
export function ScanStatusBanner(): ReactElement | null {
	const progress = useScanProgress();
	const outcome = useLastScanResult()?.outcome;

	if (!progress) {
		const hasFailed = outcome === 'failed' || outcome === 'diskFull';
		return hasFailed ? (
			<BannerButton title="The last scan didn't finish" detail="See why" isError />
		) : null;
	}
	if (progress.totalFileCount < MIN_FILE_COUNT) return null;
	return (
		<BannerButton title="Scanning" detail={formatScanProgress(progress)}>
			<ProgressBar progress={getProgressFraction(progress)} />
		</BannerButton>
	);
}

interface BannerButtonProps {
	readonly title: string;
	readonly detail: string;
	readonly isError?: boolean;
	readonly children?: ReactNode;
}

function BannerButton({ title, detail, isError, children }: BannerButtonProps): ReactElement {
	const navigation = useAppNavigation();
	const { colors } = useAppTheme();

	return (
		<Touchable
			onPress={() => navigation.navigate('ScanProgress')}
			style={[styles.banner, { backgroundColor: colors.surfaceContainer }]}
		>
			<View style={styles.labels}>
				<AppText variant="labelLarge" color={isError ? 'error' : 'onSurface'}>
					{title}
				</AppText>
				<AppText color={isError ? 'primary' : 'onSurfaceVariant'} isTabular>
					{detail}
				</AppText>
			</View>
			{children}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	banner: {
		minHeight: TOUCH_TARGET_SIZE,
		justifyContent: 'center',
		gap: SPACING.xs,
		marginTop: SPACING.sm,
		marginHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.card,
	},
	labels: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: SPACING.sm,
	},
});
