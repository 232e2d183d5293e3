import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { useWindowClass } from '@/src/hooks/use-window-class';

interface PlaylistsHeadingProps {
	readonly isReorderable: boolean;
	readonly isReordering: boolean;
	readonly onReorderingChange: (isReordering: boolean) => void;
	readonly onCreate: () => void;
	readonly onImport: () => void;
}

export function PlaylistsHeading({
	isReorderable,
	isReordering,
	onReorderingChange,
	onCreate,
	onImport,
}: PlaylistsHeadingProps): ReactElement {
	const { isCompactHeight, hasNarrowPanes } = useWindowClass();
	// On a phone in landscape, the rail takes width from the list pane.
	const isNarrow = hasNarrowPanes || isCompactHeight;

	return (
		<View style={styles.heading}>
			<AppText accessibilityRole="header" variant="headlineSmall">
				Your playlists
			</AppText>
			{isReordering ? (
				<Button
					variant="text"
					icon="check"
					label="Done"
					onPress={() => onReorderingChange(false)}
				/>
			) : (
				<View style={styles.actions}>
					{isReorderable && (
						<IconButton
							icon="swap-vertical"
							color="primary"
							accessibilityLabel="Reorder playlists"
							onPress={() => onReorderingChange(true)}
						/>
					)}
					<IconButton
						icon="tray-arrow-down"
						color="primary"
						accessibilityLabel="Import playlist"
						onPress={onImport}
					/>
					<Button
						variant="text"
						icon={isNarrow ? undefined : 'plus'}
						label="New"
						accessibilityLabel="New playlist"
						onPress={onCreate}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		marginTop: SPACING.sm,
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.xs,
	},
	actions: { flexDirection: 'row', alignItems: 'center' },
});
