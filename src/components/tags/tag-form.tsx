import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { Button } from '@/src/components/ui/button';
import { DiscardGuard } from '@/src/components/ui/discard-guard';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { createTagFormSchema, type TagFormValues } from '@/src/domain/tags/tag-form';
import type { TagSelection } from '@/src/domain/tags/tag-selection';
import { useCoverEdit } from '@/src/hooks/tags/use-cover-edit';
import { useTagSave } from '@/src/hooks/tags/use-tag-save';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { CoverEditor } from './cover-editor';
import { TagEditorHeader } from './tag-editor-header';
import { TagInputs } from './tag-inputs';
import { TagSaveDialog } from './tag-save-dialog';

interface TagFormProps {
	readonly name: string;
	readonly selection: TagSelection;
}

export function TagForm({ name, selection }: TagFormProps): ReactElement {
	const { state, isSaved, staleFields, saveEdits } = useTagSave(selection);
	const form = useForm<TagFormValues, unknown, TagEdits>({
		defaultValues: selection.sharedTexts,
		resolver: zodResolver(createTagFormSchema(selection.sharedTexts, staleFields)),
		mode: 'onTouched',
	});
	const navigation = useAppNavigation();
	const coverEdit = useCoverEdit();

	// Closing waits for the render that disables `DiscardGuard`.
	useEffect(() => {
		if (isSaved) navigation.goBack();
	}, [isSaved, navigation]);

	const { isDirty, isSubmitting } = form.formState;
	const hasUnsavedEdits =
		!isSaved && (isDirty || staleFields.length > 0 || coverEdit.cover !== undefined);
	const handleSave = form.handleSubmit((edits) => {
		Keyboard.dismiss();
		return saveEdits({ ...edits, cover: coverEdit.cover });
	});

	return (
		<>
			<TagEditorHeader
				actions={
					<Button
						label="Save"
						isDisabled={!hasUnsavedEdits || isSubmitting}
						onPress={() => void handleSave()}
						style={styles.saveButton}
					/>
				}
			/>
			<ScreenScrollView contentContainerStyle={styles.content}>
				<CoverEditor name={name} selection={selection} coverEdit={coverEdit} />
				<TagInputs form={form} mixedFields={selection.mixedFields} />
			</ScreenScrollView>
			<TagSaveDialog state={state} trackCount={selection.trackIds.length} />
			<DiscardGuard
				isEnabled={hasUnsavedEdits}
				title="Discard changes?"
				message="Edits that haven't been saved will be lost."
			/>
		</>
	);
}

const styles = StyleSheet.create({
	saveButton: { marginRight: SPACING.md },
	content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
