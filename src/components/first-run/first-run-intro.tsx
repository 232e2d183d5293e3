import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { CoverFan } from './cover-fan';
import { IllustratedLayout } from './illustrated-layout';

const CONTENT_HEIGHT = 450;

const SAMPLE_COVERS = [
	require('@/assets/first-run/low-sun.jpg'),
	require('@/assets/first-run/tide-tables.jpg'),
	require('@/assets/first-run/three-forms.jpg'),
];

const EXPLANATIONS = [
	{
		icon: 'folder-music-outline',
		title: 'Spindle needs your music files',
		detail: 'To play them, fix tags and move them',
	},
	{
		icon: 'shield-check-outline',
		title: 'No account, no tracking',
		detail: 'Your listening stays on this phone',
	},
] as const;

interface FirstRunIntroProps {
	readonly onGrant: () => void;
	readonly onRestore: () => void;
	readonly onDecline: () => void;
}

export function FirstRunIntro({ onGrant, onRestore, onDecline }: FirstRunIntroProps): ReactElement {
	const { hasLargeText } = useWindowClass();

	return (
		<IllustratedLayout
			contentHeight={CONTENT_HEIGHT}
			renderIllustration={(size) => <CoverFan size={size} sources={SAMPLE_COVERS} />}
			actions={
				<>
					<Button label="Grant access" onPress={onGrant} style={styles.primaryAction} />
					<View style={styles.secondaryActions}>
						<Button label="Restore a backup" variant="text" onPress={onRestore} />
						<Button label="Not now" variant="text" onPress={onDecline} />
					</View>
				</>
			}
		>
			<AppText accessibilityRole="header" variant="displayMedium">
				{'Your music,\non your phone'}
			</AppText>
			{EXPLANATIONS.map(({ icon, title, detail }) => (
				<View key={icon} accessible style={styles.explanation}>
					{!hasLargeText && <IconBadge icon={icon} size={44} />}
					<View style={styles.text}>
						<AppText variant="titleMedium">{title}</AppText>
						<AppText color="onSurfaceVariant">{detail}</AppText>
					</View>
				</View>
			))}
		</IllustratedLayout>
	);
}

const styles = StyleSheet.create({
	explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	text: { flex: 1 },
	primaryAction: { flexGrow: 1 },
	secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
