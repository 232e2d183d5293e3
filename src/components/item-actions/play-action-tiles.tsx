import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';

import type { ItemCommand } from './item-commands';

const FILLED_ROLES = { container: 'primary', content: 'onPrimary' } as const;
const TONAL_ROLES = { container: 'secondaryContainer', content: 'onSecondaryContainer' } as const;

const TILES = [
	{ type: 'play', icon: 'play', label: 'Play', roles: FILLED_ROLES },
	{ type: 'playNext', icon: 'playlist-play', label: 'Play next', roles: TONAL_ROLES },
	{ type: 'addToQueue', icon: 'playlist-plus', label: 'Add to queue', roles: TONAL_ROLES },
] as const;

interface PlayActionTilesProps {
	readonly onCommand: (command: ItemCommand) => void;
}

export function PlayActionTiles({ onCommand }: PlayActionTilesProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View style={styles.row}>
			{TILES.map(({ type, icon, label, roles }) => (
				<Touchable
					key={type}
					accessibilityLabel={label}
					onPress={() => onCommand({ type })}
					style={[styles.tile, { backgroundColor: colors[roles.container] }]}
				>
					<Icon name={icon} color={roles.content} />
					<AppText
						variant="labelLarge"
						color={roles.content}
						isCentered
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{label}
					</AppText>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.md,
	},
	tile: {
		flex: 1,
		alignItems: 'center',
		gap: SPACING.xs,
		paddingHorizontal: SPACING.xs,
		paddingTop: SPACING.lg,
		paddingBottom: SPACING.md,
		borderRadius: RADIUS.group,
	},
});
