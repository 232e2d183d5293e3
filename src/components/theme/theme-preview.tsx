import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/lib/theme/colors';
import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { CollectionArtwork } from '@/src/components/browse/collection-artwork';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { Scallop } from '@/src/components/ui/scallop';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import { useHomeSections } from '@/src/hooks/home/use-home-sections';

const TRACK_OPACITY = 0.24;

interface PreviewRowProps {
	readonly album: CollectionSummary | undefined;
	readonly isActive?: boolean;
}

function PreviewRow({ album, isActive }: PreviewRowProps): ReactElement {
	const leading = album ? (
		<CollectionArtwork summary={album} size={THUMBNAIL_SIZE} />
	) : (
		<IconBadge icon="music-note" shape="square" size={THUMBNAIL_SIZE} />
	);

	return (
		<ListRow
			title={album?.name ?? 'Album'}
			subtitle={album?.artist ?? 'Artist'}
			isActive={isActive}
			leading={leading}
			trailing={
				isActive ? (
					<Icon name="poll" color="primary" />
				) : (
					<Icon name="star" color="tertiary" />
				)
			}
		/>
	);
}

interface ThemePreviewProps {
	readonly colorName: string;
}

function PreviewBanner({ colorName }: ThemePreviewProps): ReactElement {
	const { primary, primaryContainer } = useAppTheme().colors;
	const trackColor = withAlpha(primary, TRACK_OPACITY);

	return (
		<View style={[styles.banner, { backgroundColor: primaryContainer }]}>
			<View style={styles.bannerText}>
				<AppText variant="headlineMedium" color="onPrimaryContainer">
					{colorName}
				</AppText>
				<View style={[styles.track, { backgroundColor: trackColor }]}>
					<View style={[styles.track, styles.progress, { backgroundColor: primary }]} />
				</View>
			</View>
			<Scallop size={56} color={primary}>
				<Icon name="music-note" size={28} color="onPrimary" />
			</Scallop>
		</View>
	);
}

/** A non-interactive sample of the active theme, with the user's covers when there are any. */
export function ThemePreview({ colorName }: ThemePreviewProps): ReactElement {
	const { colors } = useAppTheme();
	const { data: sections, isPending } = useHomeSections();
	const albums = sections?.suggestedAlbums.filter(({ artPaths }) => artPaths.length > 0);

	return (
		<View
			accessible
			accessibilityRole="image"
			accessibilityLabel={`Preview of ${colorName}`}
			style={[styles.card, { backgroundColor: colors.surfaceContainer }]}
		>
			<View aria-hidden>
				{isPending ? (
					<ListSkeleton rowCount={2} />
				) : (
					<>
						<PreviewRow album={albums?.[0]} isActive />
						<PreviewRow album={albums?.[1]} />
					</>
				)}
				<PreviewBanner colorName={colorName} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: SPACING.sm, borderRadius: RADIUS.sheet },
	banner: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xl,
		margin: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.group,
	},
	bannerText: { flex: 1, gap: SPACING.xs, paddingBottom: SPACING.sm },
	track: { height: SPACING.xs, borderRadius: RADIUS.full },
	progress: { width: '62%' },
});
