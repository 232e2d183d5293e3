import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { ToastAnchor } from '@/src/components/ui/toast-anchor';

const MAX_COLUMN_WIDTH = 608;

interface NowPlayingLayoutProps {
	readonly header: ReactNode;
	readonly cover: ReactNode;
	readonly controls: ReactNode;
	readonly isCompact: boolean;
}

export function PortraitLayout({
	header,
	cover,
	controls,
	isCompact,
}: NowPlayingLayoutProps): ReactElement {
	return (
		<>
			{header}
			<ScrollView
				contentContainerStyle={[
					styles.portrait,
					isCompact ? styles.compactSpacing : styles.regularSpacing,
				]}
			>
				{cover}
				<ToastAnchor style={{ paddingBottom: isCompact ? SPACING.sm : SPACING.lg }}>
					{controls}
				</ToastAnchor>
			</ScrollView>
		</>
	);
}

/** On a short window the header moves above the controls, which leaves the cover its full height. */
export function LandscapeLayout({
	header,
	cover,
	controls,
	isCompact,
}: NowPlayingLayoutProps): ReactElement {
	return (
		<>
			{!isCompact && header}
			<View style={styles.landscape}>
				<View style={[styles.coverColumn, isCompact && styles.compactCoverColumn]}>
					{cover}
				</View>
				<ScrollView
					style={styles.controlsColumn}
					contentContainerStyle={styles.controlsContent}
				>
					{isCompact && header}
					<View style={styles.controls}>{controls}</View>
				</ScrollView>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	portrait: {
		flexGrow: 1,
		width: '100%',
		maxWidth: MAX_COLUMN_WIDTH,
		alignSelf: 'center',
		paddingHorizontal: SPACING.xl,
	},
	regularSpacing: { gap: SPACING.xl, paddingTop: SPACING.sm },
	compactSpacing: { gap: SPACING.lg },
	landscape: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
	coverColumn: { width: '50%', maxWidth: MAX_COLUMN_WIDTH, padding: SPACING.xl },
	compactCoverColumn: { width: '42%', paddingRight: 0 },
	controlsColumn: { flex: 1, maxWidth: MAX_COLUMN_WIDTH },
	controlsContent: { flexGrow: 1, justifyContent: 'center' },
	controls: { paddingHorizontal: SPACING.xl },
});
