import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { EmptyState } from '@/src/components/ui/empty-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { Skeleton, SkeletonBlock } from '@/src/components/ui/skeleton';
import { FileValidationError } from '@/src/domain/files/failure-reason';
import { TAG_FIELDS } from '@/src/domain/tags/tag-fields';
import { UNMODIFIABLE_FILE_TITLE } from '@/src/domain/tags/tag-messages';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { COVER_SIZE } from './cover-editor';

const FIELD_HEIGHT = 56;

interface TagEditorFallbackProps {
	readonly query: UseQueryResult;
}

/** Renders the states of the editor in which there is no form. */
export function TagEditorFallback({ query }: TagEditorFallbackProps): ReactElement {
	const navigation = useAppNavigation();
	const backAction = { label: 'Go back', onPress: () => navigation.goBack() };

	if (query.isPending) return <FormSkeleton />;
	if (query.error instanceof FileValidationError) {
		return (
			<EmptyState
				icon="file-lock-outline"
				title={UNMODIFIABLE_FILE_TITLE}
				message={query.error.message}
				action={backAction}
			/>
		);
	}
	if (query.error) {
		return (
			<ErrorState
				title="Couldn't read the tags"
				error={query.error}
				onRetry={() => void query.refetch()}
			/>
		);
	}
	return (
		<EmptyState
			icon="tag-off-outline"
			title="No songs to edit"
			message="Choose a song, or a list that has songs in it."
			action={backAction}
		/>
	);
}

function FormSkeleton(): ReactElement {
	return (
		<Skeleton>
			<View style={styles.skeleton}>
				<View style={styles.coverRow}>
					<SkeletonBlock width={COVER_SIZE} radius={RADIUS.card} />
					<View style={styles.details}>
						<SkeletonBlock width="80%" height={SPACING.lg} />
						<SkeletonBlock width="55%" height={SPACING.md} />
					</View>
				</View>
				{TAG_FIELDS.map((field) => (
					<SkeletonBlock key={field} height={FIELD_HEIGHT} radius={RADIUS.field} />
				))}
			</View>
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	skeleton: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
	coverRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	details: { flex: 1, gap: SPACING.sm },
});
