import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { NO_BREAK_SPACE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { OpenCollectionOutline } from '@/src/components/browse/open-collection-outline';
import { AppText } from '@/src/components/ui/app-text';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { SMART_PLAYLIST_NAMES } from '@/src/domain/catalog/smart-playlists';
import type { CollectionRef, SmartRule } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';
import { useSmartPlaylistTrackCount } from '@/src/hooks/playlists/use-playlists';
import { useWindowClass } from '@/src/hooks/use-window-class';

interface CardAppearance {
	readonly icon: IconName;
	readonly containerRole: ColorRole;
	readonly contentRole: ColorRole;
}

const CARD_APPEARANCES: Readonly<Record<SmartRule, CardAppearance>> = {
	top25: { icon: 'fire', containerRole: 'primaryContainer', contentRole: 'onPrimaryContainer' },
	topRated: {
		icon: 'star',
		containerRole: 'tertiaryContainer',
		contentRole: 'onTertiaryContainer',
	},
	recentAdded: {
		icon: 'new-box',
		containerRole: 'secondaryContainer',
		contentRole: 'onSecondaryContainer',
	},
	recentPlayed: {
		icon: 'history',
		containerRole: 'surfaceContainerHighest',
		contentRole: 'onSurface',
	},
};

function SmartPlaylistCard({ smartRule }: { readonly smartRule: SmartRule }): ReactElement {
	const { colors } = useAppTheme();
	const { isTall, hasLargeText, hasNarrowPanes } = useWindowClass();
	const openCollection = useOpenCollection();
	const { openItemActions } = useItemActions();
	const trackCount = useSmartPlaylistTrackCount(smartRule);
	const { icon, containerRole, contentRole } = CARD_APPEARANCES[smartRule];
	const collection: CollectionRef = { kind: 'smartPlaylist', smartRule };
	const name = SMART_PLAYLIST_NAMES[smartRule];
	const subtitle = trackCount === undefined ? NO_BREAK_SPACE : formatCount(trackCount, 'song');
	const isCompact = hasLargeText || hasNarrowPanes || !isTall;

	return (
		<View style={styles.cell}>
			<Touchable
				onPress={() => openCollection(collection)}
				onLongPress={() => openItemActions({ collection, name })}
				style={[
					styles.card,
					isCompact && styles.compactCard,
					{ backgroundColor: colors[containerRole] },
				]}
			>
				{!isCompact && <Icon name={icon} size={28} color={contentRole} />}
				<AppText
					variant={isCompact ? 'titleSmall' : 'titleMedium'}
					color={contentRole}
					style={!isCompact && styles.nameBelowIcon}
				>
					{name}
				</AppText>
				<View style={styles.footer}>
					<AppText color={contentRole} style={styles.subtitle}>
						{subtitle}
					</AppText>
					{isCompact && !hasLargeText && (
						<Icon name={icon} size={20} color={contentRole} />
					)}
				</View>
			</Touchable>
			<OpenCollectionOutline collection={collection} radius={RADIUS.group} />
		</View>
	);
}

export function SmartPlaylistGrid(): ReactElement {
	return (
		<View style={styles.grid}>
			<View style={styles.row}>
				<SmartPlaylistCard smartRule="top25" />
				<SmartPlaylistCard smartRule="topRated" />
			</View>
			<View style={styles.row}>
				<SmartPlaylistCard smartRule="recentAdded" />
				<SmartPlaylistCard smartRule="recentPlayed" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
	row: { flexDirection: 'row', gap: SPACING.md },
	cell: { flex: 1 },
	card: {
		flexGrow: 1,
		justifyContent: 'space-between',
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md + SPACING.xxs,
		borderRadius: RADIUS.group,
	},
	compactCard: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
	nameBelowIcon: { marginTop: SPACING.sm },
	footer: { flexDirection: 'row', alignItems: 'center' },
	subtitle: { flex: 1 },
});
