import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { PLOT_HEIGHT } from '@/src/components/equalizer/band-geometry';
import { EqualizerEditor } from '@/src/components/equalizer/equalizer-editor';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { Skeleton, SkeletonBlock } from '@/src/components/ui/skeleton';
import { Switch } from '@/src/components/ui/switch';
import { hasAnyEffect } from '@/src/domain/equalizer/equalizer-state';
import { useEqualizerState } from '@/src/hooks/equalizer/use-equalizer';
import { useSetting, useUpdateSettings } from '@/src/hooks/use-settings';

function EqualizerSkeleton(): ReactElement {
	return (
		<Skeleton>
			<View style={styles.skeleton}>
				<SkeletonBlock height={TOUCH_TARGET_SIZE} radius={RADIUS.full} />
				<SkeletonBlock height={PLOT_HEIGHT} radius={RADIUS.group} />
			</View>
		</Skeleton>
	);
}

export function EqualizerScreen(): ReactElement {
	const support = useEqualizerState((state) => state.support);
	const isEnabled = useSetting('eqMasterEnabled');
	const updateSettings = useUpdateSettings();
	const isSupported = support !== null && hasAnyEffect(support);

	const masterSwitch = (
		<View style={styles.masterSwitch}>
			<Switch
				accessibilityLabel="Equalizer"
				isOn={isEnabled}
				onChange={(isOn) => updateSettings({ eqMasterEnabled: isOn })}
			/>
		</View>
	);

	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Equalizer" actions={isSupported && masterSwitch} />
			{support === null && <EqualizerSkeleton />}
			{isSupported && <EqualizerEditor support={support} isDisabled={!isEnabled} />}
			{support !== null && !isSupported && (
				<EmptyState
					icon="tune-vertical"
					title="Not supported on this device"
					message="This device has no audio effects for apps to use, so music plays as it was recorded."
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	skeleton: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
	masterSwitch: { paddingRight: SPACING.xs },
});
