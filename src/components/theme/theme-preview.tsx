import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/lib/theme/colors';
import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Artwork } from '@/src/components/ui/artwork';
import { Icon } from '@/src/components/ui/icon';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { Scallop } from '@/src/components/ui/scallop';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { useHomeSections } from '@/src/hooks/home/use-home-sections';

const PREVIEW_ROW_INDEXES = [0, 1];

interface ThemePreviewProps {
	readonly colorName: string;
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
				{PREVIEW_ROW_INDEXES.map((index) => {
					if (isPending) return <ListSkeleton key={index} rowCount={1} />;
					const album = albums?.[index];
					const artPath = album?.artPaths[0];
					return (
						<ListRow
							key={index}
							title={album?.name ?? 'Album'}
							subtitle={album?.artist ?? 'Artist'}
							isActive={index === 0}
							leading={
								artPath ? (
									<Artwork
										artPath={artPath}
										name={album.name}
										size={THUMBNAIL_SIZE}
									/>
								) : (
									<IconBadge
										icon="music-note"
										shape="square"
										size={THUMBNAIL_SIZE}
									/>
								)
							}
							trailing={
								index === 0 ? (
									<Icon name="poll" color="primary" />
								) : (
									<Icon name="star" color="tertiary" />
								)
							}
						/>
					);
				})}
				<View style={[styles.banner, { backgroundColor: colors.primaryContainer }]}>
					<View style={styles.bannerText}>
						<AppText variant="headlineMedium" color="onPrimaryContainer">
							{colorName}
						</AppText>
						<View
							style={[
								styles.track,
								{ backgroundColor: withAlpha(colors.primary, 0.24) },
							]}
						>
							<View
								style={[
									styles.track,
									styles.progress,
									{ backgroundColor: colors.primary },
								]}
							/>
						</View>
					</View>
					<Scallop size={56} color={colors.primary}>
						<Icon name="music-note" size={28} color="onPrimary" />
					</Scallop>
				</View>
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
