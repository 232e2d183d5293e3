import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Artwork } from '@/src/components/ui/artwork';
import { Chip } from '@/src/components/ui/chip';
import { IconButton } from '@/src/components/ui/icon-button';
import { formatCount, formatDuration, formatFileSize, joinDetails } from '@/src/domain/format';
import { getExtension, getFileName } from '@/src/domain/path';
import type { TagSelection } from '@/src/domain/tags/tag-selection';
import { UNKNOWN_ALBUM } from '@/src/domain/track';
import type { CoverEdit } from '@/src/hooks/tags/use-cover-edit';

export const COVER_SIZE = 120;
const COMPACT_COVER_SIZE = 84;
const COMPACT_MAX_WIDTH = 359;
const MIN_DETAILS_WIDTH = 184;

interface CoverEditorProps {
	readonly name: string;
	readonly selection: TagSelection;
	readonly coverEdit: CoverEdit;
}

export function CoverEditor({ name, selection, coverEdit }: CoverEditorProps): ReactElement {
	const { width, fontScale } = useWindowDimensions();
	const { cover, pickCover, removeCover, resetCover } = coverEdit;
	const coverSize = width <= COMPACT_MAX_WIDTH ? COMPACT_COVER_SIZE : COVER_SIZE;
	const isEdited = cover !== undefined;
	const coverUri = isEdited ? (cover?.uri ?? null) : selection.coverUri;
	const title = selection.trackIds.length === 1 ? getFileName(selection.samplePath) : name;
	const notice = formatNotice(selection, cover);

	return (
		<View style={styles.container}>
			<Artwork
				artPath={coverUri}
				name={selection.sharedTexts.album || UNKNOWN_ALBUM}
				size={coverSize}
			/>
			<View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
				<AppText variant="titleMedium" numberOfLines={2}>
					{title}
				</AppText>
				<AppText color="onSurfaceVariant">{describeFiles(selection)}</AppText>
				{notice !== '' && (
					<AppText accessibilityLiveRegion="polite" color="primary">
						{notice}
					</AppText>
				)}
				<View style={styles.actions}>
					<Chip
						icon="image-edit-outline"
						label={coverUri ? 'Change cover' : 'Add cover'}
						onPress={pickCover}
					/>
					{isEdited && (
						<IconButton
							icon="undo"
							accessibilityLabel="Undo cover change"
							onPress={resetCover}
						/>
					)}
					{!isEdited && coverUri !== null && (
						<IconButton
							icon="trash-can-outline"
							accessibilityLabel="Remove cover"
							onPress={removeCover}
						/>
					)}
				</View>
			</View>
		</View>
	);
}

function describeFiles({ trackIds, samplePath, durationMs, sizeBytes }: TagSelection): string {
	const details =
		trackIds.length === 1
			? [getExtension(samplePath).toUpperCase(), formatDuration(durationMs)]
			: [formatCount(trackIds.length, 'song')];
	return joinDetails([...details, formatFileSize(sizeBytes)]);
}

function formatNotice(selection: TagSelection, cover: CoverEdit['cover']): string {
	const uneditableCount = selection.trackIds.length - selection.fileCount;
	const lines = [
		uneditableCount > 0 && `${formatCount(uneditableCount, 'song')} can't be modified`,
		cover === undefined && selection.isCoverMixed && 'Mixed covers',
		cover === null && 'Cover will be removed',
	];
	return lines.filter(Boolean).join('\n');
}

const styles = StyleSheet.create({
	container: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		gap: SPACING.lg,
		marginBottom: SPACING.xs,
	},
	details: { flexGrow: 1, flexShrink: 1 },
	actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
