import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { TYPOGRAPHY } from '@/lib/theme/typography';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { TAG_FIELDS, type TagField } from '@/src/domain/tags/tag-fields';
import type { TagFormValues } from '@/src/domain/tags/tag-form';

import { TagInput, type TagInputProps } from './tag-input';

/** Fits the longest label beside a trailing action. Two fields stack when they do not fit. */
const MIN_FIELD_WIDTH = 156;
const MIN_LYRICS_HEIGHT = 160;

interface TagInputsProps {
	readonly form: UseFormReturn<TagFormValues, unknown, TagEdits>;
	readonly mixedFields: readonly TagField[];
}

export function TagInputs({ form, mixedFields }: TagInputsProps): ReactElement {
	const { fontScale } = useWindowDimensions();
	const columnStyle = [styles.column, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

	function getFieldProps(name: TagField): TagInputProps {
		return {
			control: form.control,
			name,
			isMixed: mixedFields.includes(name),
			autoCorrect: false,
		};
	}

	function getSingleLineProps(name: TagField): TagInputProps {
		const nextField = TAG_FIELDS[TAG_FIELDS.indexOf(name) + 1] ?? name;
		return {
			...getFieldProps(name),
			autoCapitalize: 'words',
			returnKeyType: 'next',
			submitBehavior: 'submit',
			onSubmitEditing: () => form.setFocus(nextField),
		};
	}

	function getNumberProps(name: TagField): TagInputProps {
		return {
			...getSingleLineProps(name),
			autoCapitalize: 'none',
			keyboardType: 'number-pad',
			containerStyle: columnStyle,
		};
	}

	return (
		<>
			<TagInput {...getSingleLineProps('title')} />
			<TagInput {...getSingleLineProps('artist')} />
			<TagInput {...getSingleLineProps('albumArtist')} />
			<TagInput {...getSingleLineProps('album')} />
			<View style={styles.row}>
				<TagInput {...getSingleLineProps('genre')} containerStyle={columnStyle} />
				<TagInput {...getNumberProps('year')} />
			</View>
			<View style={styles.row}>
				<TagInput {...getNumberProps('trackNumber')} />
				<TagInput {...getNumberProps('discNumber')} />
			</View>
			<TagInput {...getFieldProps('lyrics')} multiline contentStyle={styles.lyrics} />
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
	column: { flexGrow: 1, flexShrink: 1 },
	lyrics: { minHeight: MIN_LYRICS_HEIGHT, lineHeight: TYPOGRAPHY.bodyLarge.lineHeight },
});
